import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { useRead } from '../../hooks/useRead';

export function useSavedReplies({ enabled = true } = {}) {
  return useRead(planningRoutes.savedReplies, {}, { saved: 'recent', enabled });
}
