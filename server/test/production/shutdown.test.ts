import { setTimeout as sleep } from 'node:timers/promises';
import { healthRoutes } from '@eight-bells/contract/health/routes';
import { describe, expect, test, vi } from 'vitest';
import { buildCard, seedBooking } from '../../../dev/given/payments';
import { seedOffer } from '../../../dev/given/planning';
import { cancelBooking } from '../../src/bookings/cancelBooking';
import { createPaymentHelpers } from '../payments/support';
import { worldForFile } from '../worldForFile';
import { startAppSocket } from './load';
import { listJobs, openSeedContext, WAIT_OPTIONS } from './support';

/** Long enough for a server with no remaining work to exit. */
const EXIT_DELAY_MS = 700;

const world = await worldForFile();
const ctx = await openSeedContext(world);
const { acceptOffer, listBookings } = createPaymentHelpers({ ...world, ctx });
const server = await world.startProcess();

/** Calls `start`, and returns once the gateway has applied `operation` and is withholding its response. */
async function startAndPause(operation, start) {
  const { paused, resume } = world.gateway.pauseRequest(operation, 'after');
  const result = start();
  await paused;
  return { result, resume };
}

async function startAbandonedCheckout({ id, family }) {
  const controller = new AbortController();
  const checkout = await startAndPause('createCharge', () =>
    fetch(`${server.url}/offers/${id}/accept`, {
      method: 'POST',
      headers: { authorization: `Bearer ${family.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ card: buildCard() }),
      signal: controller.signal,
    }).catch(() => undefined),
  );
  controller.abort();
  return checkout;
}

const isRefusingConnections = () =>
  server.send(null, healthRoutes.check).then(
    () => false,
    () => true,
  );

async function drainServer() {
  const [offer, abandonedOffer, booking] = await Promise.all([
    seedOffer(ctx),
    seedOffer(ctx),
    seedBooking(ctx),
  ]);
  const { socket, stop: stopSocket } = startAppSocket(server, offer.family);
  await vi.waitUntil(() => socket.connected, WAIT_OPTIONS);
  const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve)).finally(stopSocket);
  const checkout = await startAndPause('createCharge', () => acceptOffer(offer, { server }));
  const abandonedCheckout = await startAbandonedCheckout(abandonedOffer);
  const refund = await startAndPause('createRefund', () =>
    cancelBooking(ctx, booking.id, { actor: 'family' }),
  );

  const exited = server.stop();
  await vi.waitUntil(isRefusingConnections, WAIT_OPTIONS);
  // npm forwards a second SIGTERM when the whole process group is signaled.
  server.child.kill('SIGTERM');
  checkout.resume();
  refund.resume();
  await checkout.result;
  await sleep(EXIT_DELAY_MS);
  abandonedCheckout.resume();
  await exited;
  return {
    checkoutResponse: await checkout.result,
    abandonedOffer,
    disconnectReason: await disconnectReason,
  };
}

const { checkoutResponse, abandonedOffer, disconnectReason } = await drainServer();

describe('on SIGTERM', () => {
  test('an in-flight checkout receives its booking', () => {
    expect(checkoutResponse).toMatchObject({ status: 'confirmed' });
  });

  test('a charge whose client has disconnected is recorded', async () => {
    expect(await listBookings(abandonedOffer)).toHaveLength(1);
  });

  test('a running job completes', async () => {
    expect(await listJobs(ctx, 'sync-refund')).toEqual([]);
  });

  test('sockets lose their transport, so that clients reconnect', () => {
    expect(disconnectReason).toBe('transport close');
  });

  test('the process exits with code 0', () => {
    expect(server.child.exitCode).toBe(0);
  });
});
