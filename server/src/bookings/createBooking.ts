import type { Context } from '../core/context';
import { zoned } from '../core/harborTime';
import { announceBookingChange } from './bookingRow';
import { publishBookingEvent } from './notifications';
import { getNextReminderTime } from './schedule';

/** The offer's terms and the boat's details, which a booking copies so that later boat edits leave it alone. */
function getOfferSnapshot(tx: Context, offerId: string) {
  return tx.db
    .selectFrom('offers')
    .innerJoin('requests', 'requests.id', 'offers.requestId')
    .innerJoin('conversations', 'conversations.requestId', 'requests.id')
    .innerJoin('boats', 'boats.id', 'requests.boatId')
    .select(['offers.requestId', 'offers.amountCents', 'offers.date', 'offers.startTime'])
    .select(['offers.timeZone', 'offers.durationMin', 'conversations.id as conversationId'])
    .select(['requests.familyId', 'requests.captainId', 'requests.boatId', 'boats.name as boatName'])
    .select(['boats.departureName', 'boats.city', 'boats.state', 'boats.meeting', 'boats.whatToBring'])
    .where('offers.id', '=', offerId)
    .executeTakeFirstOrThrow();
}

/**
 * Creates the confirmed booking for a paid offer and returns its id. The caller holds the captain's lock,
 * and accepts the offer and books the day in the same transaction.
 */
export async function createBooking(
  tx: Context,
  { offerId, paymentId }: { offerId: string; paymentId: string },
): Promise<string> {
  const snapshot = await getOfferSnapshot(tx, offerId);
  const { id } = await tx.db
    .insertInto('bookings')
    .values({
      ...snapshot,
      meeting: JSON.stringify(snapshot.meeting),
      offerId,
      paymentId,
      createdAt: tx.clock.now(),
      remindAt: getNextReminderTime(snapshot.startTime, tx.clock.now()),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  announceBookingChange(tx, snapshot);
  const start = zoned('startTime', snapshot.startTime, snapshot.timeZone);
  await publishBookingEvent(tx, id, { actor: 'family', event: { kind: 'bookingConfirmed', ...start } });
  return id;
}
