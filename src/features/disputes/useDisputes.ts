import type { DisputeSubject } from '@eight-bells/contract/disputes/dispute';
import { disputeRoutes } from '@eight-bells/contract/disputes/routes';
import { useRead } from '../../hooks/useRead';

/** The newest disputes on a record. `canReport` is false while the user's own is open. */
export function useDisputes({ subject, subjectId }: DisputeSubject) {
  const query = useRead(disputeRoutes.list, { query: { subject, subjectId } }, { saved: 'recent' });
  const disputes = query.data?.items ?? [];
  return { disputes, canReport: !disputes.some(({ isOwn, outcome }) => isOwn && !outcome) };
}
