import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { expect, test, vi } from 'vitest';
import { givenPerson, unusedEmail } from '../../../dev/given/accounts';
import { givenBoat, HARBORS } from '../../../dev/given/captains';
import { plainJpeg } from '../../../dev/given/photos';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { CODES_PER_HOUR } from '../../src/accounts/rateLimits';
import { alertUser } from '../../src/alerts/alertUser';
import { getPhotoId } from '../../src/photos/photos';
import { connectSocket } from '../conversations/socketClient';
import { createPaymentHelpers } from '../payments/support';
import { worldForFile } from '../worldForFile';
import { listJobs, openSeedContext, WAIT_OPTIONS } from './support';

const world = await worldForFile();
const ctx = await openSeedContext(world);
const { acceptOffer, listCharges } = createPaymentHelpers({ ...world, ctx });
const servers = await Promise.all([world.startProcess(), world.startProcess()]);
const [firstServer, secondServer] = servers;

test.each([
  ['a short message', 'We are six.'],
  ['a message larger than a NOTIFY payload', '海'.repeat(4000)],
])('%s reaches a socket on the other server', async (_description, text) => {
  const { family, captain, conversationId } = await seedRequest(ctx);
  const sender = await connectSocket(firstServer.url, family);
  const receiver = await connectSocket(secondServer.url, captain);
  await sender.sendMessage({ conversationId, text });
  await expect.poll(() => receiver.getBroadcasts('message:new'), WAIT_OPTIONS).toMatchObject([{ text }]);
});

test('each job runs once', async () => {
  const { id, email } = await givenPerson(ctx);
  const subjects = Array.from({ length: 10 }, (_, index) => `Alert ${index}`);
  await Promise.all(subjects.map((subject) => alertUser(ctx, id, { subject, paragraphs: [], path: '/' })));
  await vi.waitUntil(async () => (await listJobs(ctx, 'mail-alert')).length === 0, WAIT_OPTIONS);
  expect(
    world.mailbox
      .sentTo(email)
      .map(({ subject }) => subject)
      .sort(),
  ).toEqual(subjects);
});

test('a rate limit counts requests to both servers', async () => {
  const body = { email: unusedEmail() };
  const requestCode = (server) => server.call(null, accountRoutes.requestResetCode, { body });
  for (let index = 0; index < CODES_PER_HOUR.tries; index++) await requestCode(servers[index % 2]);
  await expect(requestCode(firstServer)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('sign-out revokes the token on the other server', async () => {
  const user = await givenPerson(ctx);
  await secondServer.call(user, accountRoutes.me);
  await firstServer.call(user, accountRoutes.signOut);
  await expect(secondServer.call(user, accountRoutes.me)).rejects.toMatchObject({ status: 401 });
});

test('sign-out disconnects the socket on the other server', async () => {
  const user = await givenPerson(ctx);
  const { socket } = await connectSocket(secondServer.url, user);
  await firstServer.call(user, accountRoutes.signOut);
  await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(false);
});

test('an uploaded photo is served by the other server', async () => {
  const user = await givenPerson(ctx);
  const upload = { query: { purpose: 'message' }, photo: await plainJpeg() };
  const { url } = await firstServer.call(user, photoRoutes.upload, upload);
  const response = await secondServer.send(user, photoRoutes.read, { params: { id: getPhotoId(url) } });
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});

test('a new boat invalidates the cached boat counts on both servers', async () => {
  async function getBoatCount(server) {
    const { items } = await server.call(null, searchRoutes.cities, { query: { q: 'Miami, FL' } });
    return items[0].boatCount;
  }
  expect(await Promise.all(servers.map(getBoatCount))).toEqual([0, 0]);
  await givenBoat(ctx, HARBORS.miami);
  expect(await Promise.all(servers.map(getBoatCount))).toEqual([1, 1]);
});

test('an offer paid on both servers at once is charged once', async () => {
  const offer = await seedOffer(ctx);
  await Promise.all(servers.map((server) => acceptOffer(offer, { server })));
  expect(await listCharges(offer)).toMatchObject([{ amountCents: 90_000, refundedCents: 0 }]);
});
