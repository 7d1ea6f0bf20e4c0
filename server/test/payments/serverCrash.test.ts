import { describe, expect, test, vi } from 'vitest';
import { seedBooking } from '../../../dev/given/payments';
import { seedCompletedBooking, seedPayoutAccount } from '../../../dev/given/payouts';
import { seedOffer } from '../../../dev/given/planning';
import { cancelBooking } from '../../src/bookings/cancelBooking';
import { transact } from '../../src/core/context';
import { openPool, createQueryBuilder } from '../../src/core/database';
import { paymentsArea } from '../../src/payments/area';
import { openOfferPayment } from '../../src/payments/offerPurchase';
import { payoutsArea } from '../../src/payouts/area';
import { releaseDuePayouts } from '../../src/payouts/releasePayout';
import { worldForFile } from '../worldForFile';
import { createPaymentHelpers } from './support';

// One server process is stopped at every step of checkout, refund and payout at once, then killed with SIGKILL.
const STEPS = ['beforeRequest', 'requestInFlight', 'beforeResponse'];
const CHECKOUT_STEPS = [...STEPS, 'savingBooking'];

const world = await worldForFile();
const { acceptOffer, listCharges, listBookings, listTransfers } = createPaymentHelpers(world);
const pausedRequests = [];

/** Calls `start` twice. The gateway pauses one `operation` before it takes effect, and the other after. */
async function startAndPause(operation, start) {
  const records = {};
  for (const [step, phase] of [
    ['requestInFlight', 'before'],
    ['beforeResponse', 'after'],
  ]) {
    const request = world.gateway.pauseRequest(operation, phase);
    pausedRequests.push(request);
    records[step] = await start();
    await request.paused;
  }
  return records;
}

async function startCheckout(ctx, server) {
  const offer = await seedOffer(ctx);
  // The kill resets this connection.
  acceptOffer(offer, { server }).catch(() => undefined);
  return offer;
}

async function startRefund(ctx, booking) {
  await cancelBooking(ctx, booking.id, { actor: 'family' });
  return booking;
}

async function startPayout(ctx, booking) {
  await seedPayoutAccount(ctx, booking.captain.id);
  await releaseDuePayouts(ctx);
  return booking;
}

/** Blocks a checkout's last insert behind a table lock, so that the kill interrupts its transaction. */
async function killWhileSavingBooking(ctx, server) {
  const client = await ctx.pool.connect();
  await client.query('begin; lock table payouts in share mode');
  const offer = await startCheckout(ctx, server);
  const blockedLocks = `select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and relation = 'payouts'::regclass and not granted`;
  await vi.waitUntil(async () => (await ctx.pool.query(blockedLocks)).rowCount, { timeout: 30_000 });
  await server.kill();
  client.release(true);
  return offer;
}

async function crashServer() {
  const refundableBookings = await Promise.all(STEPS.map(() => seedBooking(world.ctx, { daysAhead: 4 })));
  const completedBookings = await Promise.all(STEPS.map(() => seedCompletedBooking(world.ctx)));
  await world.finishJobs();
  await world.stopServer();
  const server = await world.startProcess();
  // This context has no worker, so the jobs that it enqueues run in `server`.
  const pool = openPool(world.databaseUrl, world.ctx.log);
  const ctx = { ...world.ctx, pool, db: createQueryBuilder(pool), io: { to: () => ({ emit: () => true }) } };

  const offers = await startAndPause('createCharge', () => startCheckout(ctx, server));
  const refunds = await startAndPause('createRefund', () => startRefund(ctx, refundableBookings.pop()));
  const payouts = await startAndPause('createPayout', () => startPayout(ctx, completedBookings.pop()));
  // The four paused jobs occupy every worker, so these are committed but not sent.
  refunds.beforeRequest = await startRefund(ctx, refundableBookings.pop());
  payouts.beforeRequest = await startPayout(ctx, completedBookings.pop());
  offers.beforeRequest = await seedOffer(ctx);
  await transact(ctx, (tx) => openOfferPayment(tx, offers.beforeRequest.id, offers.beforeRequest.family.id));
  offers.savingBooking = await killWhileSavingBooking(ctx, server);

  await pool.end();
  for (const request of pausedRequests) request.resume();
  await world.startServer();
  return { offers, refunds, payouts };
}

/** Not `world.runSweeps`, which would wait for the jobs that the killed process left locked. */
async function runAreaSweeps({ sweeps }) {
  for (const sweep of sweeps) await sweep.run(world.ctx);
}

const { offers, refunds, payouts } = await crashServer();

describe('after the server is killed', () => {
  test.each(CHECKOUT_STEPS)(
    'at checkout step %s, paying again gives one charge and one booking',
    async (step) => {
      const offer = offers[step];
      expect(await listBookings(offer)).toEqual([]);
      await acceptOffer(offer);
      expect(await listCharges(offer)).toMatchObject([{ amountCents: 90_000, refundedCents: 0 }]);
      expect(await listBookings(offer)).toHaveLength(1);
    },
  );

  test.each(STEPS)('at refund step %s, the sweep completes the refund once', async (step) => {
    const { paymentId } = refunds[step];
    await runAreaSweeps(paymentsArea);
    const payment = await world.ctx.db
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', paymentId)
      .executeTakeFirst();
    expect(payment).toMatchObject({ refundCents: 45_000, refundOwedCents: 0 });
    expect(world.gateway.ledger.sumRefunds(paymentId, ['succeeded'])).toBe(45_000);
  });

  test.each(STEPS)('at payout step %s, the sweep completes the payout once', async (step) => {
    const { id, captain } = payouts[step];
    await runAreaSweeps(payoutsArea);
    const payout = await world.ctx.db
      .selectFrom('payouts')
      .selectAll()
      .where('bookingId', '=', id)
      .executeTakeFirst();
    expect(payout.status).toBe('paid');
    expect(listTransfers(captain)).toMatchObject([{ amount: 81_000, status: 'success' }]);
  });
});
