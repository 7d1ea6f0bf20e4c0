import type {
  ChecklistChanges,
  ChecklistItem,
  FamilyItemInput,
} from '@eight-bells/contract/checklist/checklist';
import { createItem, getItemKey } from '@eight-bells/contract/checklist/itemKey';
import { serverNow } from '../../services/serverClock';
import { savedStore } from '../../store/savedStore';

/** A change that the server has not acknowledged. `item` is present for an addition or a removal. */
export interface PendingChange {
  bookingId: string;
  tick: ChecklistChanges['ticks'][number];
  item?: ChecklistChanges['items'][number];
}

export const usePendingChanges = savedStore<{ changes: PendingChange[] }>(
  { name: 'checklistChanges', scope: 'personal', version: 1 },
  () => ({ changes: [] }),
);

function enqueueChange(change: PendingChange): void {
  usePendingChanges.setState(({ changes }) => ({ changes: [...changes, change] }));
}

export function dequeueChanges(settled: readonly PendingChange[]): void {
  usePendingChanges.setState(({ changes }) => ({
    changes: changes.filter((change) => !settled.includes(change)),
  }));
}

/** Always later than `previous`, so that a change wins over the state it replaces even on a slow clock. */
function getNextTimestamp(previous: string | null): string {
  return new Date(Math.max(serverNow(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

export function setItemChecked(bookingId: string, item: ChecklistItem, checked: boolean): void {
  enqueueChange({ bookingId, tick: { key: item.key, checked, changedAt: getNextTimestamp(item.changedAt) } });
}

export function addFamilyItem(bookingId: string, input: FamilyItemInput): void {
  const changedAt = getNextTimestamp(null);
  enqueueChange({
    bookingId,
    item: { ...input, removed: false, changedAt },
    tick: { key: getItemKey(input.text), checked: false, changedAt },
  });
}

export function removeFamilyItem(bookingId: string, item: ChecklistItem): void {
  const changedAt = getNextTimestamp(item.changedAt);
  enqueueChange({
    bookingId,
    item: { text: item.text, part: item.part, removed: true, changedAt },
    tick: { key: item.key, checked: false, changedAt },
  });
}

export function applyPendingChange(items: ChecklistItem[], { item, tick }: PendingChange): ChecklistItem[] {
  if (item?.removed) return items.filter(({ key }) => key !== tick.key);
  if (item && !items.some(({ key }) => key === tick.key)) {
    return [...items, { ...createItem({ ...item, source: 'family' }), ...tick }];
  }
  return items.map((current) => (current.key === tick.key ? { ...current, ...tick } : current));
}
