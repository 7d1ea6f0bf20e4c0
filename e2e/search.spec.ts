import { dayOf, formatDay, shiftDay } from '@eight-bells/contract/core/time';
import { deleteBoat } from '@eight-bells/server/boats/deleteBoat';
import { blockDay } from '@eight-bells/server/calendar/blockDay';
import { givenPerson } from '../dev/given/accounts';
import { givenBoat, givenCaptain, HARBORS } from '../dev/given/captains';
import { givenPhoto } from '../dev/given/photos';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  getBoatCard,
  getMapPins,
  getPlaceInput,
  searchCity,
  setDateFilter,
  setGuestsFilter,
} from './support/search';

const EMPTY_MESSAGE = 'No captains here yet – try a nearby city.';

test('acceptance 2: a verified captain’s boat appears in the list, and as a pin with capacity and price', async ({
  world,
  openApp,
}) => {
  await givenBoat(world.ctx);
  const page = await openApp();
  await getPlaceInput(page).fill('san deigo');
  await getButton(page, 'San Diego, CA, 1 boat').click();

  const card = getBoatCard(page, 'Evening Star');
  for (const text of ['Shelter Island, San Diego', 'Up to 12 guests', '4 miles away', 'From $900']) {
    await expect(card).toContainText(text);
  }
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 96);

  await getButton(page, 'Map').click();
  await expect(getMapPins(page)).toHaveText(/^\$900\D*12$/);
  await expect(getMapPins(page)).toHaveAccessibleName('Boat from $900. Up to 12 guests');
});

test('acceptance 3: a pending captain’s boat is absent', async ({ world, openApp }) => {
  await givenBoat(world.ctx, { captain: await givenCaptain(world.ctx, { verification: 'pending' }) });
  const page = await openApp();
  await searchCity(page, 'San Diego');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(page.getByText('Evening Star')).toBeHidden();
});

test('a visitor in Ohio on a tablet finds the boat for 11 guests, a fixed date and a wheelchair', async ({
  world,
  openApp,
}) => {
  const date = shiftDay(dayOf(world.clock.now().toISOString()), 20);
  const harbor = { departureName: 'City Dock', city: 'Annapolis', state: 'MD', lat: 38.977, lng: -76.485 };
  const matchingFields = { ...harbor, capacity: 12, boarding: 'rollOn' };
  await givenBoat(world.ctx, { ...matchingFields, name: 'Grace' });
  await givenBoat(world.ctx, { ...matchingFields, name: 'Too Small', capacity: 10 });
  await givenBoat(world.ctx, { ...matchingFields, name: 'Has Steps', boarding: 'steps' });
  const busyBoat = await givenBoat(world.ctx, { ...matchingFields, name: 'Busy' });
  await blockDay(world.ctx, busyBoat.captain.id, date);
  const family = await givenPerson(world.ctx, { password: 'a long calm harbor' });
  const page = await openApp({
    size: 'tablet',
    context: { geolocation: { latitude: 39.9612, longitude: -82.9988 } },
  });
  await page.context().grantPermissions(['geolocation']);

  await test.step('Near me finds nothing and offers the nearest city with boats', async () => {
    await getButton(page, 'Near me').click();
    await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
    await page.getByRole('button', { name: /^Annapolis, MD, 35\d miles away, 4 boats/ }).click();
  });

  await test.step('three filters leave one boat, in the list and on the map', async () => {
    await setGuestsFilter(page, 11);
    await setDateFilter(page, date);
    await getButton(page, 'Wheelchair').click();
    await expect(getMapPins(page)).toHaveAccessibleName('Boat from $900. Up to 12 guests');
    await expect(page.getByRole('button', { name: /for 11 guests$/ })).toHaveText([/Grace/]);
  });

  await test.step('Request a quote signs in and opens the prefilled form', async () => {
    await getBoatCard(page, 'Grace').click();
    await getButton(page, 'Request a quote').click();
    await page.getByRole('textbox', { name: 'Email' }).fill(family.email);
    await page.getByLabel('Password', { exact: true }).fill('a long calm harbor');
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('button', { name: formatDay(date) })).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Group size' })).toHaveValue('11');
    await expect(page.getByRole('textbox', { name: /mobility/i })).toHaveValue(/wheelchair/);
  });

  await test.step('the filters survive going back', async () => {
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Request a quote')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('toolbar').getByRole('button', { pressed: true })).toContainText([
      '11 guests',
      formatDay(date, 'short'),
      'Wheelchair',
    ]);
  });
});

test('the start view lists cities by coast', async ({ world, openApp }) => {
  await givenBoat(world.ctx, HARBORS.miami);
  const page = await openApp();
  await expect(page.getByRole('heading', { name: 'Atlantic coast' })).toBeVisible();
  await getButton(page, 'Miami, FL, 1 boat').click();
  await expect(getBoatCard(page, 'Evening Star')).toBeVisible();
});

test('a recent search can be repeated after a restart', async ({ world, openApp }) => {
  await givenBoat(world.ctx, HARBORS.miami);
  const page = await openApp();
  await searchCity(page, 'Miami, FL');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Recent searches' })).toBeVisible();
  await getButton(page, 'Miami, FL').click();
  await expect(getBoatCard(page, 'Evening Star')).toBeVisible();
});

test('a late response to earlier text neither replaces newer suggestions nor submits', async ({
  openApp,
}) => {
  const page = await openApp();
  const delayedRoute = new Promise((resolve) => page.route('**/cities?q=boston', resolve));
  await getPlaceInput(page).fill('boston');
  await getPlaceInput(page).press('Enter');
  const route = await delayedRoute;
  await getPlaceInput(page).fill('seattle');
  await expect(getButton(page, 'Seattle, WA')).toBeVisible();

  await route.fulfill({ response: await route.fetch() });
  await expect(getPlaceInput(page)).toHaveValue('seattle');
  await expect(page.getByText('Boston, MA')).toBeHidden();
});

test('the list costs one API call plus thumbnails', async ({ world, openApp }) => {
  const boat = await givenBoat(world.ctx);
  const page = await openApp();
  await getButton(page, 'San Diego, CA, 1 boat').waitFor();
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await getButton(page, 'San Diego, CA, 1 boat').click();
  await expect(getBoatCard(page, 'Evening Star').locator('img')).toHaveJSProperty('naturalWidth', 96);
  expect(requestedUrls.filter((url) => url.startsWith(world.url) && !url.includes('/health'))).toEqual([
    expect.stringContaining('/boats?'),
    `${world.url}${boat.photos[0]}?size=thumb`,
  ]);
});

test('an empty result names the filter that hides boats, and one tap removes it', async ({
  world,
  openApp,
}) => {
  await givenBoat(world.ctx);
  const page = await openApp();
  await searchCity(page, '92106');
  await getButton(page, 'Service').click();
  await expect(page.getByText('The body is laid to rest in deep water')).toBeVisible();
  await page.getByRole('radio', { name: 'Full-body burial' }).click();
  await getButton(page, 'Price').click();
  await page.getByRole('textbox', { name: 'Maximum price' }).fill('$1,250');
  await getButton(page, 'Show boats').click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await getButton(page, 'Remove “Up to $1,250”, Shows 1 boat here').click();
  await expect(getBoatCard(page, 'Evening Star')).toContainText('From $6,000');
});

test('the shortlist survives a restart and marks a boat that is no longer listed', async ({
  world,
  openApp,
}) => {
  const { captain } = await givenBoat(world.ctx);
  const deletedBoat = await givenBoat(world.ctx, { captain, name: 'Petrel' });
  const page = await openApp();
  await searchCity(page, 'San Diego');
  await getButton(page, 'Save Evening Star to your shortlist').click();
  await getButton(page, 'Save Petrel to your shortlist').click();

  await deleteBoat(world.ctx, captain.id, deletedBoat.id);
  await page.reload();
  await expect(getBoatCard(page, 'Evening Star')).toContainText('From $900');
  await expect(page.getByText('No longer listed')).toBeVisible();
  await getButton(page, 'Remove Petrel from your shortlist').click();
  await expect(page.getByText('Petrel')).toBeHidden();
});

test.describe('Boat Detail', () => {
  async function openBoat(world, openApp) {
    const captain = await givenCaptain(world.ctx);
    const seedPhoto = () => givenPhoto(world.ctx, { ownerId: captain.id, purpose: 'boat' });
    const boat = await givenBoat(world.ctx, {
      captain,
      photos: [await seedPhoto(), await seedPhoto()],
      boarding: 'assisted',
      hasRestroom: true,
      seating: 'Benches for 12',
      prices: [
        { label: 'Morning trip', amountCents: 90_000, unit: 'flat', serviceType: 'scattering' },
        { label: 'Day trip', amountCents: 600_000, unit: 'flat', serviceType: 'burial' },
        { label: 'Harbor fee', amountCents: 1_500, unit: 'perGuest', kind: 'required' },
        { label: 'Rose petals', amountCents: 4_500, unit: 'flat', kind: 'extra' },
      ],
    });
    return openApp({ path: `/find/boats/${boat.id}` });
  }

  test('describes the boat, its captain and the terms', async ({ world, openApp }) => {
    const page = await openBoat(world, openApp);
    const expectedTexts = [
      'A steady trawler',
      'Assisted boarding',
      'Restroom on board',
      'No shade',
      'Benches for 12',
      'Rose petals',
      '$15 per guest',
      'Day trip (full-body burial only)',
      'Elena Marsh',
      'checked this captain’s license and insurance',
      'Half refund',
      'Nothing is charged until you accept an offer',
    ];
    for (const text of expectedTexts) {
      await expect(page.getByText(text)).toBeVisible();
    }
    await expect(page.getByRole('img', { name: 'Map showing Shelter Island' })).toBeVisible();
    await expect(page.getByText('Usually replies')).toBeHidden();
  });

  test('the estimate follows the guest count and the service', async ({ world, openApp }) => {
    const page = await openBoat(world, openApp);
    await getButton(page, 'More: Guests').click();
    await expect(page.getByText('Harbor fee (2 × $15)')).toBeVisible();
    await expect(page.getByText('From $930')).toBeVisible();
    await page.getByRole('tab', { name: 'Full-body burial' }).click();
    await expect(page.getByText('From $6,030')).toBeVisible();
  });

  test('the gallery scrolls sideways and opens a photo full screen', async ({ world, openApp }) => {
    const page = await openBoat(world, openApp);
    await getButton(page, 'View full screen: Evening Star, photo 1').hover();
    await page.mouse.wheel(400, 0);
    await expect(page.getByText('2 of 2')).toBeVisible();
    await getButton(page, 'View full screen: Evening Star, photo 2').click();
    await expect(page.getByRole('dialog', { name: 'Photo viewer' })).toContainText('2 of 2');
  });
});
