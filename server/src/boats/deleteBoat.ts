import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { closeOpenRequests } from '../planning/closeRequest';
import { changeBoat, requireOwnBoat } from './ownBoats';
import { promisedParties } from './promisedParties';

/** Soft-deletes the boat, so that past requests and bookings stay readable, and closes its open requests. */
export const deleteBoat = (ctx: Context, captainId: string, boatId: string): Promise<void> =>
  transact(ctx, async (tx) => {
    await lockCaptain(tx, captainId);
    const boat = await requireOwnBoat(tx, captainId, boatId);
    const parties = await promisedParties(tx, boat);
    if (parties.some(({ isBooked }) => isBooked)) refuse('boat_has_bookings');
    if (parties.length > 0) refuse('boat_payment_under_way');

    await closeOpenRequests(tx, { boatId }, 'boatRemoved');
    await changeBoat(tx, boat, { deletedAt: tx.clock.now() });
  });
