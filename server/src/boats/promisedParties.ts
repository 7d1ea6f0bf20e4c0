import { sql } from 'kysely';
import type { Context } from '../core/context';

/** The parties that a boat must be able to carry: those booked on it, and any that is paying right now. */
export function promisedParties({ db }: Context, boat: { id: string; captainId: string }) {
  const booked = db
    .selectFrom('bookings')
    .innerJoin('requests', 'requests.id', 'bookings.requestId')
    .select(['requests.groupSize', sql<boolean>`true`.as('isBooked')])
    .where('bookings.captainId', '=', boat.captainId)
    .where('bookings.boatId', '=', boat.id)
    .where('bookings.status', '=', sql.lit('confirmed'));
  const paying = db
    .selectFrom('captainDays')
    .innerJoin('offers', 'offers.id', 'captainDays.offerId')
    .innerJoin('requests', 'requests.id', 'offers.requestId')
    .select(['requests.groupSize', sql<boolean>`false`.as('isBooked')])
    .where('captainDays.captainId', '=', boat.captainId)
    .where('captainDays.kind', '=', 'held')
    .where('requests.boatId', '=', boat.id);
  return booked.unionAll(paying).execute();
}
