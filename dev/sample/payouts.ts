import { type Context, transact } from '@eight-bells/server/core/context';
import { selectPayouts } from '@eight-bells/server/payouts/payoutRows';
import { releaseDuePayouts } from '@eight-bells/server/payouts/releasePayout';
import { syncPayout } from '@eight-bells/server/payouts/syncPayout';
import { seedPayoutAccount } from '../given/payouts';
import logins from '../logins.json' with { type: 'json' };

/** Gives the captain login a payout account, and pays each due payout as of its release time. */
export async function loadPayouts(ctx: Context): Promise<void> {
  const captain = await ctx.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('email', '=', logins.captain.email)
    .executeTakeFirstOrThrow();
  await seedPayoutAccount(ctx, captain.id, { holderName: captain.name });

  const duePayouts = await selectPayouts(ctx)
    .where('bookings.releaseAt', '<=', ctx.clock.now())
    .$narrowType<{ releaseAt: Date }>()
    .orderBy('bookings.releaseAt')
    .execute();
  for (const { id, releaseAt } of duePayouts) {
    // The transaction hides the payout's job from the worker, which would record the current time as `paidAt`.
    await transact({ ...ctx, clock: { now: () => releaseAt } }, async (tx) => {
      await releaseDuePayouts(tx);
      await syncPayout(tx, id);
    });
  }
}
