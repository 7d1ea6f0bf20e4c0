import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { captainRoutes } from '@eight-bells/contract/captains/routes';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { shipOrder } from '@eight-bells/server/store/orderStatus';
import { givenCaptain } from '../dev/given/captains';
import { seedFailedPayout, seedOperator, seedOwedRefund, seedUnknownPayment } from '../dev/given/console';
import { seedBooking } from '../dev/given/payments';
import { seedPayoutAccount } from '../dev/given/payouts';
import { seedOrder } from '../dev/given/store';
import { openMenuItem, signIn, submitDialog, test } from './support/console';
import { expect } from './support/fixtures';
import { clickButton, fillFields } from './support/forms';

const openRecord = (page, path) => page.goto(new URL(`#/${path}`, page.url()).href);

/** Opens the dialog of the button `label`, fills in `fields` and submits it. */
async function runAction(page, label, fields = {}) {
  await clickButton(page, label);
  await fillFields(page, fields);
  await submitDialog(page, label);
}

const readProfile = (world, captain) => world.call(captain, captainRoutes.profile);
const readOrder = (world, { id, buyer }) => world.call(buyer, storeRoutes.readOrder, { params: { id } });
const readBooking = (world, { id, family }) =>
  world.call(family, bookingRoutes.readBooking, { params: { id } });

test.beforeEach(async ({ world, consolePage }) => signIn(consolePage, world, await seedOperator(world.ctx)));

test('rejecting a captain gives them the reason', async ({ world, consolePage: page }) => {
  const captain = await givenCaptain(world.ctx, { verification: 'pending' });
  await openRecord(page, `captains/${captain.id}/show`);
  await runAction(page, 'Reject', { Reason: 'The license is unreadable.' });
  expect(await readProfile(world, captain)).toMatchObject({
    verification: 'rejected',
    rejectionReason: 'The license is unreadable.',
  });
});

test('a suspension can be lifted', async ({ world, consolePage: page }) => {
  const captain = await givenCaptain(world.ctx);
  await openRecord(page, `captains/${captain.id}/show`);
  await runAction(page, 'Suspend', { Reason: 'A safety report is open.' });
  expect(await readProfile(world, captain)).toMatchObject({ suspended: true });
  await runAction(page, 'Reinstate');
  expect(await readProfile(world, captain)).toMatchObject({ suspended: false });
});

test('marking an order shipped gives the buyer its tracking number', async ({ world, consolePage: page }) => {
  const order = await seedOrder(world.ctx);
  await openRecord(page, `orders/${order.id}/show`);
  await runAction(page, 'Mark shipped', { 'Tracking number': '1Z999' });
  expect(await readOrder(world, order)).toMatchObject({ status: 'shipped', trackingNumber: '1Z999' });
});

test('a shipped order is marked delivered', async ({ world, consolePage: page }) => {
  const order = await seedOrder(world.ctx);
  await shipOrder(world.ctx, order.id, { carrier: 'UPS', trackingNumber: '1Z999' });
  await openRecord(page, `orders/${order.id}/show`);
  await runAction(page, 'Mark delivered');
  expect(await readOrder(world, order)).toMatchObject({ status: 'delivered' });
});

test('a partial refund leaves a booking confirmed', async ({ world, consolePage: page }) => {
  const booking = await seedBooking(world.ctx);
  await openRecord(page, `bookings/${booking.id}/show`);
  await runAction(page, 'Refund', { 'Amount to refund': '$150', Note: 'Fewer guests.' });
  expect(await readBooking(world, booking)).toMatchObject({ status: 'confirmed', refundCents: 15_000 });
});

test('canceling a booking refunds it in full by default', async ({ world, consolePage: page }) => {
  const booking = await seedBooking(world.ctx);
  await openRecord(page, `bookings/${booking.id}/show`);
  await runAction(page, 'Cancel booking', { Note: 'The boat is out of service.' });
  expect(await readBooking(world, booking)).toMatchObject({ status: 'refunded', refundCents: 90_000 });
});

test('recording an unknown payment as charged creates the booking', async ({ world, consolePage: page }) => {
  const { family } = await seedUnknownPayment(world.ctx, world.gateway);
  await openMenuItem(page, 'Payments');
  await clickButton(page, 'Record outcome');
  await page.getByRole('radio', { name: 'The card was charged' }).check();
  await submitDialog(page, 'Record outcome');
  const { items } = await world.call(family, bookingRoutes.listBookings, { query: {} });
  expect(items).toMatchObject([{ status: 'confirmed' }]);
});

test('a refund recorded as paid is no longer owed', async ({ world, consolePage: page }) => {
  const booking = await seedOwedRefund(world.ctx, world.gateway);
  await openMenuItem(page, 'Refunds');
  await runAction(page, 'Record as paid');
  expect(await readBooking(world, booking)).toMatchObject({ refundCents: 15_000, refundOwedCents: 0 });
});

test('a failed payout is sent again to the corrected account', async ({ world, consolePage: page }) => {
  const { captain } = await seedFailedPayout(world.ctx);
  await seedPayoutAccount(world.ctx, captain.id);
  await openMenuItem(page, 'Payouts');
  await runAction(page, 'Send again');
  await world.finishJobs();
  expect(world.gateway.ledger.listEntries('payout')).toMatchObject([
    { status: 'failed' },
    { status: 'success' },
  ]);
});
