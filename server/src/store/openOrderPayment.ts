import {
  calculateTotalCents,
  type CartItem,
  type OrderItem,
  type ShippingAddress,
} from '@eight-bells/contract/store/order';
import { sql } from 'kysely';
import { selectUsers } from '../accounts/users';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { createPayment } from '../payments/paymentRow';
import { getAvailableCount, lockProducts, reserveStock } from './stock';
import type { ProductRow } from './tables';

export interface OrderInput {
  items: CartItem[];
  shippingAddress: ShippingAddress;
}

function mergeDuplicateItems(items: readonly CartItem[]): CartItem[] {
  const itemsByProductId = new Map<string, CartItem>();
  for (const item of items) {
    const previous = itemsByProductId.get(item.productId);
    itemsByProductId.set(item.productId, { ...previous, ...item, qty: item.qty + (previous?.qty ?? 0) });
  }
  return [...itemsByProductId.values()];
}

/** Prices `item` from `product`. Refuses, naming the product, if it cannot be sold as the buyer saw it. */
function priceItem(item: CartItem, product: ProductRow | undefined): OrderItem {
  if (!product) refuse('not_found');
  const { name, priceCents, photos } = product;
  const availableCount = getAvailableCount(product);
  if (availableCount === 0) refuse('product_sold_out', { limit: name });
  if (availableCount < item.qty) refuse('product_stock_low', { limit: name });
  if (item.priceCents !== undefined && item.priceCents !== priceCents) {
    refuse('product_price_changed', { limit: name });
  }
  return { productId: product.id, qty: item.qty, name, priceCents, photoUrl: photos[0] ?? null };
}

/** Finds the user's unsettled payment for the same products, quantities and address. */
function findOpenPayment(tx: Context, userId: string, { items, shippingAddress }: OrderInput) {
  const quantities = items.map(({ productId, qty }) => ({ productId, qty }));
  return tx.db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'payments.orderId')
    .select('payments.id')
    .where('payments.userId', '=', userId)
    .where('payments.status', '=', 'open')
    .where(sql<boolean>`shipping_address = ${JSON.stringify(shippingAddress)}::jsonb`)
    .where(sql<boolean>`items @> ${JSON.stringify(quantities)}::jsonb`)
    .where(sql<boolean>`jsonb_array_length(items) = ${items.length}`)
    .executeTakeFirst();
}

/**
 * Prices the cart, reserves its stock, creates a pending order and returns the id of its open payment. A retry
 * with a different idempotency key, or with none, gets the id of the payment that is already open.
 */
export async function openOrderPayment(tx: Context, userId: string, input: OrderInput): Promise<string> {
  // This lock serializes the user's checkouts with each other and with account deletion.
  const user = await selectUsers(tx).where('id', '=', userId).forNoKeyUpdate().executeTakeFirstOrThrow();
  if (user.deletedAt) refuse('signed_out');

  const cartItems = mergeDuplicateItems(input.items);
  const openPayment = await findOpenPayment(tx, userId, { ...input, items: cartItems });
  if (openPayment) return openPayment.id;

  const products = await lockProducts(tx, cartItems);
  const items = cartItems.map((item) => priceItem(item, products.get(item.productId)));
  await reserveStock(tx, items);

  const order = await tx.db
    .insertInto('orders')
    .values({
      userId,
      items: JSON.stringify(items),
      shippingAddress: JSON.stringify(input.shippingAddress),
      totalCents: calculateTotalCents(items),
      createdAt: tx.clock.now(),
    })
    .returning(['id', 'totalCents'])
    .executeTakeFirstOrThrow();
  return createPayment(tx, { userId, orderId: order.id, amountCents: order.totalCents });
}
