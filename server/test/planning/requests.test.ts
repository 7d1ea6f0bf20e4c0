import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { describe, expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenBoat, givenCaptain, HARBORS } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { deleteBoat } from '../../src/boats/deleteBoat';
import { blockDay } from '../../src/calendar/blockDay';
import { worldForFile } from '../worldForFile';
import { createPlanningClient } from './planningClient';

// 10 PM on October 5 in Honolulu, and already October 6 in San Diego and in UTC.
const world = await worldForFile({ now: '2027-10-06T08:00:00Z' });
const { ctx } = world;
const { readRequest, readOffer, changeRequest, sendOffer, listMessages } = createPlanningClient(world);
const family = await givenPerson(ctx);
const boat = await givenBoat(ctx, { ...HARBORS.honolulu, serviceTypes: ['scattering'] });
await blockDay(ctx, boat.captain.id, '2027-11-15');

function postRequest(overrides = {}, { caller = family, headers = {} } = {}) {
  const body = { boatId: boat.id, date: '2027-11-01', groupSize: 6, serviceType: 'scattering', ...overrides };
  return world.call(caller, planningRoutes.createRequest, { body, headers });
}

describe('creating a request', () => {
  test('stores every field', async () => {
    const details = {
      wishes: 'A reading',
      inMemoryOf: 'Lān Nguyễn',
      mobilityNeeds: 'A walker',
      flexibleDates: true,
    };
    expect(await postRequest(details)).toMatchObject({
      ...details,
      status: 'new',
      date: '2027-11-01',
      offers: [],
    });
  });

  test('opens a conversation with a requestSent event', async () => {
    const { conversationId } = await postRequest();
    expect(await listMessages({ family, conversationId })).toMatchObject([
      { event: { kind: 'requestSent', groupSize: 6 } },
    ]);
  });

  test.each([
    ['tomorrow at the departure point', { date: '2027-10-06' }],
    ['the date 365 days ahead', { date: '2028-10-04' }],
    ['the day before a blocked day', { date: '2027-11-14' }],
    ['the day after a blocked day', { date: '2027-11-16' }],
    ['a group equal to the capacity', { groupSize: 12 }],
    ['wishes of 1,000 emoji', { wishes: '🌊'.repeat(1000) }],
  ])('accepts %s', async (_, overrides) => {
    expect(await postRequest(overrides)).toMatchObject(overrides);
  });

  test.each([
    ['today at the departure point', { date: '2027-10-05' }, { date: 'date_not_future' }],
    ['the date 366 days ahead', { date: '2028-10-05' }, { date: 'date_too_far:365' }],
    ['a blocked day', { date: '2027-11-15' }, { date: 'day_taken' }],
    ['a nonexistent date', { date: '2027-11-31' }, { date: 'invalid' }],
    ['a group above the capacity', { groupSize: 13 }, { groupSize: 'group_too_large:12' }],
    ['a group of zero', { groupSize: 0 }, { groupSize: 'too_low:1' }],
    ['an unsupported service', { serviceType: 'burial' }, { serviceType: 'service_not_offered' }],
    ['wishes of 1,001 characters', { wishes: 'x'.repeat(1001) }, { wishes: 'too_long:1000' }],
  ])('rejects %s with a field error', async (_, overrides, fields) => {
    await expect(postRequest(overrides)).rejects.toMatchObject({ fields });
  });

  test("rejects the caller's own boat", async () => {
    await expect(postRequest({}, { caller: boat.captain })).rejects.toMatchObject({ code: 'own_boat' });
  });

  test("rejects a pending captain's boat", async () => {
    const unlisted = await givenBoat(ctx, { captain: await givenCaptain(ctx, { verification: 'pending' }) });
    await expect(postRequest({ boatId: unlisted.id })).rejects.toMatchObject({ code: 'boat_unavailable' });
  });

  test('rejects a day that the captain has booked on another boat', async () => {
    const booking = await seedBooking(ctx);
    const secondBoat = await givenBoat(ctx, { captain: booking.captain });
    await expect(postRequest({ boatId: secondBoat.id, date: booking.date })).rejects.toMatchObject({
      code: 'day_taken',
    });
  });

  test('creates one request for concurrent calls with the same idempotency key', async () => {
    const options = { headers: { 'idempotency-key': crypto.randomUUID() } };
    const [first, second] = await Promise.all([postRequest({}, options), postRequest({}, options)]);
    expect(second.id).toBe(first.id);
  });
});

test("a boat's days use the departure point's calendar", async () => {
  const days = await world.call(null, planningRoutes.boatDays, { params: { id: boat.id } });
  expect(days).toEqual({ from: '2027-10-06', to: '2028-10-04', taken: ['2027-11-15'] });
});

describe('changing a request', () => {
  test.each([{ date: '2027-12-01' }, { groupSize: 7 }, { serviceType: 'burial' }])(
    '%o withdraws the open offer',
    async (changes) => {
      const request = await changeRequest(await seedOffer(ctx), changes);
      expect(request).toMatchObject({
        ...changes,
        status: 'new',
        reason: 'requestChanged',
        offers: [{ status: 'withdrawn' }],
      });
    },
  );

  test('new wishes leave the offer open', async () => {
    const request = await changeRequest(await seedOffer(ctx, { boat }), { wishes: 'Music', groupSize: 6 });
    expect(request).toMatchObject({ wishes: 'Music', status: 'offered', offers: [{ status: 'open' }] });
  });

  test('the event lists only the changed fields', async () => {
    const request = await seedRequest(ctx, { boat });
    await changeRequest(request, { date: request.date, groupSize: 8 });
    expect((await listMessages(request)).at(-1).event).toEqual({ kind: 'requestChanged', groupSize: 8 });
  });

  test('unchanged values append no event', async () => {
    const request = await seedRequest(ctx, { boat });
    await changeRequest(request, { groupSize: 6 });
    expect(await listMessages(request)).toHaveLength(1);
  });

  test('an earlier offer keeps the trip that it was sent for', async () => {
    const offer = await seedOffer(ctx, { boat });
    await changeRequest(offer, { date: '2027-12-01', groupSize: 9 });
    expect(await readOffer(offer)).toMatchObject({
      date: offer.date,
      requestedDate: offer.date,
      groupSize: 6,
    });
  });

  test.each([
    [{ groupSize: 13 }, 'group_too_large'],
    [{ date: '2027-11-15' }, 'day_taken'],
    [{ date: '2027-10-05' }, 'date_not_future'],
  ])('%o is rejected with %s', async (changes, code) => {
    await expect(changeRequest(await seedRequest(ctx, { boat }), changes)).rejects.toMatchObject({ code });
  });
});

describe.each([
  { routeName: 'withdrawRequest', role: 'family', otherRole: 'captain', expectedStatus: 'closed' },
  { routeName: 'declineRequest', role: 'captain', otherRole: 'family', expectedStatus: 'declined' },
])('$routeName', ({ routeName, role, otherRole, expectedStatus }) => {
  const endRequest = (offer, caller = offer[role]) =>
    world.call(caller, planningRoutes[routeName], {
      params: { id: offer.requestId },
      body: { note: 'Sorry.' },
    });

  test('ends the request and its open offer', async () => {
    const request = await endRequest(await seedOffer(ctx, { boat }));
    expect(request).toMatchObject({ status: expectedStatus, offers: [{ status: 'withdrawn' }] });
  });

  test('appends one event and one note, even if retried', async () => {
    const offer = await seedOffer(ctx, { boat });
    await endRequest(offer);
    await endRequest(offer);
    expect((await listMessages(offer)).slice(2)).toMatchObject([
      { event: { kind: 'requestEnded' } },
      { text: 'Sorry.' },
    ]);
  });

  test('prevents further offers', async () => {
    const offer = await seedOffer(ctx, { boat });
    await endRequest(offer);
    await expect(sendOffer(offer)).rejects.toMatchObject({ code: 'request_not_open' });
  });

  test(`returns 404 to the ${otherRole}`, async () => {
    const offer = await seedOffer(ctx, { boat });
    await expect(endRequest(offer, offer[otherRole])).rejects.toMatchObject({ status: 404 });
  });
});

test('reading a request returns 404 to a non-participant', async () => {
  const request = await seedRequest(ctx, { boat });
  await expect(readRequest({ ...request, family })).rejects.toMatchObject({ status: 404 });
});

describe('closing the other requests', () => {
  const closeOthers = ({ family, requestId }) =>
    world.call(family, planningRoutes.closeOtherRequests, { params: { id: requestId } });

  test("closes only the family's own open requests", async () => {
    const booking = await seedBooking(ctx);
    const ownOffer = await seedOffer(ctx, { family: booking.family, boat });
    const unrelatedRequest = await seedRequest(ctx, { boat });

    expect(await closeOthers(booking)).toEqual({ closedCount: 1 });
    expect(await readRequest(ownOffer)).toMatchObject({ status: 'closed', reason: 'bookedElsewhere' });
    expect(await readRequest(booking)).toMatchObject({ status: 'booked', bookingId: booking.id });
    expect(await readRequest(unrelatedRequest)).toMatchObject({ status: 'new' });
  });

  test('requires a booked request', async () => {
    await expect(closeOthers(await seedOffer(ctx, { boat }))).rejects.toMatchObject({
      code: 'request_not_booked',
    });
  });
});

test('deleting a boat closes its open requests', async () => {
  const offer = await seedOffer(ctx);
  await deleteBoat(ctx, offer.captain.id, offer.boat.id);
  expect(await readRequest(offer)).toMatchObject({ status: 'closed', reason: 'boatRemoved' });
});

describe('account deletion', () => {
  test.each(['family', 'captain'])('by the %s closes the request and its offer', async (role) => {
    const offer = await seedOffer(ctx);
    await world.call(offer[role], accountRoutes.deleteMe, {});
    const remainingUser = role === 'family' ? offer.captain : offer.family;
    const request = await world.call(remainingUser, planningRoutes.readRequest, {
      params: { id: offer.requestId },
    });
    expect(request).toMatchObject({
      status: 'closed',
      reason: 'accountDeleted',
      offers: [{ status: 'withdrawn' }],
    });
  });

  test("erases the family's request text", async () => {
    const { id, family, captain } = await seedRequest(ctx, {
      boat,
      inMemoryOf: 'Sam',
      mobilityNeeds: 'A cane',
    });
    await world.call(family, accountRoutes.deleteMe, {});
    const request = await world.call(captain, planningRoutes.readRequest, { params: { id } });
    expect(request).toMatchObject({ wishes: '', inMemoryOf: '', mobilityNeeds: '' });
  });
});
