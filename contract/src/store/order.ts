import { z } from 'zod';
import { cents, id, instant } from '../core/wire';
import { postalAddress } from '../input/address';
import { line, personName } from '../input/text';
import { MAX_QUANTITY } from './product';

/** The most distinct products in an order. */
export const MAX_CART_ITEMS = 50;

export const cartItem = z.object({
  productId: id,
  qty: z.int().min(1).max(MAX_QUANTITY),
  /** The unit price that the buyer saw. If given and no longer current, the order is refused. */
  priceCents: cents.optional(),
});
export type CartItem = z.infer<typeof cartItem>;

export const shippingAddress = z.object({ name: personName, ...postalAddress.shape });
export type ShippingAddress = z.infer<typeof shippingAddress>;

export const shipment = z.object({ carrier: line(40).default(''), trackingNumber: line(60).min(1) });
export type Shipment = z.infer<typeof shipment>;

const orderStatus = z.enum(['paid', 'shipped', 'delivered', 'refunded']);
export type OrderStatus = z.infer<typeof orderStatus>;

const orderItem = z.object({
  productId: z.string(),
  qty: z.int(),
  name: z.string(),
  priceCents: cents,
  photoUrl: z.string().nullable(),
});
export type OrderItem = z.infer<typeof orderItem>;

export const order = z.object({
  id: z.string(),
  number: z.int(),
  userId: z.string(),
  items: z.array(orderItem),
  shippingAddress: z.record(shippingAddress.keyof(), z.string()).nullable(),
  totalCents: cents,
  status: orderStatus,
  paymentId: z.string(),
  refundCents: cents,
  /** The part of `refundCents` that the gateway has not confirmed. */
  refundOwedCents: cents,
  carrier: z.string(),
  trackingNumber: z.string(),
  createdAt: instant,
  shippedAt: instant.nullable(),
  deliveredAt: instant.nullable(),
});
export type Order = z.infer<typeof order>;

export const calculateTotalCents = (items: readonly { priceCents: number; qty: number }[]): number =>
  items.reduce((total, { priceCents, qty }) => total + priceCents * qty, 0);

export const formatShippingAddress = ({ name, line1, line2, city, state, zip }: ShippingAddress): string =>
  [name, line1, line2, `${city}, ${state} ${zip}`].filter(Boolean).join('\n');
