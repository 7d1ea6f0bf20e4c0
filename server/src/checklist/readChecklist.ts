import type { Booking } from '@eight-bells/contract/bookings/booking';
import { disclosesDetails } from '@eight-bells/contract/bookings/rules';
import type { Checklist, ChecklistItem } from '@eight-bells/contract/checklist/checklist';
import { createItem } from '@eight-bells/contract/checklist/itemKey';
import { requireFamilyBooking } from '../bookings/readBooking';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { buildDerivedItems } from './buildItems';
import { removeDuplicates } from './mergeItems';

/** Refuses with `not_found` unless `familyId` is the booking's family and the booking is not cancelled. */
export async function requireChecklistBooking(
  ctx: Context,
  familyId: string,
  bookingId: string,
): Promise<Booking> {
  const booking = await requireFamilyBooking(ctx, familyId, bookingId);
  return disclosesDetails(booking) ? booking : refuse('not_found');
}

/** Every item of the booking's checklist, unticked. */
export async function listItems(ctx: Context, booking: Booking): Promise<ChecklistItem[]> {
  const familyRows = await ctx.db
    .selectFrom('checklistItems')
    .select(['part', 'text'])
    .where('bookingId', '=', booking.id)
    .where('removed', '=', false)
    .orderBy('sequence')
    .execute();
  const familyItems = familyRows.map((row) => createItem({ ...row, source: 'family' }));
  return removeDuplicates([...(await buildDerivedItems(ctx, booking)), ...familyItems]);
}

export async function attachTicks(
  ctx: Context,
  bookingId: string,
  items: ChecklistItem[],
): Promise<Checklist> {
  const rows = await ctx.db
    .selectFrom('checklistTicks')
    .select(['itemKey', 'checked', 'changedAt'])
    .where('bookingId', '=', bookingId)
    .execute();
  const ticksByKey = new Map(
    rows.map(({ itemKey, checked, changedAt }) => [itemKey, { checked, changedAt: changedAt.toISOString() }]),
  );
  return { items: items.map((item) => ({ ...item, ...ticksByKey.get(item.key) })) };
}

export async function readChecklist(ctx: Context, familyId: string, bookingId: string): Promise<Checklist> {
  const booking = await requireChecklistBooking(ctx, familyId, bookingId);
  return attachTicks(ctx, bookingId, await listItems(ctx, booking));
}
