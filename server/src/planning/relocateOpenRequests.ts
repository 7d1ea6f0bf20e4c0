import { OPEN_STATUSES } from '@eight-bells/contract/planning/request';
import type { Context } from '../core/context';
import { endOffer } from './endOffer';
import { selectOffers } from './rows';

/**
 * For a boat that has moved to another harbor: gives the conversations of its open requests `timeZone`, and
 * withdraws its open offers, which were made for the previous harbor. The caller holds the captain's lock.
 */
export async function relocateOpenRequests(tx: Context, boatId: string, timeZone: string): Promise<void> {
  const requestIds = tx.db
    .selectFrom('requests')
    .select('id')
    .where('boatId', '=', boatId)
    .where('status', 'in', OPEN_STATUSES);
  await tx.db.updateTable('conversations').set({ timeZone }).where('requestId', 'in', requestIds).execute();

  const offers = await selectOffers(tx)
    .where('requests.boatId', '=', boatId)
    .where('offers.status', '=', 'open')
    .execute();
  for (const offer of offers) await endOffer(tx, offer, 'offerWithdrawn');
}
