import { givenBoat } from '../dev/given/captains';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  dragMap,
  getBoatCard,
  getMap,
  getMapPins,
  getPlaceInput,
  getSelectedBoats,
  searchCity,
} from './support/search';

const MISSION_BAY = { departureName: 'Mission Bay', lat: 32.7625, lng: -117.2385 };
const OCEANSIDE = { departureName: 'Oceanside Harbor', city: 'Oceanside', lat: 33.2075, lng: -117.3955 };
const DANA_POINT = { departureName: 'Dana Point Harbor', city: 'Dana Point', lat: 33.46, lng: -117.698 };

const getPin = (page, name) => getMap(page).getByRole('button', { name });

test('the map shows a boat beyond the first page, and its pin opens its card', async ({ world, openApp }) => {
  const { captain, photos } = await givenBoat(world.ctx, { ...OCEANSIDE, name: 'Farthest', capacity: 30 });
  for (let index = 0; index < 25; index++)
    await givenBoat(world.ctx, { captain, photos, name: `Boat ${index}` });
  const page = await openApp();
  await searchCity(page, 'San Diego');
  await getButton(page, 'Map').click();

  await expect(getPin(page, '25 boats from $900')).toBeVisible();
  await getPin(page, 'Boat from $900. Up to 30 guests').click();
  await getBoatCard(getSelectedBoats(page), 'Farthest').click();
  await expect(page.getByRole('heading', { name: 'Farthest' })).toBeVisible();
});

test('scrolling the list loads the next page', async ({ world, openApp }) => {
  const { captain, photos } = await givenBoat(world.ctx, { ...OCEANSIDE, name: 'Farthest' });
  for (let index = 0; index < 21; index++)
    await givenBoat(world.ctx, { captain, photos, name: `Boat ${index}` });
  const page = await openApp();
  await searchCity(page, 'San Diego');
  await page.getByText('nearest first').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getBoatCard(page, 'Farthest')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a cluster zooms in to its docks, and each boat on a shared dock has a card', async ({
  world,
  openApp,
}) => {
  const { captain } = await givenBoat(world.ctx);
  await givenBoat(world.ctx, { captain, name: 'Petrel' });
  await givenBoat(world.ctx, { captain, ...MISSION_BAY });
  await givenBoat(world.ctx, { captain, ...OCEANSIDE });
  const page = await openApp();
  await searchCity(page, 'San Diego');
  await getButton(page, 'Map').click();

  await getPin(page, '3 boats from').click();
  await getPin(page, '2 boats from').click();
  await expect(getSelectedBoats(page)).toContainText('2 boats leave from here');
  for (const name of ['Petrel', 'Evening Star']) {
    await getBoatCard(getSelectedBoats(page), name).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('moving the map offers Search this area, which searches around the new center', async ({
  world,
  openApp,
}) => {
  const { captain } = await givenBoat(world.ctx, OCEANSIDE);
  await givenBoat(world.ctx, { captain, ...DANA_POINT, name: 'Petrel' });
  const page = await openApp({ size: 'tabletWide' });
  await searchCity(page, 'San Diego');
  await expect(getMapPins(page)).toHaveCount(1);
  await expect(getButton(page, 'Search this area')).toBeHidden();

  await dragMap(page, 50, 200);
  await getButton(page, 'Search this area').click();
  await expect(getBoatCard(page, 'Petrel')).toBeVisible();
  await expect(getPlaceInput(page)).toHaveValue('Map area');
  await expect(getButton(page, 'Search this area')).toBeHidden();
});

test('on a tablet the list and the map share one selection', async ({ world, openApp }) => {
  const { captain } = await givenBoat(world.ctx);
  await givenBoat(world.ctx, { captain, ...OCEANSIDE, name: 'Petrel', capacity: 6 });
  const page = await openApp({ size: 'tablet' });
  await searchCity(page, 'San Diego');
  const selectedCard = page.getByRole('button', { pressed: true });

  await getPin(page, 'Up to 6 guests').click();
  await expect(selectedCard).toHaveText([/Petrel/]);

  await getButton(page, 'Show Evening Star on the map').click();
  await expect(selectedCard).toHaveText([/Evening Star/]);
  await expect(getBoatCard(getSelectedBoats(page), 'Evening Star')).toBeVisible();
});
