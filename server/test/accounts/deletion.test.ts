import { accountRoutes as routes } from '@eight-bells/contract/accounts/routes';
import { DAY_MS } from '@eight-bells/contract/core/time';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { expect, test } from 'vitest';
import { givenPerson, unusedPhone } from '../../../dev/given/accounts';
import { buildCard, seedBooking } from '../../../dev/given/payments';
import { givenPhoto } from '../../../dev/given/photos';
import { seedProduct, SHIPPING_ADDRESS } from '../../../dev/given/store';
import { dumpDatabase } from '../dumpDatabase';
import { worldForFile } from '../worldForFile';
import { PASSWORD } from './support';

const world = await worldForFile();

const deleteAccount = (user) => world.call(user, routes.deleteMe);

async function seedCompletedBooking(options = {}) {
  const booking = await seedBooking(world.ctx, options);
  world.clock.advance(60 * DAY_MS);
  await world.runSweeps();
  return booking;
}

test.each([
  ['family', 'account_has_bookings'],
  ['captain', 'account_has_trips'],
])('an upcoming booking blocks deletion for the %s', async (role, expectedCode) => {
  const booking = await seedBooking(world.ctx);
  await expect(deleteAccount(booking[role])).rejects.toMatchObject({ status: 409, code: expectedCode });
});

test('a payment with an unknown outcome blocks deletion', async () => {
  const user = await givenPerson(world.ctx);
  const items = [{ productId: (await seedProduct(world.ctx)).id, qty: 1 }];
  world.gateway.injectFault('createCharge', { overrides: { status: 'processing' } });
  await world.send(user, storeRoutes.createOrder, {
    body: { items, shippingAddress: SHIPPING_ADDRESS, card: buildCard() },
  });
  await expect(deleteAccount(user)).rejects.toMatchObject({ code: 'account_has_open_payment' });
});

test('deletion leaves the name, address and phone number in no table', async () => {
  const family = await givenPerson(world.ctx, { name: 'Wilhelmina Quayle', phone: unusedPhone() });
  await seedCompletedBooking({ family });
  await deleteAccount(family);
  const storedText = await dumpDatabase(world.ctx);
  expect([family.name, family.email, family.phone].filter((value) => storedText.includes(value))).toEqual([]);
});

test('deletion keeps the payment record', async () => {
  const { family } = await seedCompletedBooking();
  await deleteAccount(family);
  const payments = await world.ctx.db
    .selectFrom('payments')
    .select('status')
    .where('userId', '=', family.id)
    .execute();
  expect(payments).toEqual([{ status: 'paid' }]);
});

test("deletion removes the user's photos", async () => {
  const user = await givenPerson(world.ctx);
  const photoUrl = await givenPhoto(world.ctx, { ownerId: user.id, purpose: 'boat' });
  await deleteAccount(user);
  expect((await fetch(world.url + photoUrl)).status).toBe(404);
});

test("a deleted account's address can sign up again", async () => {
  const user = await givenPerson(world.ctx);
  await deleteAccount(user);
  const session = await world.call(null, routes.signUp, {
    body: { name: 'Ruth', email: user.email, password: PASSWORD },
  });
  expect(session.user.id).not.toBe(user.id);
});
