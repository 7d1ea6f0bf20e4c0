import { expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { seedFailedPayout, seedOwedRefund, seedUnknownPayment } from '../../../dev/given/console';
import { seedPayoutAccount } from '../../../dev/given/payouts';
import { worldForFile } from '../worldForFile';
import { createOperatorClient, withFailingAuditLog } from './support';

const world = await worldForFile();
const { callRoute, callById, listItems, listActions } = await createOperatorClient(world);
const listForUser = (routeName, { email }) => listItems(routeName, { q: email });

test('checking a payment that the gateway has since confirmed creates the booking', async () => {
  const { paymentId, family } = await seedUnknownPayment(world.ctx, world.gateway);
  world.gateway.setStatus(paymentId, 'succeeded');
  await callById('checkPayment', paymentId);
  expect(await listForUser('listBookings', family)).toMatchObject([{ status: 'confirmed' }]);
  expect(await listActions(family)).toEqual(['checkPayment']);
});

test('a payment recorded as not charged leaves the queue', async () => {
  const { family } = await seedUnknownPayment(world.ctx, world.gateway);
  const [payment] = await listForUser('listPayments', family);
  await callById('resolvePayment', payment.id, { outcome: 'notCharged' });
  expect(await listForUser('listPayments', family)).toEqual([]);
  expect(await listActions(family)).toEqual(['resolvePayment']);
});

test("a payment's outcome rolls back if its audit entry cannot be written", async () => {
  const { paymentId, family } = await seedUnknownPayment(world.ctx, world.gateway);
  await withFailingAuditLog(world, () =>
    expect(callById('resolvePayment', paymentId, { outcome: 'charged' })).rejects.toMatchObject({
      status: 500,
    }),
  );
  expect(await listForUser('listPayments', family)).toMatchObject([{ id: paymentId, needsDecision: true }]);
});

test('payments are paged although their ids are not UUIDs', async () => {
  const family = await givenPerson(world.ctx);
  await seedUnknownPayment(world.ctx, world.gateway, { family });
  const { paymentId } = await seedUnknownPayment(world.ctx, world.gateway, { family });
  const { nextCursor } = await callRoute('listPayments', { query: { q: family.email, limit: 1 } });
  expect(await listItems('listPayments', { q: family.email, cursor: nextCursor })).toMatchObject([
    { id: paymentId },
  ]);
});

test('retrying a failed refund sends it', async () => {
  const { family, paymentId } = await seedOwedRefund(world.ctx, world.gateway);
  const [refund] = await listForUser('listRefunds', family);
  await callById('retryRefund', refund.id);
  expect(world.gateway.listCharges()).toContainEqual(
    expect.objectContaining({ id: paymentId, refundedCents: 15_000 }),
  );
});

test('a refund recorded as paid is no longer owed', async () => {
  const { id, family } = await seedOwedRefund(world.ctx, world.gateway);
  const [refund] = await listForUser('listRefunds', family);
  await callById('confirmRefund', refund.id);
  expect(await callById('readBooking', id)).toMatchObject({ refundCents: 15_000, refundOwedCents: 0 });
  expect(await listActions(family)).toEqual(['confirmRefund']);
});

test('a failed payout resent twice at once is paid once', async () => {
  const { id, captain } = await seedFailedPayout(world.ctx);
  await seedPayoutAccount(world.ctx, captain.id);
  const [payout] = await listForUser('listPayouts', captain);
  await Promise.allSettled([callById('resendPayout', payout.id), callById('resendPayout', payout.id)]);
  await world.finishJobs();
  expect(world.gateway.ledger.listEntries('payout').filter(({ status }) => status !== 'failed')).toHaveLength(
    1,
  );
  expect(await callById('readBooking', id)).toMatchObject({ payout: { status: 'paid' } });
  expect(await listActions(captain)).toEqual(['resendPayout']);
});
