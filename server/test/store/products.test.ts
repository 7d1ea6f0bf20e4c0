import { storeRoutes as routes } from '@eight-bells/contract/store/routes';
import { expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenPhoto } from '../../../dev/given/photos';
import { editProduct, seedOrder, seedProduct } from '../../../dev/given/store';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();

const listProducts = async (query) => (await world.call(null, routes.listProducts, { query })).items;

test('an anonymous caller can filter the catalog by category', async () => {
  await seedProduct(world.ctx, { category: 'urn' });
  const { id } = await seedProduct(world.ctx, { category: 'flowers' });
  expect(await listProducts({ category: 'flowers' })).toMatchObject([{ id }]);
});

test('a product with no stock is listed with inStock false', async () => {
  const { id } = await seedProduct(world.ctx, { stockCount: 0 });
  expect(await listProducts({ ids: id })).toMatchObject([{ inStock: false }]);
});

test('an inactive product is not listed', async () => {
  const active = await seedProduct(world.ctx);
  const inactive = await seedProduct(world.ctx, { active: false });
  expect(await listProducts({ ids: `${active.id},${inactive.id}` })).toMatchObject([{ id: active.id }]);
});

test('saveProduct does not restore units sold while the form was open', async () => {
  const product = await seedProduct(world.ctx, { stockCount: 5 });
  await seedOrder(world.ctx, { items: [{ productId: product.id, qty: 2 }] });
  await editProduct(world.ctx, product, { stockCount: 10 });
  expect(await listProducts({ ids: product.id })).toMatchObject([{ maxQty: 8 }]);
});

test("saveProduct rejects a user's private photo", async () => {
  const photoUrl = await givenPhoto(world.ctx, {
    ownerId: (await givenPerson(world.ctx)).id,
    purpose: 'document',
  });
  await expect(seedProduct(world.ctx, { photos: [photoUrl] })).rejects.toMatchObject({
    code: 'photo_unknown',
  });
});
