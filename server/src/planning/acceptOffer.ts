import type { Context } from '../core/context';
import { announcePlanningChange } from './announce';
import { lockOffer } from './rows';
import { setRequestStatus } from './setRequestStatus';
import { withdrawOffersForDay } from './withdrawOffersForDay';

/** Marks a paid offer accepted and its request booked. The caller books the day in the same transaction. */
export async function acceptOffer(tx: Context, offerId: string): Promise<void> {
  const offer = await lockOffer(tx, offerId);
  await tx.db
    .updateTable('offers')
    .set({ status: 'accepted' })
    .where('id', '=', offerId)
    .where('status', '=', 'open')
    .returning('id')
    .executeTakeFirstOrThrow();
  await setRequestStatus(tx, offer.requestId, 'booked');
  announcePlanningChange(tx, offer);
  await withdrawOffersForDay(tx, offer.captainId, offer.date);
}
