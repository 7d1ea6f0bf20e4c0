import {
  type Checklist,
  type ChecklistChanges,
  MAX_FAMILY_ITEMS,
} from '@eight-bells/contract/checklist/checklist';
import { getItemKey } from '@eight-bells/contract/checklist/itemKey';
import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { fillPath } from '@eight-bells/contract/core/route';
import { type Context, transact } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import { attachTicks, listItems, requireChecklistBooking } from './readChecklist';

/**
 * Keeps the latest change per `itemKey`, because one upsert cannot update a row twice. `changedAt` is
 * capped at `now`, so that a device with a fast clock cannot override later changes.
 */
function selectLatestChanges<Change extends { itemKey: string; changedAt: string }>(
  changes: Change[],
  now: Date,
) {
  const sorted = changes.toSorted((a, b) => Date.parse(a.changedAt) - Date.parse(b.changedAt));
  const changesByKey = new Map(sorted.map((change) => [change.itemKey, change]));
  return [...changesByKey.values()].map(({ changedAt, ...change }) => ({
    ...change,
    changedAt: new Date(Math.min(Date.parse(changedAt), now.getTime())),
  }));
}

async function saveFamilyItems(
  tx: Context,
  bookingId: string,
  items: ChecklistChanges['items'],
): Promise<void> {
  if (items.length === 0) return;
  const rows = items.map((item) => ({ ...item, bookingId, itemKey: getItemKey(item.text) }));
  await tx.db
    .insertInto('checklistItems')
    .values(selectLatestChanges(rows, tx.clock.now()))
    .onConflict((conflict) =>
      conflict
        .columns(['bookingId', 'itemKey'])
        .doUpdateSet((eb) => ({
          part: eb.ref('excluded.part'),
          text: eb.ref('excluded.text'),
          removed: eb.ref('excluded.removed'),
          changedAt: eb.ref('excluded.changedAt'),
        }))
        .whereRef('checklistItems.changedAt', '<=', 'excluded.changedAt'),
    )
    .execute();

  const { itemCount } = await tx.db
    .selectFrom('checklistItems')
    .select((eb) => eb.fn.countAll<number>().as('itemCount'))
    .where('bookingId', '=', bookingId)
    .where('removed', '=', false)
    .executeTakeFirstOrThrow();
  if (itemCount > MAX_FAMILY_ITEMS) refuse('checklist_full', { limit: MAX_FAMILY_ITEMS });
}

async function saveTicks(tx: Context, bookingId: string, ticks: ChecklistChanges['ticks']): Promise<void> {
  if (ticks.length === 0) return;
  const rows = ticks.map(({ key, ...tick }) => ({ ...tick, bookingId, itemKey: key }));
  await tx.db
    .insertInto('checklistTicks')
    .values(selectLatestChanges(rows, tx.clock.now()))
    .onConflict((conflict) =>
      conflict
        .columns(['bookingId', 'itemKey'])
        .doUpdateSet((eb) => ({
          checked: eb.ref('excluded.checked'),
          changedAt: eb.ref('excluded.changedAt'),
        }))
        .whereRef('checklistTicks.changedAt', '<=', 'excluded.changedAt'),
    )
    .execute();
}

/** Applies `changes` with last-write-wins per item. Ticks for keys that are not on the list are ignored. */
export function updateChecklist(
  ctx: Context,
  familyId: string,
  bookingId: string,
  changes: ChecklistChanges,
): Promise<Checklist> {
  return transact(ctx, async (tx) => {
    const booking = await requireChecklistBooking(tx, familyId, bookingId);
    // Serializes the family's devices, so that the item limit holds and their upserts cannot deadlock.
    await tx.db.selectFrom('bookings').select('id').where('id', '=', bookingId).forNoKeyUpdate().execute();

    await saveFamilyItems(tx, bookingId, changes.items);
    const items = await listItems(tx, booking);
    const itemKeys = new Set(items.map(({ key }) => key));
    await saveTicks(
      tx,
      bookingId,
      changes.ticks.filter(({ key }) => itemKeys.has(key)),
    );

    announceChange(tx, [familyId], [fillPath(checklistRoutes.readChecklist, { id: bookingId })]);
    return attachTicks(tx, bookingId, items);
  });
}
