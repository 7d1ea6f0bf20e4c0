import type { Context } from '@eight-bells/server/core/context';
import { openDispute } from '@eight-bells/server/disputes/openDispute';
import { savePhoto } from '@eight-bells/server/photos/photos';
import { markOrderDelivered, refundOrder, shipOrder } from '@eight-bells/server/store/orderStatus';
import { PRODUCT_PHOTO_OWNER } from '@eight-bells/server/store/saveProduct';
import { payOrder, seedProduct, SHIPPING_ADDRESS } from '../given/store';
import type { ProductLook } from '../pictures/looks';
import { drawProduct } from '../pictures/pictures';
import { type SampleFamily, sampleFamily } from './accounts';
import { hoursEarlier } from './earlier';
import { PRODUCTS } from './products';

const STOCK_COUNT = 40;

/** Inserts sequentially, because the catalog is sorted by creation time. */
async function loadProducts(ctx: Context) {
  const products: { id: string; look: ProductLook }[] = [];
  for (const { look, inStock, ...fields } of PRODUCTS) {
    const photo = await savePhoto(ctx, PRODUCT_PHOTO_OWNER, await drawProduct(look));
    const { id } = await seedProduct(ctx, {
      ...fields,
      photos: [photo.url],
      stockCount: inStock ? STOCK_COUNT : 0,
    });
    products.push({ id, look });
  }
  return products;
}

/** Loads the catalog, an order in each status and an open dispute. */
export async function loadStore(ctx: Context): Promise<void> {
  const products = await loadProducts(ctx);
  const getPastContext = (daysAgo: number) => hoursEarlier(ctx, daysAgo * 24);

  async function placeOrder(family: SampleFamily, daysAgo: number, looks: ProductLook[]) {
    const { id: userId, name } = await sampleFamily(ctx, family);
    const items = products
      .filter(({ look }) => looks.includes(look))
      .map(({ id }) => ({ productId: id, qty: 1 }));
    return payOrder(getPastContext(daysAgo), userId, {
      items,
      shippingAddress: { ...SHIPPING_ADDRESS, name },
    });
  }

  const deliveredOrder = await placeOrder('family', 12, ['shellUrn', 'rosePetals']);
  await shipOrder(getPastContext(11), deliveredOrder.id, {
    carrier: 'UPS',
    trackingNumber: '1Z999AA10123456784',
  });
  await markOrderDelivered(getPastContext(8), deliveredOrder.id);

  const disputedOrder = await placeOrder('brooks', 9, ['chart']);
  await shipOrder(getPastContext(8), disputedOrder.id, {
    carrier: 'UPS',
    trackingNumber: '1Z999AA10123456795',
  });
  await markOrderDelivered(getPastContext(2), disputedOrder.id);
  await openDispute(getPastContext(1), disputedOrder.userId, {
    subject: 'order',
    subjectId: disputedOrder.id,
    description: 'The frame arrived with a crack in one corner of the glass. The wood is fine.',
  });

  const refundedOrder = await placeOrder('oconnell', 6, ['wreath']);
  await refundOrder(getPastContext(5), refundedOrder.id);

  const shippedOrder = await placeOrder('family', 3, ['bell']);
  await shipOrder(getPastContext(2), shippedOrder.id, {
    carrier: 'USPS',
    trackingNumber: '9400 1000 0000 0000 0000 00',
  });

  await placeOrder('longName', 1, ['saltUrn', 'roses', 'pendant']);
}
