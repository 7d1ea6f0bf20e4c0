import { sql } from 'kysely';
import { lockCaptain } from '../captains/lockCaptain';
import type { Context } from '../core/context';
import { endOffer } from './endOffer';
import { selectOffers } from './rows';

/** Withdraws the captain's open offers for `date`. Call it after blocking or booking that date. */
export async function withdrawOffersForDay(tx: Context, captainId: string, date: string): Promise<void> {
  await lockCaptain(tx, captainId);
  const offers = await selectOffers(tx)
    .where('requests.captainId', '=', captainId)
    .where('offers.date', '=', date)
    .where('offers.status', '=', sql.lit('open'))
    .execute();
  for (const offer of offers) await endOffer(tx, offer, 'dayTaken');
}
