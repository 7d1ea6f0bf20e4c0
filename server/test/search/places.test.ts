import { placeLabel } from '@eight-bells/contract/search/place';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { givenBoat, givenCaptain, HARBORS } from '../../../dev/given/captains';
import { deleteBoat } from '../../src/boats/deleteBoat';
import { currentCensus } from '../../src/search/census';
import { gazetteer } from '../../src/search/places/gazetteer';
import { buildIndexKeys } from '../../src/search/places/spelling';
import { suggestPlaces } from '../../src/search/suggestPlaces';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();
const captain = await givenCaptain(world.ctx);
for (const harbor of [
  HARBORS.sanDiego,
  HARBORS.sanDiego,
  HARBORS.miami,
  HARBORS.miami,
  HARBORS.honolulu,
  { city: 'Portland', state: 'ME', lat: 43.655, lng: -70.249 },
  { city: 'Naples', state: 'FL', lat: 26.133, lng: -81.793 },
  { city: 'Seattle', state: 'WA', lat: 47.68, lng: -122.407 },
]) {
  await givenBoat(world.ctx, { captain, ...harbor });
}

const listCities = async (q) => (await world.call(null, searchRoutes.cities, { query: { q } })).items;
const listLabels = async (q) => (await listCities(q)).map(placeLabel);

const INPUTS_BY_PLACE = {
  'San Diego, CA': [
    ...[
      'san diego',
      '  SAN   DIEGO , CA ',
      'sandiego',
      'san diego,ca',
      'San Diego California',
      'San Diego, Calif.',
    ],
    ...[
      'san diego ca usa',
      'san deigo',
      'sna deigo',
      'san diego califronia',
      'san d',
      'San\u00a0Diego\u200e',
    ],
    ...[
      'near san diego',
      'San Diego Bay',
      'boats in the San Diego area',
      'southern california',
      'cali',
      'californa',
    ],
  ],
  'San Diego, TX': ['san diego tx', 'San Diego, Texas'],
  'San Diego, CA 92106': [
    '92106',
    '92106-1234',
    '921061234',
    '2071 Shelter Island Drive, San Diego, CA 92106',
  ],
  'Boston, MA 02116': ['02116'],
  'San Juan, PR 00901': ['00901'],
  'Boston, MA': ['Boston Harbor', 'city of boston', 'boston mass'],
  'Miami, FL': ['port of miami', 'miami fla', 'flordia'],
  'St. Petersburg, FL': ['St Petersburg', 'saint petersburg', 'st. pete'],
  'Saint Augustine, FL': ['St. Augustine', 'staugustine fl'],
  'Fort Lauderdale, FL': ['Ft. Lauderdale', 'ft laud', 'fort lauderdail'],
  'Mount Pleasant, SC': ['Mt Pleasant SC', 'mt. pleasant, south carolina'],
  'North Myrtle Beach, SC': ['N Myrtle Beach'],
  'New York City, NY': ['NYC', 'n.y.c.', 'new york', 'New York, New York'],
  'Los Angeles, CA': ['LA', 'L.A.', 'los angelos'],
  'San Francisco, CA': ['SF', 'san fransisco', 'bay area'],
  'Washington, DC': ['D.C.', 'washington dc', 'washington'],
  'Seattle, WA': ['seatle', 'washington state'],
  'Hale‘iwa, HI': ['haleiwa', "Hale'iwa"],
  'Honolulu, HI': ['honalulu', 'oahu', 'Hawaiʻi'],
  'Mayagüez, PR': ['mayaguez', 'MAYAGÜEZ'],
  'Winston-Salem, NC': ['winston salem'],
  'Narragansett, RI': ['Point Judith', 'pt judith ri'],
  'Morro Bay, CA': ['moro bay'],
  'Bar Harbor, ME': ['bar harbor', 'bar harbour'],
  'Tampa, FL': ['tampa bay'],
  'Portland, OR': ['portland or', 'portland oregon'],
  'Charleston, WV': ['W. Va.'],
  'Charlotte, NC': ['n carolina'],
};

describe('place text', () => {
  const cases = Object.entries(INPUTS_BY_PLACE).flatMap(([label, inputs]) =>
    inputs.map((input) => [input, label]),
  );

  test.each(cases)('%j resolves to %s in both /cities and /boats', async (input, expectedLabel) => {
    const { place } = await world.call(null, searchRoutes.boats, { query: { city: input } });
    expect((await listLabels(input))[0]).toBe(expectedLabel);
    expect(placeLabel(place)).toBe(expectedLabel);
  });

  test.each(['', '   ', 'xqzzy', '99999', '%', '🌊', 'constructor', 'Paris France', '\0'])(
    '%j matches no place',
    async (input) => expect(await listCities(input)).toEqual([]),
  );

  test('/boats returns no boats and a null place for unknown text', async () => {
    const response = await world.call(null, searchRoutes.boats, { query: { city: 'xqzzy' } });
    expect(response).toEqual({ items: [], nextCursor: null, place: null });
  });

  test('text over the length limit is rejected with that limit', async () => {
    await expect(listCities('a'.repeat(121))).rejects.toMatchObject({ fields: { q: 'too_long:120' } });
  });

  test('the label of any town resolves to that name and state', async () => {
    const census = await currentCensus(world.ctx);
    const { towns } = gazetteer();
    fc.assert(
      fc.property(fc.nat(towns.length - 1), (index) => {
        const [match] = suggestPlaces(census, placeLabel(towns[index]), 1);
        expect(match.state).toBe(towns[index].state);
        expect(
          [...buildIndexKeys(match.name)].some((key) => buildIndexKeys(towns[index].name).has(key)),
        ).toBe(true);
      }),
      { seed: 3, numRuns: 2000 },
    );
  });
});

describe('ranking', () => {
  test('an exact name without boats ranks above longer names with boats, such as Miami Beach', async () => {
    expect((await listLabels('miami')).slice(0, 2)).toEqual(['Miami, FL', 'Miami, OK']);
  });

  test('among equal names, a city with boats ranks above a larger one', async () => {
    expect((await listLabels('portland')).slice(0, 2)).toEqual(['Portland, ME', 'Portland, OR']);
  });

  test('a suggestion carries the number of boats that a search there finds', async () => {
    expect(await listCities('coronado ca')).toContainEqual(
      expect.objectContaining({ name: 'Coronado', boatCount: 2 }),
    );
  });

  test.each(['Florida', 'fl'])('the bare state %j lists its cities with boats first', async (input) => {
    expect((await listLabels(input)).slice(0, 2)).toEqual(['Miami, FL', 'Naples, FL']);
  });

  test('a state without boats lists its largest cities', async () => {
    expect((await listLabels('ohio')).slice(0, 2)).toEqual(['Columbus, OH', 'Cleveland, OH']);
  });

  test('the boat count follows a boat that is listed and then deleted', async () => {
    const getBoatCount = async () => (await listCities('galveston tx'))[0].boatCount;
    expect(await getBoatCount()).toBe(0);
    const boat = await givenBoat(world.ctx, {
      captain,
      city: 'Galveston',
      state: 'TX',
      lat: 29.32,
      lng: -94.78,
    });
    expect(await getBoatCount()).toBe(1);
    await deleteBoat(world.ctx, captain.id, boat.id);
    expect(await getBoatCount()).toBe(0);
  });
});

test('/coasts groups the cities with boats by coast', async () => {
  const { items } = await world.call(null, searchRoutes.coasts);
  expect(Object.fromEntries(items.map(({ id, cities }) => [id, cities.map(({ name }) => name)]))).toEqual({
    pacific: ['San Diego', 'Seattle'],
    atlantic: ['Miami', 'Portland'],
    gulf: ['Naples'],
    islands: ['Honolulu'],
  });
});

describe('/cities/nearest', () => {
  const findNearest = async (lat, lng) =>
    (await world.call(null, searchRoutes.nearestCity, { query: { lat, lng } })).place;

  test('returns the nearest US place', async () => {
    expect(await findNearest(39.96, -83)).toMatchObject({ name: 'Columbus', state: 'OH' });
  });

  test.each([
    ['London', 51.51, -0.13],
    ['Nassau', 25.05, -77.35],
    ['Montreal', 45.5, -73.57],
  ])('returns null in %s', async (_name, lat, lng) => expect(await findNearest(lat, lng)).toBeNull());
});
