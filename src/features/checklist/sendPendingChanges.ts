import { MAX_CHANGES_PER_CALL } from '@eight-bells/contract/checklist/checklist';
import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { fillPath } from '@eight-bells/contract/core/route';
import { t } from '../../i18n/t';
import { CallFailure } from '../../services/callFailure';
import { describeFailure } from '../../services/failure';
import { refreshPaths } from '../../services/reads';
import { runtime } from '../../services/runtime';
import { showFailureNotice, showNotice } from '../../ui/notice';
import { dequeueChanges, type PendingChange, usePendingChanges } from './pendingChanges';
import { getChecklistOptions } from './useChecklist';

/** Drops the changes that a retry cannot fix. If only the item limit was exceeded, the rest stay queued. */
function discardRefusedChanges(batch: PendingChange[], failure: CallFailure): void {
  const additions = batch.filter(({ item }) => item && !item.removed);
  if (failure.code === 'checklist_full' && additions.length > 0) {
    const items = additions.map(({ item }) => item?.text).join(', ');
    showNotice({
      tone: 'danger',
      text: t('checklist.notAdded', { items, reason: describeFailure(failure) }),
    });
    dequeueChanges(additions);
    return;
  }
  // `not_found` means that the booking was cancelled, which makes its checklist irrelevant.
  if (failure.code !== 'not_found') showFailureNotice(failure);
  dequeueChanges(batch);
}

/** Sends the oldest pending changes of one booking. Rejects if they stay queued for a retry. */
export async function sendPendingChanges(): Promise<void> {
  const { changes } = usePendingChanges.getState();
  const bookingId = changes[0]?.bookingId;
  if (!bookingId) return;

  const { api, queryClient } = runtime();
  const batch = changes.filter((change) => change.bookingId === bookingId).slice(0, MAX_CHANGES_PER_CALL);
  const params = { id: bookingId };
  const body = { items: batch.flatMap(({ item }) => item ?? []), ticks: batch.map(({ tick }) => tick) };
  try {
    const checklist = await api.call(checklistRoutes.updateChecklist, { params, body });
    // A sign-out during the call empties the queue, and the response must not repopulate the wiped cache.
    if (!usePendingChanges.getState().changes.some((change) => batch.includes(change))) return;

    queryClient.setQueryData(getChecklistOptions(bookingId).queryKey, checklist);
    dequeueChanges(batch);
    // Replaces any read in flight, whose response may predate this batch.
    void refreshPaths([fillPath(checklistRoutes.readChecklist, params)]);
  } catch (error) {
    if (!(error instanceof CallFailure && error.isDefinite)) throw error;
    discardRefusedChanges(batch, error);
  }
}
