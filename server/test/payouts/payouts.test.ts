import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { DAY_MS, HOUR_MS } from '@eight-bells/contract/core/time';
import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { givenBoat, givenCaptain } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { buildBankAccount, seedCompletedBooking, seedPayoutAccount } from '../../../dev/given/payouts';
import { buildErrorResponse } from '../../../dev/standIns/gateway/protocol';
import { TEST_BANK } from '../../../dev/standIns/gateway/testNumbers';
import { cancelBooking, refundBooking } from '../../src/bookings/cancelBooking';
import { reinstateCaptain, suspendCaptain } from '../../src/captains/suspension';
import { closeDispute } from '../../src/disputes/closeDispute';
import { openDispute } from '../../src/disputes/openDispute';
import { retryPayout } from '../../src/payouts/releasePayout';
import { dumpDatabase } from '../dumpDatabase';
import { createPaymentHelpers } from '../payments/support';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();
const { advanceAndSweep, listTransfers, seedOperatorInbox } = createPaymentHelpers(world);

const listPayouts = async (captain, period) =>
  (await world.call(captain, payoutRoutes.listPayouts, { query: { period } })).items;

async function seedPayout({ accountNumber = TEST_BANK.accountNumber, ...options } = {}) {
  const booking = await seedCompletedBooking(world.ctx, options);
  await seedPayoutAccount(world.ctx, booking.captain.id, { accountNumber });
  return booking;
}

// Sends the payouts that earlier tests left due, so that they cannot consume an injected fault.
beforeEach(() => world.runSweeps());

describe('release', () => {
  test('happens 3 days after completion and not before', async () => {
    const { captain } = await seedPayout({ daysAgo: 0 });
    await advanceAndSweep(3 * DAY_MS - HOUR_MS);
    expect(listTransfers(captain)).toEqual([]);
    await advanceAndSweep(HOUR_MS);
    expect(listTransfers(captain)).toMatchObject([{ amount: 81_000, status: 'success' }]);
  });

  test('pays once when the database is restored to before the release', async () => {
    const { id, captain } = await seedPayout();
    const { db } = world.ctx;
    const backup = await db.selectFrom('payouts').selectAll().where('bookingId', '=', id).executeTakeFirst();
    await world.runSweeps();
    await db.updateTable('payouts').set(backup).where('bookingId', '=', id).execute();
    await world.runSweeps();
    expect(listTransfers(captain)).toHaveLength(1);
  });

  test('pays once when two sweeps run at the same time', async () => {
    const { captain } = await seedPayout();
    await Promise.all([world.runSweeps(), world.runSweeps()]);
    expect(listTransfers(captain)).toHaveLength(1);
  });

  test.each([
    ['a lost response', { disconnect: 'after' }],
    ['a lost request', { disconnect: 'before' }],
    ['requires_fulfillment', { overrides: { status: 'requires_fulfillment' } }],
  ])('pays once after %s', async (_name, fault) => {
    const { captain } = await seedPayout();
    world.gateway.injectFault('createPayout', fault);
    await world.runSweeps();
    await world.runSweeps();
    expect(listTransfers(captain)).toMatchObject([{ status: 'success' }]);
  });

  test('waits for a payout account', async () => {
    const { captain } = await seedCompletedBooking(world.ctx);
    await world.runSweeps();
    expect(await listPayouts(captain, 'upcoming')).toMatchObject([{ status: 'pending', hold: 'noAccount' }]);
    await seedPayoutAccount(world.ctx, captain.id);
    await world.runSweeps();
    expect(listTransfers(captain)).toHaveLength(1);
  });

  test('waits until a suspension ends', async () => {
    const { captain } = await seedPayout();
    await suspendCaptain(world.ctx, { captainId: captain.id, reason: 'Under review' });
    await world.runSweeps();
    expect(await listPayouts(captain, 'upcoming')).toMatchObject([{ hold: 'suspended' }]);
    await reinstateCaptain(world.ctx, captain.id);
    await world.runSweeps();
    expect(listTransfers(captain)).toHaveLength(1);
  });

  test('waits until a dispute is closed', async () => {
    const { id, captain, family } = await seedPayout();
    const disputeId = await openDispute(world.ctx, family.id, {
      subject: 'booking',
      subjectId: id,
      description: 'Late',
    });
    await world.runSweeps();
    expect(await listPayouts(captain, 'upcoming')).toMatchObject([{ hold: 'disputed' }]);
    await closeDispute(world.ctx, disputeId, { resolution: 'noted', note: '' });
    await world.runSweeps();
    expect(listTransfers(captain)).toHaveLength(1);
  });
});

describe('the amount', () => {
  test('after a $300 refund of $900 is $540, with a $60 fee', async () => {
    const { id, captain } = await seedPayout();
    await refundBooking(world.ctx, id, { amountCents: 30_000, reason: 'Short trip' });
    await world.runSweeps();
    expect(await listPayouts(captain, 'past')).toMatchObject([
      {
        amountCents: 54_000,
        feeCents: 6000,
        bookingIds: [id],
        booking: { fareCents: 90_000, refundCents: 30_000 },
      },
    ]);
  });

  test('after a half refund of $900 is $405, due 3 days after the planned start', async () => {
    const { id, captain, startTime } = await seedBooking(world.ctx, { daysAhead: 4 });
    await cancelBooking(world.ctx, id, { actor: 'family' });
    const [payout] = await listPayouts(captain, 'upcoming');
    expect(payout).toMatchObject({ amountCents: 40_500, feeCents: 4500 });
    expect(Date.parse(payout.releaseAt) - Date.parse(startTime)).toBe(3 * DAY_MS);
  });

  test('is removed by a full refund', async () => {
    const { id, captain } = await seedBooking(world.ctx);
    await cancelBooking(world.ctx, id, { actor: 'captain' });
    expect(await listPayouts(captain, 'upcoming')).toEqual([]);
  });

  test('is unchanged by a refund after the payout', async () => {
    const { id, captain } = await seedPayout();
    await world.runSweeps();
    await refundBooking(world.ctx, id, { amountCents: 90_000, reason: 'Goodwill' });
    expect(await listPayouts(captain, 'past')).toMatchObject([{ amountCents: 81_000 }]);
  });
});

describe('a failed payout', () => {
  async function seedFailedPayout() {
    const { captain } = await seedPayout({ accountNumber: TEST_BANK.closedAccountNumber });
    await world.runSweeps();
    const [{ id }] = await listPayouts(captain, 'upcoming');
    return { id, captain };
  }

  test('is reported to the captain and the operator', async () => {
    const listOperatorMail = await seedOperatorInbox();
    const { captain } = await seedFailedPayout();
    expect(world.mailbox.sentTo(captain.email).map(({ subject }) => subject)).toContain(
      'A payout did not reach your bank',
    );
    expect(listOperatorMail()).toMatchObject([{ subject: 'A payout has not gone through' }]);
  });

  test('is not resent automatically, even after the bank details change', async () => {
    const { captain } = await seedFailedPayout();
    await seedPayoutAccount(world.ctx, captain.id);
    await advanceAndSweep(DAY_MS);
    expect(listTransfers(captain)).toMatchObject([{ status: 'failed' }]);
  });

  test('is resent once to the corrected account when the operator retries twice at the same time', async () => {
    const { id, captain } = await seedFailedPayout();
    await seedPayoutAccount(world.ctx, captain.id);
    await Promise.allSettled([retryPayout(world.ctx, id), retryPayout(world.ctx, id)]);
    await world.finishJobs();
    expect(listTransfers(captain)).toMatchObject([
      { status: 'failed' },
      { status: 'success', amount: 81_000 },
    ]);
  });

  test('is marked paid instead of resent if the gateway now reports success', async () => {
    const { id, captain } = await seedFailedPayout();
    world.gateway.setStatus(listTransfers(captain)[0].id, 'success');
    await expect(retryPayout(world.ctx, id)).rejects.toMatchObject({ code: 'payout_not_failed' });
    expect(await listPayouts(captain, 'past')).toMatchObject([{ id, status: 'paid' }]);
  });

  test('includes one that the bank reverses days after it was paid', async () => {
    const { captain } = await seedPayout();
    await world.runSweeps();
    world.gateway.setStatus(listTransfers(captain)[0].id, 'reversed');
    await advanceAndSweep(2 * DAY_MS);
    expect(await listPayouts(captain, 'upcoming')).toMatchObject([{ status: 'failed' }]);
  });
});

describe('reading payouts', () => {
  test('the summary separates the balance from upcoming trips and omits paid payouts', async () => {
    const { boat, captain } = await seedPayout();
    await world.runSweeps();
    await seedCompletedBooking(world.ctx, { boat, daysAgo: 1, amountCents: 50_000 });
    await seedBooking(world.ctx, { boat, amountCents: 20_000 });
    expect(await world.call(captain, payoutRoutes.readSummary)).toMatchObject({
      balanceCents: 45_000,
      expectedCents: 18_000,
    });
  });

  test('upcoming payouts are paged in trip order', async () => {
    const boat = await givenBoat(world.ctx);
    const laterBooking = await seedBooking(world.ctx, { boat, daysAhead: 30 });
    const earlierBooking = await seedBooking(world.ctx, { boat, daysAhead: 10 });
    const firstPage = await world.call(boat.captain, payoutRoutes.listPayouts, { query: { limit: 1 } });
    const secondPage = await world.call(boat.captain, payoutRoutes.listPayouts, {
      query: { cursor: firstPage.nextCursor },
    });
    expect([...firstPage.items, ...secondPage.items].map(({ booking }) => booking.id)).toEqual([
      earlierBooking.id,
      laterBooking.id,
    ]);
  });
});

describe('the payout account', () => {
  const countAccounts = async ({ id }) =>
    (await world.ctx.db.selectFrom('payoutAccounts').selectAll().where('captainId', '=', id).execute())
      .length;

  test('is stored without its account number', async () => {
    const captain = await givenCaptain(world.ctx);
    const body = buildBankAccount({ accountNumber: '8675 3090 0042' });
    expect(await world.call(captain, payoutRoutes.saveAccount, { body })).toMatchObject({ lastFour: '0042' });
    expect((await dumpDatabase(world.ctx)) + world.logLines.join('')).not.toMatch(/8675 ?3090/);
  });

  test('is unchanged when the gateway rejects new details', async () => {
    const captain = await givenCaptain(world.ctx);
    await seedPayoutAccount(world.ctx, captain.id);
    world.gateway.injectFault('createAccount', {
      rejectWith: buildErrorResponse(400, 'IR_06', 'Invalid value'),
    });
    const body = buildBankAccount({ accountNumber: '11112222' });
    await expect(world.call(captain, payoutRoutes.saveAccount, { body })).rejects.toMatchObject({
      code: 'bank_account_rejected',
    });
    expect((await world.call(captain, payoutRoutes.readSummary)).account.lastFour).toBe('6789');
  });

  test("is deleted with the captain's account", async () => {
    const captain = await givenCaptain(world.ctx);
    await seedPayoutAccount(world.ctx, captain.id);
    await world.call(captain, accountRoutes.deleteMe);
    expect(await countAccounts(captain)).toBe(0);
  });

  test('of a deleted captain is kept until the last payout is paid', async () => {
    const { captain } = await seedPayout();
    await world.call(captain, accountRoutes.deleteMe);
    await world.runSweeps();
    expect(listTransfers(captain)).toMatchObject([{ status: 'success' }]);
    expect(await countAccounts(captain)).toBe(0);
  });
});
