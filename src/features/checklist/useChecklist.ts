import type { ChecklistItem } from '@eight-bells/contract/checklist/checklist';
import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { useRead } from '../../hooks/useRead';
import { readOptions } from '../../services/reads';
import { runtime } from '../../services/runtime';
import { applyPendingChange, usePendingChanges } from './pendingChanges';

export function getChecklistOptions(bookingId: string) {
  return readOptions(checklistRoutes.readChecklist, { params: { id: bookingId } }, { saved: 'always' });
}

/** Saves the checklist on the device. Never rejects. */
export function prefetchChecklist(bookingId: string): Promise<void> {
  return runtime().queryClient.prefetchQuery(getChecklistOptions(bookingId));
}

/** `items` is the server's checklist with this device's pending changes applied. */
export function useChecklist(bookingId: string) {
  const query = useRead(checklistRoutes.readChecklist, { params: { id: bookingId } }, { saved: 'always' });
  const changes = usePendingChanges((state) => state.changes).filter(
    (change) => change.bookingId === bookingId,
  );
  return {
    query,
    items: query.data && changes.reduce(applyPendingChange, query.data.items),
    hasPendingChanges: changes.length > 0,
  };
}

export function countProgress(items: readonly ChecklistItem[]): { checked: number; total: number } {
  return { checked: items.filter(({ checked }) => checked).length, total: items.length };
}
