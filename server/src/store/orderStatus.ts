import type { OrderStatus, Shipment } from '@eight-bells/contract/store/order';
import { alertUser } from '../alerts/alertUser';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { createRefund } from '../payments/createRefund';
import { selectPayment } from '../payments/paymentRow';
import { buildDeliveredAlert, buildRefundAlert, buildShippedAlert } from './alerts';
import { eraseShippingAddresses } from './eraseShippingAddresses';
import { lockOrder, updateOrder } from './orderRow';

async function lockOrderInStatus(tx: Context, orderId: string, allowedStatuses: readonly OrderStatus[]) {
  const order = await lockOrder(tx, orderId);
  const paymentId = order.paymentId ?? refuse('not_found');
  if (!allowedStatuses.some((status) => status === order.status)) {
    refuse('order_status_conflict', { limit: order.status });
  }
  return { ...order, paymentId };
}

/** Marks a paid order shipped, or corrects the `shipment` of a shipped one. */
export const shipOrder = (ctx: Context, orderId: string, shipment: Shipment): Promise<void> =>
  transact(ctx, async (tx) => {
    const order = await lockOrderInStatus(tx, orderId, ['paid', 'shipped']);
    await updateOrder(tx, order, {
      status: 'shipped',
      carrier: shipment.carrier,
      trackingNumber: shipment.trackingNumber,
      shippedAt: order.shippedAt ?? tx.clock.now(),
    });
    await alertUser(tx, order.userId, buildShippedAlert(order, shipment));
    await eraseShippingAddresses(tx, order.userId);
  });

export const markOrderDelivered = (ctx: Context, orderId: string): Promise<void> =>
  transact(ctx, async (tx) => {
    const order = await lockOrderInStatus(tx, orderId, ['shipped']);
    await updateOrder(tx, order, { status: 'delivered', deliveredAt: tx.clock.now() });
    await alertUser(tx, order.userId, buildDeliveredAlert(order));
  });

/**
 * Refunds `requestedCents`, or by default the unrefunded remainder, and returns the amount. The order becomes
 * `refunded` when nothing remains. Stock is not returned, because the goods may be damaged or missing.
 */
export const refundOrder = (ctx: Context, orderId: string, requestedCents?: number): Promise<number> =>
  transact(ctx, async (tx) => {
    const order = await lockOrderInStatus(tx, orderId, ['paid', 'shipped', 'delivered']);
    const payment = await selectPayment(tx, order.paymentId).executeTakeFirstOrThrow();
    const refundableCents = payment.amountCents - payment.refundCents;
    const amountCents = requestedCents ?? refundableCents;
    if (amountCents === 0) return 0;

    await createRefund(tx, { paymentId: payment.id, amountCents, reason: `Order ${order.number}` });
    await updateOrder(tx, order, { status: amountCents === refundableCents ? 'refunded' : order.status });
    await alertUser(tx, order.userId, buildRefundAlert(order, amountCents));
    await eraseShippingAddresses(tx, order.userId);
    return amountCents;
  });
