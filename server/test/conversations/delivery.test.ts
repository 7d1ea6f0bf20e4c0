import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seedRequest } from '../../../dev/given/planning';
import { startFaultProxy } from '../../../dev/world/faultProxy';
import { worldForFile } from '../worldForFile';
import { startHeadlessClient } from './headlessClient';

const SEED = 8;
const CONVERSATION_COUNT = 10;
const BATCH_COUNT = 10;
const BATCH_SIZE = 10;
const WAIT_OPTIONS = { timeout: 60_000, interval: 5 };

const world = await worldForFile();

const listStoredMessages = (conversationId) =>
  world.ctx.db
    .selectFrom('messages')
    .select(['seq', 'senderId', 'text'])
    .where('conversationId', '=', conversationId)
    .orderBy('seq')
    .execute();

/** Each fault is injected directly after a batch is queued, while its first message is in flight. */
const FAULTS = {
  resetConnection: (device) => device.proxy.resetConnections(),
  restartApp: (device) => device.restartClient(),
  async loseAcknowledgement({ proxy, conversationId, userId, getClient }) {
    proxy.discardTraffic('responses');
    const [{ text }] = getClient().getEntries();
    await sleep(100);
    const stored = await listStoredMessages(conversationId);
    proxy.restoreTraffic();
    return (
      stored.some((message) => message.senderId === userId && message.text === text) && 'acknowledgementLost'
    );
  },
  async discardAllTraffic({ proxy }) {
    proxy.discardTraffic('requests', 'responses');
    await sleep(50);
    proxy.restoreTraffic();
  },
};

async function startDevice(user, conversationId, serverUrl) {
  const proxy = await startFaultProxy(serverUrl);
  const options = { baseUrl: proxy.url, token: user.token, conversationId };
  let client = startHeadlessClient(options);
  onTestFinished(() => {
    client.stop();
    proxy.stop();
  });
  await vi.waitUntil(() => client.getThread().length > 0, WAIT_OPTIONS);
  return {
    proxy,
    conversationId,
    userId: user.id,
    getClient: () => client,
    restartClient: () => void (client = startHeadlessClient(options, client.stop())),
  };
}

async function sendBatch(device, texts, faultName) {
  for (const text of texts) device.getClient().enqueueText(text);
  const outcome = await FAULTS[faultName](device);
  await vi.waitUntil(() => device.getClient().getEntries().length === 0, WAIT_OPTIONS);
  return outcome;
}

/** Sends SIGKILL mid-batch, then restarts the server on the same port. */
async function restartServer(server) {
  await sleep(30);
  await server.kill();
  await world.startProcess({ PORT: server.port });
}

test('2,000 messages through two servers with injected faults arrive once and in order', async () => {
  const servers = await Promise.all([world.startProcess(), world.startProcess()]);
  const devices = [];
  for (let index = 0; index < CONVERSATION_COUNT; index++) {
    const { conversationId, family, captain } = await seedRequest(world.ctx);
    devices.push(
      await startDevice(family, conversationId, servers[0].url),
      await startDevice(captain, conversationId, servers[1].url),
    );
  }
  const expectedTexts = Array.from({ length: BATCH_COUNT * BATCH_SIZE }, (_, index) => `Message ${index}`);
  const faultNames = fc.sample(fc.constantFrom(...Object.keys(FAULTS)), {
    seed: SEED,
    numRuns: BATCH_COUNT * devices.length,
  });
  const serverToRestartByBatch = { 3: servers[0], 7: servers[1] };

  const outcomes = [];
  for (let batch = 0; batch < BATCH_COUNT; batch++) {
    const texts = expectedTexts.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE);
    const server = serverToRestartByBatch[batch];
    const sends = devices.map((device) => sendBatch(device, texts, faultNames.pop()));
    outcomes.push(...(await Promise.all([...sends, server && restartServer(server)])));
  }

  expect(devices.length * expectedTexts.length).toBe(2000);
  expect(outcomes).toContain('acknowledgementLost');
  for (const { conversationId, userId, getClient } of devices) {
    const stored = await listStoredMessages(conversationId);
    expect(
      stored.filter(({ senderId, text }) => senderId === userId && text !== '').map(({ text }) => text),
    ).toEqual(expectedTexts);
    await expect.poll(() => getClient().getThread().toReversed(), { timeout: 10_000 }).toMatchObject(stored);
  }
}, 180_000);
