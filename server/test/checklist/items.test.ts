import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { guideContent } from '@eight-bells/contract/guides/guide';
import { describe, expect, test } from 'vitest';
import { givenBoat, HARBORS } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { loadBooking } from '../../src/bookings/readBooking';
import { buildDerivedItems } from '../../src/checklist/buildItems';
import { SHIPPED_EDITION } from '../../src/guides/content/edition';
import { publishGuide } from '../../src/guides/publishGuide';
import { worldForFile } from '../worldForFile';

const BUFFALO = { city: 'Buffalo', state: 'NY', lat: 42.88, lng: -78.88 };
const CHICAGO = { city: 'Chicago', state: 'IL', lat: 41.88, lng: -87.62 };
const NEW_YORK = { city: 'New York', state: 'NY', lat: 40.58, lng: -73.94 };

const world = await worldForFile({ now: '2030-03-01T18:00:00Z' });
const sanDiegoBooking = await loadBooking(
  world.ctx,
  (await seedBooking(world.ctx, { date: '2030-04-10' })).id,
);

async function fetchItems({ id, family }) {
  return (await world.call(family, checklistRoutes.readChecklist, { params: { id } })).items;
}

async function seedAndFetchTexts(harbor, serviceType = 'scattering') {
  const booking = await seedBooking(world.ctx, { boat: await givenBoat(world.ctx, harbor), serviceType });
  return (await fetchItems(booking)).map(({ part, text }) => `${part}: ${text}`).join('\n');
}

const buildItems = (changes) => buildDerivedItems(world.ctx, { ...sanDiegoBooking, ...changes });

describe('items from the service type and the guide', () => {
  test.each([
    'before: Get the California disposition permit',
    'before: If you fly, pack the ashes in your carry-on',
    'before: Check what may not go in the water',
    'day: The California disposition permit (form VS 9)',
    'after: Sign the permit and return it within 10 days',
    'after: See that the EPA report is filed within 30 days',
  ])('a California scattering lists "%s"', async (expectedLine) => {
    const items = await buildItems({});
    expect(items.map(({ part, text }) => `${part}: ${text}`)).toContain(expectedLine);
  });

  test('a full-body burial lists its own papers instead of the items for ashes', async () => {
    const texts = await seedAndFetchTexts(HARBORS.miami, 'burial');
    expect(texts).toContain('day: The burial-transit permit');
    expect(texts).not.toMatch(/ashes|cremation|California/);
  });

  test.each([
    [NEW_YORK, true],
    [BUFFALO, false],
    [CHICAGO, false],
  ])('the EPA report is listed for %j: %s', async (harbor, isExpected) => {
    expect((await seedAndFetchTexts(harbor)).includes('EPA report')).toBe(isExpected);
  });

  test('the EPA item gives the due date and the recorded filer', async () => {
    const items = await buildItems({ tripRecord: { epaFiler: 'captain' } });
    expect(items.find(({ text }) => text.includes('EPA')).detail).toMatch(
      /May 10, 2030\. The captain is filing it/,
    );
  });

  test('an item that an operator publishes reaches an existing booking', async () => {
    const booking = await seedBooking(world.ctx, { boat: await givenBoat(world.ctx, HARBORS.honolulu) });
    const checklistItems = [{ part: 'day', text: 'The ocean event permit' }];
    await publishGuide(world.ctx, 'HI', guideContent.parse({ ...SHIPPED_EDITION.guides.HI, checklistItems }));
    expect(await fetchItems(booking)).toContainEqual(expect.objectContaining(checklistItems[0]));
  });

  test('a state without a guide gets only the standard items', async () => {
    const items = await buildItems({ boat: { ...sanDiegoBooking.boat, state: 'PR' } });
    expect(new Set(items.map(({ source }) => source))).toEqual(new Set(['standard']));
  });

  test('no state and service type produces a repeated text', async () => {
    for (const state of Object.keys(SHIPPED_EDITION.guides)) {
      for (const serviceType of ['scattering', 'burial']) {
        const items = await buildItems({ serviceType, boat: { ...sanDiegoBooking.boat, state } });
        const texts = items.map(({ text }) => text);
        expect(texts).toEqual([...new Set(texts)]);
      }
    }
  });
});

describe("items from the captain's list", () => {
  test.each(['flat shoes.', 'Please bring the ashes', 'A warm layer', 'Disposition permit'])(
    '"%s" adds nothing to the existing items',
    async (entry) => {
      expect(await buildItems({ whatToBring: [entry] })).toEqual(await buildItems({ whatToBring: [] }));
    },
  );

  test.each([
    ['Flat, soft-soled shoes', 'Flat shoes'],
    ['Sunscreen and a hat', 'Sun protection'],
    ['Seasickness medicine', 'Any seasickness remedy, taken before you arrive'],
    ['Drinking water', 'Water and tissues'],
    ['Jackets, since the wind is cold', 'A warm layer or windbreaker'],
  ])('"%s" becomes a note on "%s"', async (entry, expectedText) => {
    const items = await buildItems({ whatToBring: [entry] });
    const matches = items.filter(({ text, captainNotes }) => [text, ...captainNotes].includes(entry));
    expect(matches.map(({ text }) => text)).toEqual([expectedText]);
  });

  test.each([
    'A child’s life jacket',
    'A parking permit',
    'A water urn',
    'The death certificate',
    'No flowers',
    'If you like, a photograph',
    '🌹',
    '遺影',
  ])('"%s" stays a separate item', async (entry) => {
    const items = await buildItems({ whatToBring: [entry, entry] });
    expect(items.filter(({ source }) => source === 'captain')).toMatchObject([{ text: entry, part: 'day' }]);
  });

  test('ticks survive reordering, respelling, additions and removals', async () => {
    const boat = await givenBoat(world.ctx, { whatToBring: ['A cushion', 'A framed photograph', 'Gloves'] });
    const booking = await seedBooking(world.ctx, { boat });
    const params = { id: booking.id };
    const ticks = (await fetchItems(booking))
      .filter(({ text }) => ['A framed photograph', 'Flat shoes'].includes(text))
      .map(({ key }) => ({ key, checked: true, changedAt: world.clock.now().toISOString() }));
    await world.call(booking.family, checklistRoutes.updateChecklist, { params, body: { ticks } });

    const whatToBring = ['Framed photographs.', 'The flag', 'Boat shoes', 'Gloves'];
    await world.call(booking.captain, bookingRoutes.updateDetails, { params, body: { whatToBring } });

    const checkedItems = (await fetchItems(booking)).filter(({ checked }) => checked);
    expect(checkedItems.map(({ text }) => text)).toEqual(['Flat shoes', 'Framed photographs.']);
  });
});
