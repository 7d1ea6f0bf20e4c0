import { alertUser } from '../alerts/alertUser';
import type { Context } from '../core/context';
import type { Purchase } from '../payments/purchase';
import type { Payment } from '../payments/tables';
import { buildReceiptAlert } from './alerts';
import { lockOrder, updateOrder } from './orderRow';
import { getAvailableCount, lockProducts, releaseStock, reserveStock } from './stock';
import type { OrderRow } from './tables';

/** Returns whether the order's stock is reserved, after reserving it again if it was released. */
async function ensureReservation(tx: Context, { status, items }: OrderRow): Promise<boolean> {
  if (status === 'pending') return true;
  const products = await lockProducts(tx, items);
  const isAvailable = items.every(({ productId, qty }) => getAvailableCount(products.get(productId)) >= qty);
  if (isAvailable) await reserveStock(tx, items);
  return isAvailable;
}

export const createOrderPurchase = ({ id: paymentId }: Payment, orderId: string): Purchase => ({
  screenPath: '/cart/checkout',
  acquireLocks: (tx) => lockOrder(tx, orderId),
  fulfill: async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (!(await ensureReservation(tx, order))) return false;
    await updateOrder(tx, order, { status: 'paid', paymentId });
    await alertUser(tx, order.userId, buildReceiptAlert(order));
    return true;
  },
  releaseHold: async (tx) => {
    const order = await lockOrder(tx, orderId);
    await lockProducts(tx, order.items);
    await releaseStock(tx, order.items);
    await updateOrder(tx, order, { status: 'released' });
  },
});
