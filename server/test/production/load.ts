import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { givenBoat } from '../../../dev/given/captains';
import { seedOffer } from '../../../dev/given/planning';
import { createLive } from '../../../src/services/live';
import { createPaymentHelpers } from '../payments/support';

const CHECKOUT_COUNT = 24;
const CHECKOUT_INTERVAL_MS = 25;
// Keeps each family under the limit on card attempts.
const CHECKOUT_RETRY_MS = 1000;
const MESSAGE_INTERVAL_MS = 150;
const ACK_TIMEOUT_MS = 10_000;

/** The offers share one captain, so their checkouts contend for one row lock. */
export async function seedOffers(ctx) {
  const boat = await givenBoat(ctx);
  const offers = [];
  for (let index = 0; index < CHECKOUT_COUNT; index++) {
    offers.push(await seedOffer(ctx, { boat, daysAhead: 20 + index }));
  }
  return offers;
}

/** Pays for each offer on one of `servers`, and retries until it is booked. `errorCodes` collects the failures. */
export function startCheckouts(world, servers, offers) {
  const { acceptOffer } = createPaymentHelpers(world);
  const errorCodes = [];

  async function payUntilBooked(offer, index) {
    await sleep(index * CHECKOUT_INTERVAL_MS);
    for (;;) {
      try {
        return await acceptOffer(offer, { server: servers[index % servers.length] });
      } catch (error) {
        // An error without a status means that the server process has exited.
        if (!error.status) throw error;
        errorCodes.push(error.code);
        await sleep(CHECKOUT_RETRY_MS);
      }
    }
  }

  return { errorCodes, bookings: Promise.all(offers.map(payUntilBooked)) };
}

/** The app's own socket client, which reconnects by itself. */
export function startAppSocket(server, user, onSignedOut = () => {}) {
  const live = createLive({ baseUrl: server.url, onSignedOut });
  live.setToken(user.token);
  return { socket: live.socket, stop: () => live.setToken(null) };
}

/** Sends messages until `stop`, which resolves with their client ids. Each is retried until acknowledged. */
export function startMessageStream(server, { family, conversationId }) {
  const client = startAppSocket(server, family);
  let isRunning = true;

  async function sendMessage(clientId) {
    if (!client.socket.connected) return false;
    const message = { conversationId, clientId, text: 'Are we still on?' };
    const acknowledgement = client.socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', message);
    return acknowledgement.then(
      ({ error }) => !error,
      () => false,
    );
  }

  async function sendMessages() {
    const clientIds = [];
    while (isRunning) {
      const clientId = randomUUID();
      do await sleep(MESSAGE_INTERVAL_MS);
      while (!(await sendMessage(clientId)));
      clientIds.push(clientId);
    }
    client.stop();
    return clientIds;
  }

  const acknowledgedIds = sendMessages();
  return {
    stop: () => {
      isRunning = false;
      return acknowledgedIds;
    },
  };
}
