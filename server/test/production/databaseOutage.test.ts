import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { healthRoutes } from '@eight-bells/contract/health/routes';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { seedBooking } from '../../../dev/given/payments';
import { seedRequest } from '../../../dev/given/planning';
import { cancelBooking } from '../../src/bookings/cancelBooking';
import { unlockAbandonedJobs } from '../../src/core/upkeep';
import { connectSocket } from '../conversations/socketClient';
import { createPaymentHelpers } from '../payments/support';
import { worldForFile } from '../worldForFile';
import { seedOffers, startAppSocket, startCheckouts, startMessageStream } from './load';
import { listJobs, openSeedContext, OUTAGE_MODES, startServiceProxy, WAIT_OPTIONS } from './support';

const world = await worldForFile();
const ctx = await openSeedContext(world);
const { listCharges, listBookings } = createPaymentHelpers({ ...world, ctx });
const proxies = [await startServiceProxy(world.databaseUrl), await startServiceProxy(world.databaseUrl)];
const servers = await Promise.all(
  proxies.map(({ url }) => world.startProcess({ DATABASE_URL: url, DATABASE_TIMEOUT_MS: '2000' })),
);

const getHealthStatus = async (server) => (await server.send(null, healthRoutes.check)).status;

/** Cuts both servers off while checkouts and messages flow, with one charge and one refund job at the gateway. */
async function runOutage(mode) {
  const offers = await seedOffers(ctx);
  const cancelledBooking = await seedBooking(ctx);
  const streams = offers.slice(0, 6).map((offer, index) => startMessageStream(servers[index % 2], offer));
  const refundRequest = world.gateway.pauseRequest('createRefund', 'after');
  await cancelBooking(ctx, cancelledBooking.id, { actor: 'family' });
  await refundRequest.paused;
  const chargeRequest = world.gateway.pauseRequest('createCharge', 'after');
  const checkouts = startCheckouts(world, servers, offers);
  await chargeRequest.paused;
  await vi.waitUntil(async () => (await Promise.all(offers.map(listBookings))).flat().length, WAIT_OPTIONS);

  for (const proxy of proxies) proxy.startOutage(mode);
  chargeRequest.resume();
  refundRequest.resume();
  const healthStatuses = await Promise.all(servers.map(getHealthStatus));
  await vi.waitUntil(() => checkouts.errorCodes.length, WAIT_OPTIONS);
  for (const proxy of proxies) await proxy.endOutage();

  const bookings = await checkouts.bookings;
  const acknowledgedIds = await Promise.all(streams.map((stream) => stream.stop()));
  return {
    offers,
    cancelledBooking,
    healthStatuses,
    bookings,
    acknowledgedIds,
    errorCodes: checkouts.errorCodes,
  };
}

describe.each(OUTAGE_MODES)('with a %s database outage under load', (mode) => {
  let outage;
  beforeAll(async () => void (outage = await runOutage(mode)), 120_000);

  test('the health check responds 503 during the outage', () => {
    expect(outage.healthStatuses).toEqual([503, 503]);
  });

  test('checkouts fail only with retryable errors', () => {
    const retryableCodes = ['database_unavailable', 'payment_checking'];
    expect(outage.errorCodes.filter((code) => !retryableCodes.includes(code))).toEqual([]);
  });

  test('each offer is charged once', async () => {
    for (const offer of outage.offers) {
      expect(await listCharges(offer)).toMatchObject([{ amountCents: 90_000, refundedCents: 0 }]);
    }
  });

  test('each acknowledged booking is stored once', async () => {
    const storedBookings = await Promise.all(outage.offers.map(listBookings));
    expect(storedBookings.flat().map(({ id }) => id)).toEqual(outage.bookings.map(({ id }) => id));
  });

  test('each acknowledged message is stored once and in order', async () => {
    for (const [index, expectedIds] of outage.acknowledgedIds.entries()) {
      const { rows } = await ctx.pool.query(
        'select client_id from messages where conversation_id = $1 and client_id is not null order by seq',
        [outage.offers[index].conversationId],
      );
      expect(rows.map((row) => row.client_id)).toEqual(expectedIds);
    }
  });

  test('socket events cross between the servers again', async () => {
    const { family, captain, conversationId } = await seedRequest(ctx);
    const clients = [startAppSocket(servers[0], family), startAppSocket(servers[1], captain)];
    const receivers = new Set();
    for (const client of clients) {
      onTestFinished(client.stop);
      client.socket.on('typing', () => receivers.add(client));
    }
    await vi.waitFor(() => {
      for (const { socket } of clients) socket.volatile.emit('typing', conversationId);
      expect(receivers.size).toBe(2);
    }, WAIT_OPTIONS);
  });

  test('new jobs run', async () => {
    const { email } = await givenPerson(ctx);
    await vi.waitFor(
      () => servers[0].call(null, accountRoutes.requestResetCode, { body: { email } }),
      WAIT_OPTIONS,
    );
    await expect.poll(() => world.mailbox.sentTo(email), WAIT_OPTIONS).not.toEqual([]);
  });

  test('the interrupted refund job completes once its lock has expired', async () => {
    const { paymentId } = outage.cancelledBooking;
    await ctx.pool.query(
      `update graphile_worker._private_jobs set locked_at = locked_at - interval '3 minutes'`,
    );
    await unlockAbandonedJobs.run(ctx);
    await expect.poll(() => listJobs(ctx, 'sync-refund'), WAIT_OPTIONS).toEqual([]);
    expect(world.gateway.ledger.sumRefunds(paymentId, ['succeeded'])).toBe(90_000);
  });
});

test('a sign-out that a partitioned server missed still ends its socket there', async () => {
  const user = await givenPerson(ctx);
  const onSignedOut = vi.fn();
  const client = startAppSocket(servers[0], user, onSignedOut);
  onTestFinished(client.stop);
  await vi.waitUntil(() => client.socket.connected, WAIT_OPTIONS);

  proxies[0].startOutage('silent');
  await servers[1].call(user, accountRoutes.signOut);
  await proxies[0].endOutage();

  await vi.waitFor(() => expect(onSignedOut).toHaveBeenCalled(), WAIT_OPTIONS);
});

test('after one server loses the database, clients of the other reconnect to refetch', async () => {
  const { socket } = await connectSocket(servers[1].url, await givenPerson(ctx));
  const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));

  proxies[0].resetConnections();

  expect(await disconnectReason).toBe('transport close');
});
