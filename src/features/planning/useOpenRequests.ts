import { LIMITS } from '@eight-bells/contract/core/limits';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { useRead } from '../../hooks/useRead';

/** The family's open requests, newest first. */
export function useOpenRequests() {
  const query = useRead(planningRoutes.openRequests, { query: { limit: LIMITS.pageSize } });
  return { query, requests: query.data?.items ?? [] };
}
