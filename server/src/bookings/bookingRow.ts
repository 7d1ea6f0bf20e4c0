import type { InferResult } from 'kysely';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';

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
    .select(['requests.wishes', 'requests.mobilityNeeds', 'offers.inclusions', 'payments.refundCents'])
    .select(['family.name as familyName', 'captain.name as captainName', 'captain.phone as captainPhone'])
    .select(sql<string | null>`boats.photos[1]`.as('boatPhoto'));
}

export type BookingRow = InferResult<ReturnType<typeof selectBookingRows>>[number];

export async function getBookingRow(ctx: Context, bookingId: string): Promise<BookingRow> {
  const row = await selectBookingRows(ctx).where('bookings.id', '=', bookingId).executeTakeFirst();
  return row ?? refuse('not_found');
}
