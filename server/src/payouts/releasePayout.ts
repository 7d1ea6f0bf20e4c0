import { derivePayoutGatewayId } from '../adapters/gateway';
import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { eachDue, enqueue, type Job } from '../core/jobs';
import { refuse } from '../core/refusal';
import type { ChangeHook } from '../payments/changeHook';
import { MAX_ROWS_PER_SWEEP } from '../payments/polling';
import { recalculatePayout } from './captainShare';
import { findPayout, holdReason, type PayoutRow, selectPayouts, updatePayout } from './payoutRows';
import { applyPayoutResult, syncPayout } from './syncPayout';

export const syncPayoutJob: Job<{ id: string }> = {
  name: 'sync-payout',
  run: (ctx, { id }) => syncPayout(ctx, id),
};

/** Fixes the amount and `gatewayId` of a due payout that has no hold, and enqueues its transfer. */
const releasePayout = (ctx: Context, { id, captainId }: PayoutRow): Promise<void> =>
  transact(ctx, async (tx) => {
    await lockCaptain(tx, captainId);
    const payout = await findPayout(tx, id);
    if (!payout || payout.sentAt || payout.hold) return;
    const now = tx.clock.now();
    const gatewayId = derivePayoutGatewayId(id, payout.retryCount);
    await updatePayout(tx, payout, { gatewayId, sentAt: now, nextCheckAt: now });
    await enqueue(tx, syncPayoutJob, { id });
  });

export async function releaseDuePayouts(ctx: Context): Promise<void> {
  if (!ctx.gateway) return;
  const duePayouts = await selectPayouts(ctx)
    .where('payouts.sentAt', 'is', null)
    .where('payouts.releaseAt', '<=', ctx.clock.now())
    .where(holdReason, 'is', null)
    .limit(MAX_ROWS_PER_SWEEP)
    .execute();
  await eachDue(duePayouts, (payout) => releasePayout(ctx, payout));
}

/**
 * Operator action: sends a failed payout again under a new `gatewayId`, to the captain's current account.
 * Refunds made since the failure are deducted. A held payout becomes `pending` and is sent when the hold ends.
 */
export async function retryPayout(ctx: Context, id: string, onChange?: ChangeHook): Promise<void> {
  const gateway = ctx.gateway ?? refuse('payouts_unavailable');
  const snapshot = (await findPayout(ctx, id)) ?? refuse('not_found');
  if (snapshot.status !== 'failed' || !snapshot.gatewayId) refuse('payout_not_failed');

  // A provider's webhook can turn a timed-out payout into a successful one.
  const result = await gateway.getPayout(snapshot.gatewayId);
  if (result.status === 'unknown') refuse('payouts_unavailable');
  if (result.status !== 'failed' && result.status !== 'notFound') {
    await applyPayoutResult(ctx, snapshot, result);
    refuse('payout_not_failed');
  }

  await transact(ctx, async (tx) => {
    await lockCaptain(tx, snapshot.captainId);
    const payout = await findPayout(tx, id);
    if (payout?.status !== 'failed' || payout.gatewayId !== snapshot.gatewayId) refuse('payout_not_failed');
    await updatePayout(tx, payout, {
      status: 'pending',
      gatewayId: null,
      retryCount: payout.retryCount + 1,
      sentAt: null,
      lastFour: null,
      needsOperator: false,
    });
    await recalculatePayout(tx, payout.paymentId);
    await releasePayout(tx, payout);
    await onChange?.(tx);
  });
}
