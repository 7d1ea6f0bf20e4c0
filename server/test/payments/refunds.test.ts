import { DAY_MS, MINUTE_MS } from '@eight-bells/contract/core/time';
import { expect, test } from 'vitest';
import { seedBooking } from '../../../dev/given/payments';
import { createRefund } from '../../src/payments/createRefund';
import { confirmManualRefund, syncRefund } from '../../src/payments/syncRefund';
import { worldForFile } from '../worldForFile';
import { createPaymentHelpers } from './support';

const world = await worldForFile();
const { advanceAndSweep, seedOperatorInbox } = createPaymentHelpers(world);

const refundPayment = ({ paymentId }, amountCents) =>
  createRefund(world.ctx, { paymentId, amountCents, reason: 'Test' });

const getRefund = ({ paymentId }) =>
  world.ctx.db.selectFrom('refunds').selectAll().where('paymentId', '=', paymentId).executeTakeFirstOrThrow();

async function getRefundTotals({ paymentId }) {
  const payment = await world.ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  return {
    owedCents: payment.refundOwedCents,
    sentCents: world.gateway.ledger.sumRefunds(paymentId, ['succeeded']),
  };
}

/** Creates a $450 refund whose first attempt ends in `status` at the gateway. */
async function seedRefund(status) {
  const booking = await seedBooking(world.ctx);
  world.gateway.injectFault('createRefund', { overrides: { status } });
  await refundPayment(booking, 45_000);
  await world.finishJobs();
  return getRefund(booking);
}

test('a refund is sent after the commit', async () => {
  expect(await getRefundTotals(await seedRefund('succeeded'))).toEqual({ owedCents: 0, sentCents: 45_000 });
});

test('refunds cannot total more than the charge, even when concurrent', async () => {
  const booking = await seedBooking(world.ctx);
  const results = await Promise.allSettled([refundPayment(booking, 60_000), refundPayment(booking, 60_000)]);
  await world.finishJobs();
  expect(results.map(({ reason }) => reason?.code)).toContain('refund_exceeds_charge');
  expect(await getRefundTotals(booking)).toEqual({ owedCents: 0, sentCents: 60_000 });
});

test('a pending refund stays owed until the gateway confirms it', async () => {
  const refund = await seedRefund('pending');
  await world.runSweeps();
  expect(await getRefundTotals(refund)).toEqual({ owedCents: 45_000, sentCents: 0 });
  world.gateway.setStatus(refund.gatewayId, 'succeeded');
  await world.runSweeps();
  expect(await getRefundTotals(refund)).toEqual({ owedCents: 0, sentCents: 45_000 });
});

test('a failed refund is retried under a new id', async () => {
  const refund = await seedRefund('failed');
  await advanceAndSweep(15 * MINUTE_MS);
  expect(await getRefundTotals(refund)).toEqual({ owedCents: 0, sentCents: 45_000 });
});

test('a refund that needs review is reported to the operator', async () => {
  const listOperatorMail = await seedOperatorInbox();
  await seedRefund('review');
  expect(listOperatorMail()).toMatchObject([{ subject: 'A refund has not gone through' }]);
});

test('a refund created during a gateway outage is sent when it ends', async () => {
  const booking = await seedBooking(world.ctx);
  await world.gateway.stop();
  await refundPayment(booking, 90_000);
  await world.finishJobs();
  await world.gateway.restart();
  await world.runSweeps();
  expect(await getRefundTotals(booking)).toEqual({ owedCents: 0, sentCents: 90_000 });
});

test.each([
  ['HE_01', 30_000],
  ['IR_13', 90_000],
])('a duplicate refund request that fails with %s is counted once', async (_code, amountCents) => {
  const booking = await seedBooking(world.ctx);
  const firstRequest = world.gateway.pauseRequest('createRefund', 'before');
  await refundPayment(booking, amountCents);
  await firstRequest.paused;
  const secondRequest = world.gateway.pauseRequest('createRefund', 'after');
  const secondSync = syncRefund(world.ctx, (await getRefund(booking)).id);
  await secondRequest.paused;

  firstRequest.resume();
  await world.finishJobs();
  expect(await getRefundTotals(booking)).toEqual({ owedCents: 0, sentCents: amountCents });
  secondRequest.resume();
  await secondSync;
});

test('the operator can confirm a failed refund as paid by other means', async () => {
  const refund = await seedRefund('failed');
  await confirmManualRefund(world.ctx, refund.id);
  await advanceAndSweep(DAY_MS);
  expect(await getRefundTotals(refund)).toEqual({ owedCents: 0, sentCents: 0 });
});

test('the operator cannot confirm a refund that is pending at the gateway', async () => {
  const refund = await seedRefund('pending');
  await expect(confirmManualRefund(world.ctx, refund.id)).rejects.toMatchObject({
    code: 'refund_in_progress',
  });
});
