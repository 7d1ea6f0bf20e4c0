import { eraseBookingDetails } from '../bookings/eraseBookingDetails';
import { forgetCaptain } from '../captains/forget';
import { lockCaptain } from '../captains/lockCaptain';
import { eraseMessages } from '../conversations/eraseMessages';
import { deleteChecklists } from '../checklist/deleteChecklists';
import { type Context, transact, type Viewer } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import { eraseDisputeDescriptions } from '../disputes/eraseDisputeDescriptions';
import { deleteUnusedPayoutAccount } from '../payouts/payoutAccount';
import { deleteCalendarLinks } from '../guests/calendarLinks';
import { holdReason, selectPayouts } from '../payouts/payoutRows';
import { deleteGuestLinks } from '../guests/guestLinks';
import { deletePhotosOf } from '../photos/photos';
import { deletePlanningData } from '../planning/deletePlanningData';
import { eraseShippingAddresses } from '../store/eraseShippingAddresses';
import { endSessionsOf } from './sessions';
import { lockAccount, updateUser } from './users';

/** The row stays, because money records point to it. */
const forgetDetails = (tx: Context, userId: string) =>
  updateUser(tx, userId, {
    name: 'Deleted account',
    email: null,
    emailProved: false,
    phone: null,
    phoneProved: false,
    passwordHash: null,
    deletedAt: tx.clock.now(),
  });

/** Each area's part, in order. */
const FORGET: ((tx: Context, userId: string) => Promise<unknown>)[] = [
  deletePlanningData,
  eraseBookingDetails,
  eraseMessages,
  forgetCaptain,
  deleteChecklists,
  deleteGuestLinks,
  deleteCalendarLinks,
  deletePhotosOf,
  forgetDetails,
  // These two require `deletedAt`, which `forgetDetails` sets.
  eraseShippingAddresses,
  eraseDisputeDescriptions,
  deleteUnusedPayoutAccount,
  endSessionsOf,
];

const dealingsOf = (tx: Context, userId: string) =>
  tx.db
    .selectFrom('requests')
    .select(['familyId', 'captainId'])
    .distinct()
    .where((row) => row.or({ familyId: userId, captainId: userId }))
    .execute();

export const deleteAccount = (ctx: Context, viewer: Viewer): Promise<void> =>
  transact(ctx, async (tx) => {
    const { userId } = viewer;
    const dealings = await dealingsOf(tx, userId);
    // Checkout takes the captain's lock too, so it either shows below or finds its offer withdrawn.
    const captainIds = new Set([userId, ...dealings.map(({ captainId }) => captainId)]);
    for (const captainId of [...captainIds].sort()) await lockCaptain(tx, captainId);
    await lockAccount(tx, viewer);

    await refuseWhileCommitted(tx, userId);
    await requireNoSuspendedPayout(tx, userId);
    for (const forget of FORGET) await forget(tx, userId);

    const others = dealings.map(({ familyId, captainId }) => (familyId === userId ? captainId : familyId));
    announceChange(tx, others, ['/conversations', '/requests', '/bookings']);
  });

async function refuseWhileCommitted({ db }: Context, userId: string): Promise<void> {
  const upcoming = await db
    .selectFrom('bookings')
    .select('familyId')
    .where('status', '=', 'confirmed')
    .where((row) => row.or({ familyId: userId, captainId: userId }))
    .limit(1)
    .executeTakeFirst();
  if (upcoming) refuse(upcoming.familyId === userId ? 'account_has_bookings' : 'account_has_trips');

  const paying = db
    .selectFrom('payments')
    .select('offerId')
    .where('userId', '=', userId)
    .where('status', '=', 'open');
  const beingPaid = db
    .selectFrom('captainDays')
    .select('offerId')
    .where('captainId', '=', userId)
    .where('kind', '=', 'held');
  if (await paying.unionAll(beingPaid).executeTakeFirst()) refuse('account_has_open_payment');
}

/** A deleted captain cannot be reinstated, so a payout that a suspension holds would never be released. */
async function requireNoSuspendedPayout(tx: Context, userId: string): Promise<void> {
  const heldPayout = await selectPayouts(tx)
    .where('payouts.captainId', '=', userId)
    .where('payouts.paidAt', 'is', null)
    .where(holdReason, '=', 'suspended')
    .executeTakeFirst();
  if (heldPayout) refuse('account_has_held_payout');
}
