import { formatDollars } from '@eight-bells/contract/core/money';
import { generateGatewayId } from '../adapters/gateway';
import { type Context, transact } from '../core/context';
import { enqueue } from '../core/jobs';
import { refuse } from '../core/refusal';
import { recalculatePayout } from '../payouts/captainShare';
import { syncRefundJob } from './syncRefund';

interface NewRefund {
  paymentId: string;
  amountCents: number;
  /** A short description for the operator. */
  reason: string;
}

/**
 * Records a refund as owed and reduces the unsent payout to match. A job sends it to the gateway after the
 * commit. Does nothing when `amountCents` is 0.
 */
export const createRefund = (ctx: Context, { paymentId, amountCents, reason }: NewRefund): Promise<void> =>
  transact(ctx, async (tx) => {
    if (amountCents === 0) return;
    const payment = await tx.db
      .selectFrom('payments')
      .select(['amountCents', 'refundCents', 'refundOwedCents'])
      .where('id', '=', paymentId)
      .where('status', 'in', ['paid', 'returned'])
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const refundableCents = payment.amountCents - payment.refundCents;
    if (amountCents > refundableCents)
      refuse('refund_exceeds_charge', { limit: formatDollars(refundableCents) });

    await tx.db
      .updateTable('payments')
      .set({
        refundCents: payment.refundCents + amountCents,
        refundOwedCents: payment.refundOwedCents + amountCents,
      })
      .where('id', '=', paymentId)
      .execute();
    const now = tx.clock.now();
    const { id } = await tx.db
      .insertInto('refunds')
      .values({
        paymentId,
        amountCents,
        reason,
        gatewayId: generateGatewayId('ref'),
        createdAt: now,
        nextCheckAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recalculatePayout(tx, paymentId);
    await enqueue(tx, syncRefundJob, { id });
  });
