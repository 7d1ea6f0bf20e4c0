import { createOrderPurchase } from '../store/orderPurchase';
import { createOfferPurchase } from './offerPurchase';
import type { Purchase } from './purchase';
import type { Payment } from './tables';

export function getPurchase(payment: Payment): Purchase {
  if (payment.offerId) return createOfferPurchase(payment, payment.offerId);
  if (payment.orderId) return createOrderPurchase(payment, payment.orderId);
  throw new Error(`Payment ${payment.id} references no supported purchase`);
}
