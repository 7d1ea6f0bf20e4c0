import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { givenBoat, givenCaptain, HARBORS } from '../../../dev/given/captains';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { blockDay } from '../../src/calendar/blockDay';
import { suspendCaptain } from '../../src/captains/suspension';
import { worldForFile } from '../worldForFile';

const START_TIME = '2030-06-10T19:00:00Z';
const world = await worldForFile({ now: START_TIME });
const captain = await givenCaptain(world.ctx);

beforeEach(async () => {
  world.clock.moveTo(START_TIME);
  await world.ctx.db.updateTable('boats').set({ active: false }).execute();
});

const seedBoat = (options = {}) => givenBoat(world.ctx, { captain, ...options });
const searchBoats = (query = {}) =>
  world.call(null, searchRoutes.boats, { query: { city: 'San Diego', ...query } });
const listNames = async (query) => (await searchBoats(query)).items.map(({ name }) => name);
const getAlternatives = (query) => world.call(null, searchRoutes.alternatives, { query });
const getBoat = (id) => world.call(null, searchRoutes.boat, { params: { id } });

describe('visibility', () => {
  test.each(['pending', 'rejected'])('a boat is hidden while its captain is %s', async (verification) => {
    const boat = await seedBoat({ captain: await givenCaptain(world.ctx, { verification }) });
    expect(await listNames({})).toEqual([]);
    await expect(getBoat(boat.id)).rejects.toMatchObject({ status: 404 });
  });

  test('a boat is hidden once its captain is suspended', async () => {
    const boat = await givenBoat(world.ctx);
    await suspendCaptain(world.ctx, { captainId: boat.captain.id, reason: 'Under review.' });
    expect(await listNames({})).toEqual([]);
  });

  test('a boat is hidden at local midnight after the policy date, without waiting for a job', async () => {
    await seedBoat({ captain: await givenCaptain(world.ctx, { policyExpiry: '2030-06-20' }) });
    world.clock.moveTo('2030-06-20T23:59:00-07:00');
    expect(await listNames({})).toHaveLength(1);
    world.clock.moveTo('2030-06-21T00:00:00-07:00');
    expect(await listNames({})).toEqual([]);
  });

  test('no public response contains the meeting point or the contact details', async () => {
    const boat = await seedBoat();
    const shortlist = await world.call(null, searchRoutes.shortlist, { query: { ids: boat.id } });
    const responseText = JSON.stringify([await searchBoats(), await getBoat(boat.id), shortlist]);
    for (const privateValue of [boat.meeting.address, boat.meeting.dock, captain.phone, captain.email]) {
      expect(responseText).not.toContain(privateValue);
    }
  });

  test('the shortlist omits unlisted and unknown boats', async () => {
    const [listed, unlisted] = [await seedBoat(), await seedBoat({ active: false })];
    const ids = [listed.id, unlisted.id, randomUUID()].join(',');
    const { items } = await world.call(null, searchRoutes.shortlist, { query: { ids } });
    expect(items.map(({ id }) => id)).toEqual([listed.id]);
  });
});

describe('filters', () => {
  const prices = [
    { label: 'Shared trip', amountCents: 10_000, unit: 'perGuest', serviceType: 'scattering' },
    { label: 'Private trip', amountCents: 80_000, unit: 'flat', serviceType: 'scattering' },
    { label: 'Burial', amountCents: 500_000, unit: 'flat', serviceType: 'burial' },
    { label: 'Harbor fee', amountCents: 500, unit: 'perGuest', kind: 'required' },
    { label: 'Flowers', amountCents: 4_000, unit: 'flat', kind: 'extra' },
  ];

  test.each([
    [{}, 10_500],
    [{ guests: 4 }, 42_000],
    [{ guests: 11 }, 85_500],
    [{ guests: 11, type: 'burial' }, 505_500],
  ])('the starting price for %j is %i cents', async (query, expectedCents) => {
    await seedBoat({ prices });
    expect((await searchBoats(query)).items[0].startingPriceCents).toBe(expectedCents);
  });

  test('maxPrice is inclusive and applies to the price for the party', async () => {
    await seedBoat({ prices });
    expect(await listNames({ guests: 11, maxPrice: 85_500 })).toHaveLength(1);
    expect(await listNames({ guests: 11, maxPrice: 85_499 })).toEqual([]);
  });

  test('the first available date is tomorrow at each departure point', async () => {
    await seedBoat(HARBORS.miami);
    await seedBoat(HARBORS.honolulu);
    world.clock.moveTo('2030-06-11T01:00:00-04:00');
    expect(await listNames({ city: 'Honolulu', date: '2030-06-11' })).toHaveLength(1);
    expect(await listNames({ city: 'Miami', date: '2030-06-11' })).toEqual([]);
  });

  test('blank query values are ignored', async () => {
    await seedBoat();
    expect(await listNames({ lat: '', lng: '', guests: '', type: '', maxPrice: '' })).toHaveLength(1);
  });

  test.each([
    [{ guests: 0 }, 'guests'],
    [{ guests: '2.5' }, 'guests'],
    [{ type: 'cruise' }, 'type'],
    [{ maxPrice: -1 }, 'maxPrice'],
    [{ date: '2030-02-30' }, 'date'],
    [{ lat: 91, lng: 0 }, 'lat'],
    [{ lat: 32.7 }, 'lng'],
    [{ cursor: 'abcd' }, 'cursor'],
  ])('%j is rejected with an error on %s', async (query, field) => {
    await expect(searchBoats(query)).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  test('the largest accepted numbers do not overflow', async () => {
    await seedBoat();
    expect(await listNames({ maxPrice: Number.MAX_SAFE_INTEGER })).toHaveLength(1);
    expect(await listNames({ guests: 2 ** 31 - 1 })).toEqual([]);
  });
});

describe('alternatives', () => {
  test('lists the three nearest cities that have a matching boat, with distances', async () => {
    await seedBoat({ capacity: 6, city: 'Annapolis', state: 'MD', lat: 38.977, lng: -76.485 });
    await seedBoat({ city: 'Boston', state: 'MA', lat: 42.36, lng: -71.049 });
    for (const harbor of Object.values(HARBORS)) await seedBoat(harbor);

    const { cities } = await getAlternatives({ city: 'Columbus OH', guests: 11 });
    expect(cities.map(({ name }) => name)).toEqual(['Boston', 'Miami', 'San Diego']);
    expect(cities[0]).toMatchObject({ boatCount: 1, distanceMiles: expect.closeTo(642, -1) });
  });

  test('counts the boats that each filter alone hides', async () => {
    await seedBoat({ capacity: 6, boarding: 'rollOn' });
    await seedBoat({ boarding: 'steps' });
    await seedBoat({ boarding: 'assisted' });
    const busyBoat = await givenBoat(world.ctx, { boarding: 'rollOn' });
    await blockDay(world.ctx, busyBoat.captain.id, '2030-07-01');

    const query = { city: 'San Diego', guests: 11, wheelchair: true, date: '2030-07-01', type: 'scattering' };
    expect(await getAlternatives(query)).toMatchObject({
      unfilteredCount: 4,
      filters: [
        { name: 'guests', hiddenCount: 1 },
        { name: 'date', hiddenCount: 1 },
        { name: 'wheelchair', hiddenCount: 2 },
      ],
    });
  });

  test('counts stop at 99', async () => {
    const { photos } = await seedBoat();
    for (let index = 0; index < 100; index++) await seedBoat({ photos });
    const { filters } = await getAlternatives({ city: 'San Diego', guests: 13 });
    expect(filters).toEqual([{ name: 'guests', hiddenCount: 99 }]);
  });
});

test('the usual reply time is the median, and is null until the fifth reply', async () => {
  const boat = await givenBoat(world.ctx);
  const replyTimes = [];
  for (const delayMinutes of [10, 600, 30, 20, 40]) {
    const request = await seedRequest(world.ctx, { boat });
    world.clock.advance((delayMinutes - 0.5) * MINUTE_MS);
    await seedOffer(world.ctx, { request });
    replyTimes.push((await getBoat(boat.id)).captain.usualReplyMinutes);
  }
  expect(replyTimes).toEqual([null, null, null, null, 30]);
});

test('a position never appears in the log, for a valid or a rejected request', async () => {
  const routes = [searchRoutes.boats, searchRoutes.pins, searchRoutes.alternatives, searchRoutes.nearestCity];
  world.logLines.length = 0;
  for (const route of routes) {
    await world.send(null, route, { query: { lat: 39.96, lng: -83.01 } });
    await world.send(null, route, { query: { lat: 39.96, lng: -283.01 } });
  }
  await expect.poll(() => world.logLines.length).toBeGreaterThanOrEqual(routes.length * 2);
  expect(world.logLines.join()).not.toMatch(/39\.96|83\.01/);
});
