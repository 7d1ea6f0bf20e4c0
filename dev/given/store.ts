import type { ShippingAddress } from '@eight-bells/contract/store/order';
import { type ProductInput, productInput } from '@eight-bells/contract/store/product';
import { type Context, transact } from '@eight-bells/server/core/context';
import { chargePayment } from '@eight-bells/server/payments/syncPayment';
import { openOrderPayment, type OrderInput } from '@eight-bells/server/store/openOrderPayment';
import { readOrder } from '@eight-bells/server/store/readOrders';
import { PRODUCT_PHOTO_OWNER, saveProduct } from '@eight-bells/server/store/saveProduct';
import { givenPerson, type Person } from './accounts';
import { buildCard } from './payments';
import { givenPhoto } from './photos';

export const SHIPPING_ADDRESS: ShippingAddress = {
  name: 'Ruth Okafor',
  line1: '418 Alder Street',
  line2: '',
  city: 'San Diego',
  state: 'CA',
  zip: '92103',
};

type SeededProduct = ProductInput & { id: string };

export async function seedProduct(
  ctx: Context,
  overrides: Partial<ProductInput> = {},
): Promise<SeededProduct> {
  const input = productInput.parse({
    category: 'urn',
    name: 'Sand urn',
    description: 'Beach sand and a plant binder.',
    priceCents: 21_900,
    photos: overrides.photos ?? [await givenPhoto(ctx, PRODUCT_PHOTO_OWNER)],
    stockCount: 5,
    ...overrides,
  });
  return { ...input, id: await saveProduct(ctx, input) };
}

/** Saves `changes` as an operator would from a form that was loaded with `product`. */
export async function editProduct(ctx: Context, product: SeededProduct, changes: Partial<ProductInput>) {
  const { id, ...input } = product;
  await saveProduct(ctx, { ...input, ...changes }, { id, previousStockCount: input.stockCount });
}

/** Pays for `input` through the gateway stand-in and returns the order. */
export async function payOrder(ctx: Context, userId: string, input: OrderInput) {
  const paymentId = await transact(ctx, (tx) => openOrderPayment(tx, userId, input));
  await chargePayment(ctx, paymentId, buildCard());
  return readOrder(ctx, userId, { paymentId });
}

/** Creates a paid order, with a new buyer and a new product unless `options` supplies them. */
export async function seedOrder(ctx: Context, options: Partial<OrderInput> & { buyer?: Person } = {}) {
  const buyer = options.buyer ?? (await givenPerson(ctx));
  const items = options.items ?? [{ productId: (await seedProduct(ctx)).id, qty: 1 }];
  const shippingAddress = options.shippingAddress ?? SHIPPING_ADDRESS;
  return { ...(await payOrder(ctx, buyer.id, { items, shippingAddress })), buyer };
}
