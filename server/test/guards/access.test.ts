import { EVENT_TABLE } from '@eight-bells/contract/core/live';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { ROUTE_TABLE } from '@eight-bells/contract/routes';
import { describe, expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenCaptain } from '../../../dev/given/captains';
import { seedMessage } from '../../../dev/given/conversations';
import { givenPhoto } from '../../../dev/given/photos';
import { seedOffer } from '../../../dev/given/planning';
import { AREAS } from '../../src/areas';
import { updateDetails } from '../../src/bookings/updateDetails';
import { getPhotoId } from '../../src/photos/photos';
import { connectSocket } from '../conversations/socketClient';
import { worldForFile } from '../worldForFile';
import { ROUTE_ROWS, seedCase } from './cases';
import { EVENT_PAYLOAD_BUILDERS } from './cases/planning';
import { createFixtures } from './fixtures';

/** The status of each refused caller, by access rule. Callers that are not listed are admitted. */
const EXPECTED_REFUSALS = {
  public: { operator: 401 },
  user: { visitor: 401, operator: 401 },
  captain: { visitor: 401, operator: 401, family: 403 },
  party: { visitor: 401, operator: 401, family: 404, captain: 404 },
  operator: { visitor: 401, family: 401, captain: 401 },
};

const world = await worldForFile();
const fixtures = await createFixtures(world);
const outsiders = {
  visitor: null,
  operator: fixtures.operator,
  family: await givenPerson(world.ctx),
  captain: await givenCaptain(world.ctx),
};

const readBody = async (caller, route, input) => (await world.send(caller, route, input)).text();

test('the server mounts exactly the routes of ROUTE_TABLE', () => {
  const mountedRoutes = AREAS.flatMap((area) => area.routes.map(({ route }) => route));
  expect(mountedRoutes.filter((route) => !ROUTE_TABLE.includes(route))).toEqual([]);
  expect(mountedRoutes).toHaveLength(ROUTE_TABLE.length);
});

test.each(ROUTE_ROWS)('%s refuses outsiders and then succeeds for its owner', async (_title, route) => {
  const { owner, counterpart, ...input } = await seedCase(fixtures, route);

  for (const [callerName, expectedStatus] of Object.entries(EXPECTED_REFUSALS[route.access])) {
    const response = await world.send(outsiders[callerName], route, input);
    expect(response.status, callerName).toBe(expectedStatus);
  }
  if (counterpart) expect((await world.send(counterpart, route, input)).status).toBeOneOf([403, 404]);

  const ownerResponse = await world.send(owner, route, input);
  expect(ownerResponse.status, await ownerResponse.text()).toBeOneOf([200, 204, 302]);
});

describe("a route on the caller's own account", () => {
  const accountRouteRows = ROUTE_ROWS.filter(([, { access }]) => access === 'user' || access === 'captain');

  test.each(accountRouteRows)(
    "%s neither returns nor consumes the owner's data for another user",
    async (_title, route) => {
      const { owner, privateValue, ...input } = await seedCase(fixtures, route);

      // These calls can sign out or delete the caller, so each test has its own.
      for (const caller of [await givenPerson(world.ctx), await givenCaptain(world.ctx)]) {
        expect(await readBody(caller, route, input)).not.toContain(privateValue ?? owner.id);
      }

      const ownerResponse = await world.send(owner, route, input);
      expect(ownerResponse.status).toBeOneOf([200, 204]);
      if (privateValue) expect(await ownerResponse.text()).toContain(privateValue);
    },
  );
});

describe('a public read', () => {
  // A guest link's token is its credential.
  const publicReadRows = ROUTE_ROWS.filter(
    ([, { access, method, path }]) => access === 'public' && method === 'GET' && !path.includes(':token'),
  );

  test.each(publicReadRows)(
    "%s omits the captain's contact details and meeting point",
    async (_title, route) => {
      const input = await seedCase(fixtures, route);
      const { captain, meeting } = fixtures.boat;
      for (const caller of [outsiders.visitor, outsiders.family, outsiders.captain]) {
        const body = await readBody(caller, route, input);
        for (const value of [captain.phone, captain.email, meeting.address])
          expect(body).not.toContain(value);
      }
    },
  );
});

test.each([
  ['message', 200],
  ['dock', 200],
  ['document', 404],
])(
  "a captain's %s photo refuses outsiders and responds %i to the booked family",
  async (purpose, familyStatus) => {
    const { id, conversationId, family, captain, boat } = await fixtures.seedBooking();
    const photoUrl = await givenPhoto(world.ctx, { ownerId: captain.id, purpose });
    if (purpose === 'message') await seedMessage(world.ctx, { conversationId, sender: captain, photoUrl });
    if (purpose === 'dock') await updateDetails(world.ctx, id, { meeting: { ...boat.meeting, photoUrl } });

    const statuses = {};
    for (const [callerName, caller] of Object.entries({
      ...outsiders,
      owner: captain,
      bookedFamily: family,
    })) {
      const response = await world.send(caller, photoRoutes.read, { params: { id: getPhotoId(photoUrl) } });
      statuses[callerName] = response.status;
    }
    expect(statuses).toEqual({ ...EXPECTED_REFUSALS.party, owner: 200, bookedFamily: familyStatus });
  },
);

describe('a socket', () => {
  test.each([
    ['no token', undefined],
    ['an unknown token', 'unknown'],
    ['a non-string token', { token: true }],
    ["an operator's token", fixtures.operator.token],
  ])('cannot connect with %s', async (_description, token) => {
    await expect(connectSocket(world.url, { token })).rejects.toThrow('signed_out');
  });

  test.each(Object.keys(EVENT_TABLE))(
    'event %s refuses outsiders and succeeds for participants',
    async (name) => {
      const { conversationId, family, captain } = await fixtures.seedRequest();
      const emitAs = async (caller) =>
        (await connectSocket(world.url, caller)).emitEvent(
          name,
          EVENT_PAYLOAD_BUILDERS[name](conversationId),
        );

      expect(EVENT_TABLE[name].access).toBe('party');
      expect(await emitAs(outsiders.family)).toMatchObject({ error: { code: 'not_found' } });
      expect(await emitAs(outsiders.captain)).toMatchObject({ error: { code: 'not_found' } });
      expect(await emitAs(family)).not.toHaveProperty('error');
      expect(await emitAs(captain)).not.toHaveProperty('error');
    },
  );

  test("receives no broadcast from another user's conversation after trying to join it", async () => {
    const request = await fixtures.seedRequest();
    const participant = await connectSocket(world.url, request.family);
    const outsider = await connectSocket(world.url, outsiders.family);
    const outsiderEvents = [];
    outsider.socket.onAny((name) => outsiderEvents.push(name));
    await outsider.emitEvent('join', request.conversationId);

    await seedOffer(world.ctx, { request });
    await expect.poll(() => participant.getBroadcasts('offer:new')).toHaveLength(1);
    // The acknowledgement arrives after any broadcast that was sent to this socket.
    await outsider.emitEvent('join', request.conversationId);
    expect(outsiderEvents).toEqual([]);
  });
});
