import { searchRoutes } from '@eight-bells/contract/search/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { givenBoat, givenCaptain } from '../../../dev/given/captains';
import { givenPhoto } from '../../../dev/given/photos';
import { blockDay } from '../../src/calendar/blockDay';
import { worldForFile } from '../worldForFile';

const SEED = 8;
const BOAT_COUNT = 180;
const DATES = ['2030-06-11', '2030-07-04', '2031-06-10'];
const OUT_OF_RANGE_DATES = ['2030-06-09', '2030-06-10', '2031-06-11'];
// The search areas of the first two overlap. The third has a high latitude.
const CITIES = [
  { city: 'San Diego', state: 'CA', lat: 32.7157, lng: -117.1647 },
  { city: 'Dana Point', state: 'CA', lat: 33.467, lng: -117.6981 },
  { city: 'Seward', state: 'AK', lat: 60.1043, lng: -149.4437 },
];

const world = await worldForFile({ now: '2030-06-10T19:00:00Z' });

const buildPositionArbitrary = (maxOffset) =>
  fc
    .tuple(
      fc.constantFrom(...CITIES),
      ...[0, 1].map(() => fc.noBias(fc.integer({ min: -maxOffset, max: maxOffset }))),
    )
    .map(([home, north, east]) => ({ ...home, lat: home.lat + north / 1e4, lng: home.lng + east / 1e4 }));

const buildPriceArbitrary = (kind, serviceTypes) =>
  fc.record({
    label: fc.constant('Item'),
    kind: fc.constant(kind),
    serviceType: fc.constantFrom(...serviceTypes),
    unit: fc.constantFrom('flat', 'flat', 'perGuest'),
    amountCents: fc.integer({ min: 1, max: 20 }).map((step) => step * 5_000),
  });

const docks = fc.sample(buildPositionArbitrary(4_500), { seed: SEED, numRuns: 24 });

const arbitraryListing = fc
  .constantFrom(['scattering'], ['burial'], ['scattering', 'burial'])
  .chain((serviceTypes) =>
    fc.record({
      serviceTypes: fc.constant(serviceTypes),
      dock: fc.constantFrom(...docks),
      capacity: fc.integer({ min: 1, max: 30 }),
      boarding: fc.constantFrom('rollOn', 'assisted', 'steps'),
      active: fc.nat(9).map((value) => value !== 5),
      prices: fc.tuple(
        ...serviceTypes.map((service) => buildPriceArbitrary('package', [service])),
        ...['package', 'required', 'extra'].map((kind) => buildPriceArbitrary(kind, [...serviceTypes, null])),
      ),
    }),
  );

async function seedBoats() {
  const captains = [];
  for (let index = 0; index < 8; index++) {
    const isVerified = index !== 0;
    const captain = await givenCaptain(world.ctx, { verification: isVerified ? 'verified' : 'pending' });
    const photo = await givenPhoto(world.ctx, { ownerId: captain.id, purpose: 'boat' });
    captains.push({ ...captain, isVerified, photo, blockedDate: DATES[index % DATES.length] });
  }
  const boats = [];
  for (const [index, { dock, ...listing }] of fc
    .sample(arbitraryListing, { seed: SEED, numRuns: BOAT_COUNT })
    .entries()) {
    const captain = captains[index % captains.length];
    boats.push(await givenBoat(world.ctx, { ...listing, ...dock, captain, photos: [captain.photo] }));
  }
  for (const { id, blockedDate } of captains) await blockDay(world.ctx, id, blockedDate);
  return boats;
}

const boats = await seedBoats();

function getHaversineMiles(a, b) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(a.lat - b.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * Math.sin(toRadians(a.lng - b.lng) / 2) ** 2;
  return 2 * 3958.8 * Math.asin(Math.sqrt(haversine));
}

function getPriceCents(boat, { guests = 1, type }) {
  const totals = boat.serviceTypes
    .filter((service) => !type || service === type)
    .map((service) => {
      const listCosts = (kind) =>
        boat.prices
          .filter((item) => item.kind === kind && [null, service].includes(item.serviceType))
          .map((item) => item.amountCents * (item.unit === 'perGuest' ? guests : 1));
      return listCosts('required').reduce((sum, cost) => sum + cost, Math.min(...listCosts('package')));
    });
  return Math.min(...totals);
}

/** The reference implementation: it shares no code with the server. */
const scanBoats = (query) =>
  boats
    .map((boat) => ({
      ...boat,
      miles: getHaversineMiles(query, boat),
      priceCents: getPriceCents(boat, query),
    }))
    .filter((boat) => boat.active && boat.captain.isVerified && boat.miles <= 50)
    .filter((boat) => boat.capacity >= (query.guests ?? 1))
    .filter((boat) => boat.priceCents <= (query.maxPrice ?? Number.MAX_VALUE))
    .filter((boat) => !query.wheelchair || boat.boarding === 'rollOn')
    .filter((boat) => !query.date || (DATES.includes(query.date) && boat.captain.blockedDate !== query.date))
    .sort((a, b) => a.miles - b.miles);

const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const arbitraryQuery = fc
  .record({
    position: buildPositionArbitrary(9_000),
    guests: makeOptional(fc.integer({ min: 1, max: 20 })),
    type: makeOptional(fc.constantFrom('scattering', 'burial')),
    maxPrice: makeOptional(fc.integer({ min: 2, max: 80 }).map((step) => step * 5_000)),
    date: makeOptional(fc.constantFrom(...DATES, ...DATES, ...DATES, ...OUT_OF_RANGE_DATES)),
    wheelchair: makeOptional(fc.boolean()),
  })
  .map(({ position: { lat, lng }, ...filters }) => ({ lat, lng, ...filters }));

async function fetchAllPages(query) {
  const items = [];
  let cursor;
  do {
    const page = await world.call(null, searchRoutes.boats, { query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

test('paged results equal a linear distance scan, for random boats, filters and page sizes', async () => {
  let multiPageCount = 0;
  await fc.assert(
    fc.asyncProperty(arbitraryQuery, fc.integer({ min: 2, max: 25 }), async (query, limit) => {
      const expected = scanBoats(query);
      const actual = await fetchAllPages({ ...query, limit });

      expect(actual.map(({ distanceMiles }) => distanceMiles)).toEqual(
        expected.map(({ miles }) => expect.closeTo(miles, 1.9)),
      );
      expect(new Map(actual.map((boat) => [boat.id, boat.startingPriceCents]))).toEqual(
        new Map(expected.map((boat) => [boat.id, boat.priceCents])),
      );
      if (expected.length > limit) multiPageCount++;
    }),
    { seed: SEED, numRuns: 250 },
  );
  expect(multiPageCount).toBeGreaterThan(60);
});

test('map pins cover every match, and each pin summarizes the boats listed for its dock', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryQuery, async (query) => {
      const { items: pins } = await world.call(null, searchRoutes.pins, { query });
      const actualIds = [];
      for (const pin of pins) {
        const dockBoats = await fetchAllPages({
          ...query,
          south: pin.lat,
          north: pin.lat,
          west: pin.lng,
          east: pin.lng,
        });
        expect(pin).toMatchObject({
          boatCount: dockBoats.length,
          startingPriceCents: Math.min(...dockBoats.map((boat) => boat.startingPriceCents)),
          capacity: Math.max(...dockBoats.map((boat) => boat.capacity)),
        });
        actualIds.push(...dockBoats.map(({ id }) => id));
      }
      expect(actualIds.sort()).toEqual(
        scanBoats(query)
          .map(({ id }) => id)
          .sort(),
      );
    }),
    { seed: SEED, numRuns: 40 },
  );
});
