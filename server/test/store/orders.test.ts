import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { storeRoutes as routes } from '@eight-bells/contract/store/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { seedOrder, SHIPPING_ADDRESS } from '../../../dev/given/store';
import { markOrderDelivered, refundOrder, shipOrder } from '../../src/store/orderStatus';
import { requestCode } from '../accounts/support';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();
const { listDeliveries } = createTestClient(world);
const SHIPMENT = { carrier: 'UPS', trackingNumber: '1Z999AA10123456784' };

let order;
beforeEach(async () => {
  order = await seedOrder(world.ctx);
  await world.finishJobs();
});

const readOrder = (caller = order.buyer) =>
  world.call(caller, routes.readOrder, { params: { id: order.id } });

async function readLatestMail({ email } = order.buyer) {
  return (await listDeliveries(email)).at(-1).text;
}

test("another user's order is a 404", async () => {
  await expect(readOrder(await givenPerson(world.ctx))).rejects.toMatchObject({ status: 404 });
});

test('shipOrder gives the buyer the tracking number', async () => {
  await shipOrder(world.ctx, order.id, SHIPMENT);
  expect(await readOrder()).toMatchObject({ status: 'shipped', ...SHIPMENT });
  expect(await readLatestMail()).toContain(SHIPMENT.trackingNumber);
});

test('markOrderDelivered reports the delivery to the buyer', async () => {
  await shipOrder(world.ctx, order.id, SHIPMENT);
  await world.finishJobs();
  await markOrderDelivered(world.ctx, order.id);
  expect((await readOrder()).status).toBe('delivered');
  expect(await readLatestMail()).toContain('was delivered');
});

test('a refunded order cannot be shipped', async () => {
  await refundOrder(world.ctx, order.id);
  await expect(shipOrder(world.ctx, order.id, SHIPMENT)).rejects.toMatchObject({
    code: 'order_status_conflict',
  });
});

describe('refundOrder', () => {
  test('keeps the status after a partial refund', async () => {
    await refundOrder(world.ctx, order.id, 5000);
    expect(await readOrder()).toMatchObject({ status: 'paid', refundCents: 5000 });
  });

  test('mails the amount to the buyer', async () => {
    await refundOrder(world.ctx, order.id, 5000);
    expect(await readLatestMail()).toContain('refunding $50');
  });

  test('refunds the remainder by default', async () => {
    await refundOrder(world.ctx, order.id, 5000);
    await refundOrder(world.ctx, order.id);
    expect(await readOrder()).toMatchObject({ status: 'refunded', refundCents: order.totalCents });
  });

  test('refunds once when called concurrently', async () => {
    await Promise.allSettled([refundOrder(world.ctx, order.id), refundOrder(world.ctx, order.id)]);
    await world.finishJobs();
    expect(world.gateway.listCharges().at(-1).refundedCents).toBe(order.totalCents);
  });
});

test('the receipt is mailed in full once the address is proved', async () => {
  const buyer = await givenPerson(world.ctx, { emailProved: false });
  await seedOrder(world.ctx, { buyer });
  const code = await requestCode(world, buyer, accountRoutes.requestEmailCode, { email: buyer.email });
  await world.call(buyer, accountRoutes.proveEmail, { body: { email: buyer.email, code } });
  expect(await readLatestMail(buyer)).toContain('1 × Sand urn');
});

describe('account deletion', () => {
  async function readStoredAddress() {
    const { rows } = await world.ctx.pool.query('select shipping_address from orders where id = $1', [
      order.id,
    ]);
    return rows[0].shipping_address;
  }

  test('erases the address of a shipped order', async () => {
    await shipOrder(world.ctx, order.id, SHIPMENT);
    await world.call(order.buyer, accountRoutes.deleteMe);
    expect(await readStoredAddress()).toBeNull();
  });

  test('keeps the address of a paid order only until it ships', async () => {
    await world.call(order.buyer, accountRoutes.deleteMe);
    expect(await readStoredAddress()).toEqual(SHIPPING_ADDRESS);
    await shipOrder(world.ctx, order.id, SHIPMENT);
    expect(await readStoredAddress()).toBeNull();
  });
});
