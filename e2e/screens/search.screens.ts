import { randomUUID } from 'node:crypto';
import { givenBoat, givenCaptain } from '../../dev/given/captains';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { goOffline } from '../support/network';
import {
  dragMap,
  getBoatCard,
  getMapPins,
  getPlaceInput,
  getSelectedBoats,
  searchCity,
  setGuestsFilter,
} from '../support/search';
import { capture } from './capture';

test.use({ sample: true });

test('start view, suggestions and Near me', async ({ openApp }) => {
  const page = await openApp({ controls: () => ({ locator: { permission: async () => 'unasked' } }) });
  await expect(page.getByText('Pacific coast')).toBeVisible();
  await capture(page, 'search-start');

  await getButton(page, 'Near me').click();
  await capture(page, 'search-near-me');
  await getButton(page, 'Type a city instead').click();
  await capture(page, 'search-near-me-refused');

  await getPlaceInput(page).fill('san');
  await expect(page.getByRole('button', { name: /^San Diego, CA/ })).toBeVisible();
  await capture(page, 'search-suggestions');

  await goOffline(page);
  await page.getByRole('button', { name: /^San Diego, CA/ }).click();
  await capture(page, 'search-offline');
});

test('list, map and shortlist', async ({ openApp }) => {
  const page = await openApp();
  await searchCity(page, 'San Diego');
  await setGuestsFilter(page, 6);
  await getButton(page, 'Save Evening Star to your shortlist').click();
  await page
    .getByRole('button', { name: /^Save .* to your shortlist/ })
    .first()
    .click();
  await capture(page, 'search-list');

  await getButton(page, 'Map').click();
  await expect(getMapPins(page).first()).toBeVisible();
  await dragMap(page, 40, 20);
  await capture(page, 'search-map');

  await page.setViewportSize({ width: 1180, height: 820 });
  await page
    .getByRole('button', { name: /^Show .* on the map/ })
    .first()
    .click();
  await expect(getSelectedBoats(page).getByText(/^From/).first()).toBeVisible();
  await capture(page, 'search-map-selection');

  await getButton(page, 'Clear').click();
  await expect(getBoatCard(page, 'Evening Star')).toBeVisible();
  await capture(page, 'search-start-returning');

  await getButton(page, 'Your shortlist').click();
  await capture(page, 'search-shortlist');
});

test('filter sheets and an empty result', async ({ openApp }) => {
  const page = await openApp();
  await searchCity(page, 'Monterey');
  for (const filter of ['Guests', 'Date', 'Service', 'Price']) {
    await getButton(page, filter).click();
    await capture(page, `search-filter-${filter.toLowerCase()}`);
    await getButton(page, 'Close').click();
  }

  await getButton(page, 'Guests').click();
  await page.getByRole('textbox', { name: 'More than 15 guests' }).fill('40');
  await getButton(page, 'Show boats').click();
  await expect(page.getByText('Nearest cities with a match')).toBeVisible();
  await capture(page, 'search-empty');
});

test('Boat Detail', async ({ openApp }) => {
  const page = await openApp();
  await searchCity(page, 'San Diego');
  await setGuestsFilter(page, 11);
  await getBoatCard(page, 'Evening Star').click();
  await expect(page.getByText('Estimate for your group')).toBeVisible();
  await capture(page, 'search-boat');

  await page.getByText('Starting price').scrollIntoViewIfNeeded();
  await capture(page, 'search-boat-estimate');
  await page.getByText('If the captain cancels').scrollIntoViewIfNeeded();
  await capture(page, 'search-boat-prices');
});

test('long names and an unlisted boat', async ({ world, openApp }) => {
  const name = 'Our Lady of Perpetual Fair Winds and Following Seas the Second';
  await givenBoat(world.ctx, {
    captain: await givenCaptain(world.ctx, { name: 'Maximiliana Featherstonehaugh-Villanueva' }),
    name,
    capacity: 149,
    departureName: 'Woodley Island Marina and Commercial Fishermen’s Memorial Terminal',
    ...{ city: 'Eureka', state: 'CA', lat: 40.8074, lng: -124.1637 },
  });
  const page = await openApp();
  await searchCity(page, 'Eureka CA');
  await expect(getBoatCard(page, name)).toBeVisible();
  await capture(page, 'search-list-long-names');
  await getBoatCard(page, name).click();
  await capture(page, 'search-boat-long-names');

  const unlistedPage = await openApp({ path: `/find/boats/${randomUUID()}` });
  await expect(unlistedPage.getByText('This boat is no longer listed')).toBeVisible();
  await capture(unlistedPage, 'search-boat-unlisted');
});
