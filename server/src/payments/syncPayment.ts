import type { Card } from '@eight-bells/contract/payments/card';
import type { GatewayResult } from '../adapters/gateway';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { applyChargeResult, lockPayment } from './applyChargeResult';
import type { ChangeHook } from './changeHook';
import { selectPayment } from './paymentRow';
import { requireGateway } from './requireGateway';

const NO_GATEWAY: GatewayResult = { status: 'unknown', detail: 'GATEWAY_URL is not set' };

/** Retrieves an unsettled payment from the gateway and applies the result. */
export async function syncPayment(ctx: Context, id: string): Promise<void> {
  const payment = await selectPayment(ctx, id).where('nextCheckAt', 'is not', null).executeTakeFirst();
  if (!payment) return;
  const result = ctx.gateway ? await ctx.gateway.getCharge(payment) : NO_GATEWAY;
  await applyChargeResult(ctx, payment, result);
}

/**
 * Sends `card` to the gateway under the payment's id and applies the result. The gateway charges an id at most
 * once, so retries and concurrent calls are safe. A payment that has lost its hold is only retrieved.
 */
export async function chargePayment(ctx: Context, id: string, card: Card): Promise<void> {
  const gateway = requireGateway(ctx);
  const payment = await ctx.db
    .updateTable('payments')
    .set((eb) => ({ chargeRequestCount: eb('chargeRequestCount', '+', 1), notFoundSince: null }))
    .where('id', '=', id)
    .where('status', '=', 'open')
    .where('holdReleasedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!payment) return syncPayment(ctx, id);
  await applyChargeResult(ctx, payment, await gateway.createCharge(payment, card));
}

/** Operator action: settles a payment that the gateway leaves undecided, from the processor's own records. */
export async function resolvePayment(
  ctx: Context,
  id: string,
  outcome: 'charged' | 'notCharged',
  onChange?: ChangeHook,
): Promise<void> {
  await syncPayment(ctx, id);
  const snapshot = (await selectPayment(ctx, id).executeTakeFirst()) ?? refuse('not_found');
  const detail = 'resolved by the operator';
  const result: GatewayResult =
    outcome === 'charged'
      ? { status: 'succeeded', detail }
      : { status: 'failed', failure: 'payment_not_received', detail };

  await transact(ctx, async (tx) => {
    const payment = await lockPayment(tx, snapshot);
    if (payment.status !== 'open') refuse('payment_settled');
    await applyChargeResult(tx, payment, result);
    await onChange?.(tx);
  });
}
