import { type InferResult, sql, type Updateable } from 'kysely';
import { lockCaptain } from '../captains/lockCaptain';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';
import { buildPlaceholder, precompileLookup } from '../core/precompileLookup';
import { refuse } from '../core/refusal';
import type { BookingsTables } from './tables';

/** The API paths whose responses include a booking's date or status. */
const DEPENDENT_PATHS = ['/bookings', '/requests', '/conversations', '/captain/calendar', '/captain/payouts'];

/** Selects bookings with the request, offer, payment and user columns that a response needs. */
export function selectBookingRows(ctx: Context) {
  return ctx.db
    .selectFrom('bookings')
    .innerJoin('requests', 'requests.id', 'bookings.requestId')
    .innerJoin('offers', 'offers.id', 'bookings.offerId')
    .innerJoin('payments', 'payments.id', 'bookings.paymentId')
    .innerJoin('boats', 'boats.id', 'bookings.boatId')
    .innerJoin('users as family', 'family.id', 'bookings.familyId')
    .innerJoin('users as captain', 'captain.id', 'bookings.captainId')
    .selectAll('bookings')
    .select(['requests.serviceType', 'requests.groupSize', 'requests.inMemoryOf'])
    .select(['requests.wishes', 'requests.mobilityNeeds', 'offers.inclusions'])
    .select(['payments.refundCents', 'payments.refundOwedCents'])
    .select(['family.name as familyName', 'captain.name as captainName', 'captain.phone as captainPhone'])
    .select(sql<string | null>`boats.photos[1]`.as('boatPhoto'));
}

export type BookingRow = InferResult<ReturnType<typeof selectBookingRows>>[number];

const findBookingRow = precompileLookup((ctx) =>
  selectBookingRows(ctx).where('bookings.id', '=', buildPlaceholder(1)).compile(),
);

export async function getBookingRow(ctx: Context, bookingId: string): Promise<BookingRow> {
  const row = await findBookingRow(ctx, bookingId);
  return row ?? refuse('not_found');
}

/** Takes the captain's lock and returns the booking as it stands under that lock. */
export async function lockBooking(tx: Context, bookingId: string): Promise<BookingRow> {
  const booking = await tx.db
    .selectFrom('bookings')
    .select('captainId')
    .where('id', '=', bookingId)
    .executeTakeFirst();
  await lockCaptain(tx, booking?.captainId ?? refuse('not_found'));
  return getBookingRow(tx, bookingId);
}

export async function lockConfirmedBooking(tx: Context, bookingId: string): Promise<BookingRow> {
  const row = await lockBooking(tx, bookingId);
  return row.status === 'confirmed' ? row : refuse('booking_not_confirmed');
}

export function announceBookingChange(
  tx: Context,
  { familyId, captainId }: Pick<BookingRow, 'familyId' | 'captainId'>,
): void {
  announceChange(tx, [familyId, captainId], DEPENDENT_PATHS);
}

export async function updateBookingRow(
  tx: Context,
  row: BookingRow,
  columns: Updateable<BookingsTables['bookings']>,
): Promise<void> {
  await tx.db.updateTable('bookings').set(columns).where('id', '=', row.id).execute();
  announceBookingChange(tx, row);
}
