import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { conversationRoutes as routes } from '@eight-bells/contract/conversations/routes';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { HIDDEN_CONTACT } from '@eight-bells/contract/planning/hideContactDetails';
import { describe, expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenBoat, HARBORS } from '../../../dev/given/captains';
import { seedMessage, seedMessages } from '../../../dev/given/conversations';
import { seedBooking } from '../../../dev/given/payments';
import { givenPhoto } from '../../../dev/given/photos';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { hoursEarlier } from '../../../dev/sample/earlier';
import { MAX_MESSAGES_PER_MINUTE } from '../../src/conversations/sendMessage';
import { worldForFile } from '../worldForFile';
import { connectSocket } from './socketClient';

const world = await worldForFile();
const { ctx } = world;

const connectAs = (user) => connectSocket(world.url, user);
const fetchMessages = (user, id, query = {}) =>
  world.call(user, routes.listMessages, { params: { id }, query });
const fetchPhoto = (user, photoUrl) =>
  world.send(user, photoRoutes.read, { params: { id: photoUrl.split('/').at(-1) } });
const seedPhoto = (user) => givenPhoto(ctx, { ownerId: user.id, purpose: 'message' });

describe('message:send', () => {
  test('broadcasts the acknowledged message to every device of both participants', async () => {
    const { conversationId, family, captain } = await seedRequest(ctx);
    const clients = await Promise.all([family, family, captain, captain].map(connectAs));
    const message = await clients[0].sendMessage({
      conversationId,
      text: '  Hello\r\nthere ',
      photoUrl: null,
    });

    expect(message).toMatchObject({ seq: 2, senderId: family.id, text: 'Hello\nthere', status: 'sent' });
    for (const client of clients)
      await expect.poll(() => client.getBroadcasts('message:new')).toEqual([message]);
  });

  test('stores one message for concurrent sends with the same clientId', async () => {
    const { conversationId, family } = await seedRequest(ctx);
    const clients = await Promise.all(Array.from({ length: 8 }, () => connectAs(family)));
    const responses = await Promise.all(
      clients.map((client) => client.sendMessage({ conversationId, clientId: 'same', text: 'Once' })),
    );

    const { items } = await fetchMessages(family, conversationId);
    expect(items.map(({ seq }) => seq)).toEqual([2, 1]);
    expect(responses).toEqual(clients.map(() => items[0]));
  });

  test('scopes a clientId to its sender', async () => {
    const { conversationId, family, captain } = await seedRequest(ctx);
    await (await connectAs(family)).sendMessage({ conversationId, clientId: '1', text: 'Question' });
    const response = await (
      await connectAs(captain)
    ).sendMessage({ conversationId, clientId: '1', text: 'Answer' });
    expect(response).toMatchObject({ seq: 3, text: 'Answer' });
  });

  test("keeps sentAt monotonic when one server's clock is behind", async () => {
    const { conversationId, family } = await seedRequest(ctx);
    const first = await seedMessage(ctx, { conversationId, sender: family, text: 'First' });
    const second = await seedMessage(hoursEarlier(ctx, 1), {
      conversationId,
      sender: family,
      text: 'Second',
    });
    expect(second.sentAt).toBe(first.sentAt);
  });

  test("formats sentAt in the departure point's zone", async () => {
    const { conversationId, family } = await seedRequest(ctx, {
      boat: await givenBoat(ctx, HARBORS.honolulu),
    });
    const message = await seedMessage(ctx, { conversationId, sender: family, text: 'Aloha' });
    expect(message).toMatchObject({ sentAt: expect.stringMatching(/-10:00$/), sentAtZone: 'HST' });
  });

  test.each([
    ['blank text', '  \n', 'required'],
    ['4,001 characters', 'a'.repeat(4001), 'too_long:4000'],
    ['a NUL character', 'a\0b', 'control_characters'],
  ])('rejects %s', async (_description, text, expectedProblem) => {
    const { conversationId, family } = await seedRequest(ctx);
    const response = await (await connectAs(family)).sendMessage({ conversationId, text });
    expect(response.error.fields).toEqual({ text: expectedProblem });
  });

  test('rate-limits a sender for one minute', async () => {
    const { conversationId, family } = await seedRequest(ctx);
    // The request's own event is the first message in the window.
    await seedMessages(ctx, { conversationId, sender: family, count: MAX_MESSAGES_PER_MINUTE - 1 });
    const client = await connectAs(family);
    expect(await client.sendMessage({ conversationId, text: 'Over' })).toMatchObject({
      error: { code: 'rate_limited' },
    });

    world.clock.advance(MINUTE_MS);
    expect(await client.sendMessage({ conversationId, text: 'Later' })).toMatchObject({ text: 'Later' });
  });
});

test('sending an offer broadcasts offer:new and its message', async () => {
  const request = await seedRequest(ctx);
  const client = await connectAs(request.family);
  const { id } = await seedOffer(ctx, { request });
  await expect.poll(() => client.getBroadcasts('offer:new')).toMatchObject([{ id }]);
  await expect.poll(() => client.getBroadcasts('message:new')).toMatchObject([{ offerId: id }]);
});

describe("the captain's contact details", () => {
  test('are replaced before booking, while other numbers pass', async () => {
    const { conversationId, captain } = await seedRequest(ctx);
    const text = `Call ${captain.phone} or ${captain.email}. The registrar is (858) 555-0199.`;
    expect(await seedMessage(ctx, { conversationId, sender: captain, text })).toMatchObject({
      text: `Call ${HIDDEN_CONTACT} or ${HIDDEN_CONTACT}. The registrar is (858) 555-0199.`,
      contactHidden: true,
    });
  });

  test('pass after booking', async () => {
    const { conversationId, captain } = await seedBooking(ctx);
    const message = await seedMessage(ctx, { conversationId, sender: captain, text: captain.phone });
    expect(message).toMatchObject({ text: captain.phone, contactHidden: false });
  });
});

describe('GET /conversations/:id/messages', async () => {
  const { conversationId, family } = await seedRequest(ctx);
  await seedMessages(ctx, { conversationId, sender: family, count: 4 });

  test('pages newest first by cursor', async () => {
    const first = await fetchMessages(family, conversationId, { limit: 3 });
    const second = await fetchMessages(family, conversationId, { limit: 3, cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ seq }) => seq)).toEqual([5, 4, 3, 2, 1]);
    expect(second.nextCursor).toBeNull();
  });

  test('starts below beforeSeq', async () => {
    const { items } = await fetchMessages(family, conversationId, { beforeSeq: 4, limit: 2 });
    expect(items.map(({ seq }) => seq)).toEqual([3, 2]);
  });
});

describe('a non-participant', async () => {
  const { conversationId, family, captain } = await seedRequest(ctx);
  const nonParticipant = await givenPerson(ctx);

  test.each([
    ['join', conversationId],
    ['typing', conversationId],
    ['message:send', { conversationId, text: 'Hello' }],
    ['message:read', { conversationId, seq: 1 }],
  ])('gets not_found for %s', async (name, payload) => {
    const response = await (await connectAs(nonParticipant)).emitEvent(name, payload);
    expect(response).toMatchObject({ error: { code: 'not_found' } });
  });

  test.each(['getConversation', 'listMessages', 'blockCounterpart', 'unblockCounterpart'])(
    'gets 404 from %s',
    async (name) => {
      const response = await world.send(nonParticipant, routes[name], { params: { id: conversationId } });
      expect(response.status).toBe(404);
    },
  );

  test('receives no broadcast after a rejected join', async () => {
    const [nonParticipantClient, captainClient] = await Promise.all([nonParticipant, captain].map(connectAs));
    await nonParticipantClient.emitEvent('join', conversationId);
    await seedMessage(ctx, { conversationId, sender: family, text: 'Private' });
    await expect.poll(() => captainClient.getBroadcasts('message:new')).toHaveLength(1);
    // A round trip flushes any broadcast already written to this socket.
    await nonParticipantClient.emitEvent('join', conversationId);
    expect(nonParticipantClient.getBroadcasts('message:new')).toEqual([]);
  });
});

test('signing out disconnects the socket', async () => {
  const user = await givenPerson(ctx);
  const { socket } = await connectAs(user);
  await world.call(user, accountRoutes.signOut, {});
  await expect.poll(() => socket.connected).toBe(false);
});

describe('photos', () => {
  test('are served only to the two participants', async () => {
    const { conversationId, family, captain } = await seedRequest(ctx);
    const photoUrl = await seedPhoto(family);
    await seedMessage(ctx, { conversationId, sender: family, photoUrl });

    const responses = await Promise.all(
      [family, captain, await givenPerson(ctx), null].map((user) => fetchPhoto(user, photoUrl)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
  });

  test('must have been uploaded by the sender', async () => {
    const { conversationId, family } = await seedRequest(ctx);
    const photoUrl = await seedPhoto(await givenPerson(ctx));
    await expect(seedMessage(ctx, { conversationId, sender: family, photoUrl })).rejects.toMatchObject({
      code: 'photo_unknown',
    });
  });

  test('with HEIC bytes named .jpg are refused as unreadable', async () => {
    const photo = Buffer.concat([
      Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
      Buffer.alloc(2048),
    ]);
    const upload = world.call(await givenPerson(ctx), photoRoutes.upload, {
      query: { purpose: 'message' },
      photo,
    });
    await expect(upload).rejects.toMatchObject({ status: 415, code: 'photo_unreadable' });
  });
});

describe('account deletion', async () => {
  const { conversationId, family, captain } = await seedRequest(ctx);
  await seedMessage(ctx, {
    conversationId,
    sender: family,
    text: 'Personal',
    photoUrl: await seedPhoto(family),
  });
  await seedMessage(ctx, { conversationId, sender: captain, text: 'Reply' });
  await world.call(family, accountRoutes.deleteMe, {});

  test("erases only the deleted user's text and photos", async () => {
    const { items } = await fetchMessages(captain, conversationId, { beforeSeq: 4, limit: 2 });
    expect(items).toMatchObject([{ text: 'Reply' }, { text: '', photoUrl: null }]);
  });

  test('rejects later messages to the deleted user', async () => {
    const response = await (await connectAs(captain)).sendMessage({ conversationId, text: 'Hello' });
    expect(response).toMatchObject({ error: { code: 'recipient_deleted' } });
  });
});
