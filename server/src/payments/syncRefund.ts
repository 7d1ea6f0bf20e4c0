import { formatDollars } from '@eight-bells/contract/core/money';
import { HOUR_MS } from '@eight-bells/contract/core/time';
import { type GatewayResult, generateGatewayId } from '../adapters/gateway';
import { addToNow } from '../core/clock';
import { type Context, transact } from '../core/context';
import type { Job } from '../core/jobs';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import { alertOperators } from './alertOperators';
import type { ChangeHook } from './changeHook';
import { getNextCheckTime } from './polling';
import { requireGateway } from './requireGateway';
import type { Refund } from './tables';

// Failed attempts count toward the gateway's limit of 10 refunds per payment, so automatic retries are bounded.
const RETRY_DELAY_HOURS = [0.25, 2, 24, 72];

const selectOwedRefund = (ctx: Context, id: string) =>
  ctx.db.selectFrom('refunds').selectAll().where('id', '=', id).where('confirmedAt', 'is', null);

async function confirmRefund(tx: Context, { id, paymentId, amountCents }: Refund, gatewayDetail: string) {
  await tx.db
    .updateTable('refunds')
    .set({ confirmedAt: tx.clock.now(), gatewayDetail, needsOperator: false, nextCheckAt: null })
    .where('id', '=', id)
    .execute();
  const { userId, offerId } = await tx.db
    .updateTable('payments')
    .set((eb) => ({ refundOwedCents: eb('refundOwedCents', '-', amountCents) }))
    .where('id', '=', paymentId)
    .returning(['userId', 'offerId'])
    .executeTakeFirstOrThrow();
  const booking = await tx.db
    .selectFrom('bookings')
    .select('captainId')
    .where('paymentId', '=', paymentId)
    .executeTakeFirst();
  const userIds = booking ? [userId, booking.captainId] : [userId];
  announceChange(tx, userIds, [offerId ? '/bookings' : '/orders']);
}

/** A failed `gatewayId` is final at the gateway, so the retry needs a new one. */
function planRetry(tx: Context, { failureCount }: Refund) {
  const delayHours = RETRY_DELAY_HOURS[failureCount];
  const nextCheckAt = delayHours === undefined ? null : addToNow(tx, delayHours * HOUR_MS);
  return { gatewayId: generateGatewayId('ref'), failureCount: failureCount + 1, nextCheckAt };
}

async function rescheduleRefund(tx: Context, refund: Refund, { status, detail }: GatewayResult) {
  const needsOperator = refund.needsOperator || ['failed', 'rejected', 'needsReview'].includes(status);
  const schedule =
    status === 'failed' ? planRetry(tx, refund) : { nextCheckAt: getNextCheckTime(tx, refund.createdAt) };
  await tx.db
    .updateTable('refunds')
    .set({ ...schedule, gatewayDetail: detail, needsOperator })
    .where('id', '=', refund.id)
    .execute();
  if (needsOperator && !refund.needsOperator) {
    await alertOperators(
      tx,
      'A refund has not gone through',
      `${formatDollars(refund.amountCents)} of payment ${refund.paymentId} is still owed. The gateway said: ${detail}`,
    );
  }
}

/** Returns undefined if `snapshot` is stale: the refund has since been confirmed or given a new `gatewayId`. */
const lockRefund = (tx: Context, snapshot: Refund) =>
  selectOwedRefund(tx, snapshot.id)
    .where('gatewayId', '=', snapshot.gatewayId)
    .forUpdate()
    .executeTakeFirst();

const applyRefundResult = (ctx: Context, snapshot: Refund, result: GatewayResult) =>
  transact(ctx, async (tx) => {
    const refund = await lockRefund(tx, snapshot);
    if (!refund) return;
    if (result.status === 'succeeded') await confirmRefund(tx, refund, result.detail);
    else await rescheduleRefund(tx, refund, result);
  });

/** Retrieves an owed refund from the gateway, sends it if the gateway has no record, and stores the result. */
export async function syncRefund(ctx: Context, id: string): Promise<void> {
  const refund = await selectOwedRefund(ctx, id).executeTakeFirst();
  if (!refund || !ctx.gateway) return;
  const { gatewayId, amountCents, paymentId } = refund;
  let result = await ctx.gateway.getRefund(gatewayId);
  if (result.status === 'notFound') {
    result = await ctx.gateway.createRefund({ id: gatewayId, amountCents }, paymentId);
  }
  await applyRefundResult(ctx, refund, result);
}

export const syncRefundJob: Job<{ id: string }> = {
  name: 'sync-refund',
  run: (ctx, { id }) => syncRefund(ctx, id),
};

/** Operator action: records that a refund with `needsOperator` was paid outside the gateway. */
export async function confirmManualRefund(ctx: Context, id: string, onChange?: ChangeHook): Promise<void> {
  const snapshot = await selectOwedRefund(ctx, id).executeTakeFirst();
  if (!snapshot?.needsOperator) refuse('refund_in_progress');
  const { status } = await requireGateway(ctx).getRefund(snapshot.gatewayId);
  if (status === 'pending' || status === 'unknown') refuse('refund_in_progress');

  await transact(ctx, async (tx) => {
    const refund = (await lockRefund(tx, snapshot)) ?? refuse('refund_in_progress');
    await confirmRefund(tx, refund, 'confirmed by the operator');
    await onChange?.(tx);
  });
}
