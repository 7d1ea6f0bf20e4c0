import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { expect, test } from 'vitest';
import { plainJpeg } from '../../../dev/given/photos';
import { seedOrder, seedProduct } from '../../../dev/given/store';
import { loadShippedGuides } from '../../src/guides/publishGuide';
import { worldForFile } from '../worldForFile';
import { createOperatorClient } from './support';

const world = await worldForFile();
const { callRoute, callById, listItems, listActions } = await createOperatorClient(world);
const listPublicGuides = async () => (await world.call(null, guideRoutes.listGuides)).items;

test('a published guide reaches the app with a new updatedAt and survives an upgrade', async () => {
  const guide = await callById('readGuide', 'CA');
  const { updatedAt } = await callById('publishGuide', 'CA', { ...guide, summary: 'A new summary.' });
  await loadShippedGuides(world.ctx);
  expect(updatedAt).not.toBe(guide.updatedAt);
  expect(await listPublicGuides()).toContainEqual(
    expect.objectContaining({ stateCode: 'CA', summary: 'A new summary.', updatedAt }),
  );
});

test('paging returns every guide once', async () => {
  const { items, nextCursor } = await callRoute('listGuides', { query: { limit: 5 } });
  const remainingItems = await listItems('listGuides', { limit: 100, cursor: nextCursor });
  const expectedCodes = (await listPublicGuides()).map(({ stateCode }) => stateCode);
  expect([...items, ...remainingItems].map(({ id }) => id).sort()).toEqual(expectedCodes.sort());
});

test('a product created with an uploaded photo appears in the store', async () => {
  const { url } = await callRoute('uploadPhoto', { photo: await plainJpeg() });
  const body = {
    category: 'flowers',
    name: 'Lei',
    description: 'Orchids.',
    priceCents: 4500,
    photos: [url],
    stockCount: 2,
  };
  await callRoute('createProduct', { body });
  const { items } = await world.call(null, storeRoutes.listProducts, { query: { category: 'flowers' } });
  expect(items).toMatchObject([{ name: 'Lei', photos: [url], inStock: true }]);
});

test('saving a product does not restore units sold while its form was open', async () => {
  const product = await seedProduct(world.ctx, { stockCount: 5 });
  await seedOrder(world.ctx, { items: [{ productId: product.id, qty: 2 }] });
  expect(await callById('updateProduct', product.id, { ...product, previousStockCount: 5 })).toMatchObject({
    stockCount: 3,
  });
});

test('an order is shipped and then delivered', async () => {
  const { id, buyer } = await seedOrder(world.ctx);
  await callById('shipOrder', id, { carrier: 'UPS', trackingNumber: '1Z999' });
  await callById('deliverOrder', id);
  expect((await world.call(buyer, storeRoutes.listOrders)).items).toMatchObject([
    { status: 'delivered', trackingNumber: '1Z999' },
  ]);
  expect(await listActions(buyer)).toEqual(['deliverOrder', 'shipOrder']);
});

test.each(['', '#', 'Order '])('an order is found by its number with the prefix "%s"', async (prefix) => {
  const { id, number } = await seedOrder(world.ctx);
  expect(await listItems('listOrders', { q: `${prefix}${number}` })).toMatchObject([{ id }]);
});
