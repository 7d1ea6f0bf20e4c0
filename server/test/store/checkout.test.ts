import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { storeRoutes as routes } from '@eight-bells/contract/store/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { buildCard } from '../../../dev/given/payments';
import { editProduct, seedOrder, seedProduct, SHIPPING_ADDRESS } from '../../../dev/given/store';
import { TEST_CARDS } from '../../../dev/standIns/gateway/testNumbers';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();
const { listDeliveries } = createTestClient(world);

let buyer, urn, initialChargeCount;
beforeEach(async () => {
  buyer = await givenPerson(world.ctx);
  urn = await seedProduct(world.ctx, { name: 'Sand urn', priceCents: 21_900, stockCount: 3 });
  initialChargeCount = world.gateway.listCharges().length;
});

const listChargedAmounts = () =>
  world.gateway
    .listCharges()
    .slice(initialChargeCount)
    .map(({ amountCents }) => amountCents);
const getStockCount = async ({ id }) =>
  (await world.call(null, routes.readProduct, { params: { id } })).maxQty;
const listOrders = async () => (await world.call(buyer, routes.listOrders)).items;

const createOrder = (overrides = {}, { caller = buyer, headers = {} } = {}) =>
  world.call(caller, routes.createOrder, {
    headers,
    body: {
      items: [{ productId: urn.id, qty: 1 }],
      shippingAddress: SHIPPING_ADDRESS,
      card: buildCard(),
      ...overrides,
    },
  });

describe('a successful checkout', () => {
  test("charges the server's total for the cart", async () => {
    const roses = await seedProduct(world.ctx, { priceCents: 6450 });
    const order = await createOrder({
      items: [
        { productId: urn.id, qty: 1 },
        { productId: roses.id, qty: 2 },
      ],
    });
    expect(order).toMatchObject({ status: 'paid', totalCents: 34_800 });
    expect(listChargedAmounts()).toEqual([34_800]);
  });

  test('subtracts every unit from stock when a product is listed twice', async () => {
    await createOrder({
      items: [
        { productId: urn.id, qty: 1 },
        { productId: urn.id, qty: 1 },
      ],
    });
    expect(await getStockCount(urn)).toBe(1);
  });

  test('keeps its names and prices after the product is edited', async () => {
    await createOrder();
    await editProduct(world.ctx, urn, { name: 'Dune urn', priceCents: 30_000 });
    expect(await listOrders()).toMatchObject([{ items: [{ name: 'Sand urn', priceCents: 21_900 }] }]);
  });

  test('normalizes a state name and a ZIP+4', async () => {
    const order = await createOrder({
      shippingAddress: { ...SHIPPING_ADDRESS, state: ' california', zip: '921034410' },
    });
    expect(order.shippingAddress).toMatchObject({ state: 'CA', zip: '92103-4410' });
  });

  test('mails an itemized receipt', async () => {
    await createOrder({ items: [{ productId: urn.id, qty: 2 }] });
    const [receipt] = await listDeliveries(buyer.email);
    expect(receipt.text).toMatch(/2 × Sand urn: \$438.*Total paid: \$438.*418 Alder Street/s);
  });

  test('charges once for concurrent calls with one idempotency key', async () => {
    const options = { headers: { 'idempotency-key': 'key-1' } };
    const [first, second] = await Promise.all([createOrder({}, options), createOrder({}, options)]);
    expect(second.id).toBe(first.id);
    expect(listChargedAmounts()).toEqual([21_900]);
  });
});

test.each([
  [{ stockCount: 0 }, 'product_sold_out'],
  [{ active: false }, 'product_sold_out'],
  [{ stockCount: 1 }, 'product_stock_low'],
  [{ priceCents: 23_900 }, 'product_price_changed'],
])(
  'after the edit %j, checkout refuses with %s and the product name, before any charge',
  async (changes, code) => {
    await editProduct(world.ctx, urn, changes);
    await expect(
      createOrder({ items: [{ productId: urn.id, qty: 2, priceCents: 21_900 }] }),
    ).rejects.toMatchObject({
      status: 409,
      code,
      limit: 'Sand urn',
    });
    expect(listChargedAmounts()).toEqual([]);
  },
);

test.each([0, -1, 1.5, 21])('qty %d is rejected as invalid', async (qty) => {
  await expect(createOrder({ items: [{ productId: urn.id, qty }] })).rejects.toMatchObject({ status: 400 });
});

test('12 concurrent buyers of 3 units produce 3 charges, whatever the order of their items', async () => {
  const roses = await seedProduct(world.ctx, { stockCount: 20 });
  const items = [urn, roses].map(({ id }) => ({ productId: id, qty: 1 }));
  const buyers = await Promise.all(Array.from({ length: 12 }, () => givenPerson(world.ctx)));
  const results = await Promise.allSettled(
    buyers.map((caller, index) => createOrder({ items: index % 2 ? items : items.toReversed() }, { caller })),
  );
  expect(results.filter(({ reason }) => reason?.code === 'product_sold_out')).toHaveLength(9);
  expect(listChargedAmounts()).toHaveLength(3);
});

describe('a declined card', () => {
  beforeEach(async () => {
    await expect(createOrder({ card: buildCard(TEST_CARDS.declined) })).rejects.toMatchObject({
      status: 402,
    });
  });

  test('releases the stock', async () => {
    expect(await getStockCount(urn)).toBe(3);
  });

  test('adds nothing to the list of orders', async () => {
    expect(await listOrders()).toEqual([]);
  });
});

describe('a payment with an unknown outcome', () => {
  let paymentId;
  beforeEach(async () => {
    world.gateway.injectFault('createCharge', { overrides: { status: 'processing' } });
    await expect(createOrder()).rejects.toMatchObject({ status: 202 });
    paymentId = world.gateway.ledger.listEntries('payment').at(-1).id;
  });

  async function expireHold() {
    world.clock.advance(31 * MINUTE_MS);
    await world.runSweeps();
  }

  async function confirmCharge() {
    world.gateway.setStatus(paymentId, 'succeeded');
    world.clock.advance(MINUTE_MS);
    await world.runSweeps();
  }

  test('keeps the stock reserved', async () => {
    expect(await getStockCount(urn)).toBe(2);
  });

  test('is reused by a retry that has no idempotency key', async () => {
    await expect(createOrder()).rejects.toMatchObject({ status: 202 });
    await confirmCharge();
    expect(listChargedAmounts()).toEqual([21_900]);
  });

  test('is not reused for a different cart', async () => {
    expect(await createOrder({ items: [{ productId: urn.id, qty: 2 }] })).toMatchObject({
      totalCents: 43_800,
    });
  });

  test('releases the stock after 30 minutes', async () => {
    await expireHold();
    expect(await getStockCount(urn)).toBe(3);
  });

  test('reserves the stock again when it succeeds late', async () => {
    await expireHold();
    await confirmCharge();
    expect(await listOrders()).toMatchObject([{ status: 'paid' }]);
    expect(await getStockCount(urn)).toBe(2);
  });

  test('is refunded when it succeeds after the stock was sold', async () => {
    await expireHold();
    await seedOrder(world.ctx, { items: [{ productId: urn.id, qty: 3 }] });
    await confirmCharge();
    expect(await listOrders()).toEqual([]);
    expect(world.gateway.listCharges()).toContainEqual({
      id: paymentId,
      amountCents: 21_900,
      refundedCents: 21_900,
    });
  });
});
