import { givenBoat, HARBORS } from '../dev/given/captains';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getBoatCard, getPlaceInput, searchCity } from './support/search';

/** Runs in the page. A test changes `window.locatorState` to choose each answer. */
function createControls() {
  const state = { permission: 'granted', answer: 'granted', isEnabled: true, promptCount: 0, position: null };
  window.locatorState = state;
  return {
    locator: {
      isSwitchedOn: async () => state.isEnabled,
      permission: async () => state.permission,
      ask: async () => {
        state.promptCount++;
        return state.answer;
      },
      position: async () => state.position ?? new Promise((resolve) => (state.resolvePosition = resolve)),
    },
  };
}

const SAN_DIEGO = { lat: 32.738912, lng: -117.181234 };

async function pressNearMe(page, locatorState = {}) {
  await page.evaluate((changes) => Object.assign(window.locatorState, changes), locatorState);
  await getButton(page, 'Near me').click();
}

test('Near me explains before the system prompt, then lists the nearest boats', async ({
  world,
  openApp,
}) => {
  await givenBoat(world.ctx);
  const page = await openApp({ controls: createControls });
  await pressNearMe(page, { permission: 'unasked', position: SAN_DIEGO });
  await expect(page.getByText('We use your approximate location once')).toBeVisible();
  expect(await page.evaluate(() => window.locatorState.promptCount)).toBe(0);

  await getButton(page, 'Continue').click();
  await expect(getBoatCard(page, 'Evening Star')).toContainText('3 miles away');
});

test('the position is sent rounded, and reaches neither storage nor the log', async ({ world, openApp }) => {
  await givenBoat(world.ctx);
  const page = await openApp({ controls: createControls, size: 'tablet' });
  const sentPositions = new Set();
  page.on('request', (request) => {
    const { searchParams } = new URL(request.url());
    if (searchParams.has('lat')) sentPositions.add(`${searchParams.get('lat')},${searchParams.get('lng')}`);
  });
  await page.clock.install();
  await pressNearMe(page, { position: SAN_DIEGO });
  await getButton(page, 'Save Evening Star to your shortlist').click();
  await page.clock.runFor(3000);

  const storedText = await page.evaluate(() =>
    JSON.stringify([{ ...sessionStorage }, { ...localStorage }, location.href]),
  );
  expect([...sentPositions]).toEqual(['32.74,-117.18']);
  expect(storedText).toContain('Evening Star');
  expect(storedText + world.logLines.join()).not.toMatch(/32\.7|117\.1|San Diego/);
});

for (const [reason, locatorState, expectedMessage] of [
  ['blocked', { permission: 'blocked' }, 'Eight Bells is not allowed to use your location'],
  ['switched off', { isEnabled: false }, 'Location is turned off on this device'],
  ['outside the US', { position: { lat: 51.5, lng: -0.12 } }, 'You seem to be outside the United States'],
]) {
  test(`location ${reason} has its own message and focuses the city input`, async ({ openApp }) => {
    const page = await openApp({ controls: createControls });
    await pressNearMe(page, locatorState);
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(getPlaceInput(page)).toBeFocused();
  });
}

test('a refused prompt has its own message and focuses the city input', async ({ openApp }) => {
  const page = await openApp({ controls: createControls });
  await pressNearMe(page, { permission: 'unasked', answer: 'refused' });
  await getButton(page, 'Continue').click();
  await expect(page.getByText('We will not use your location')).toBeVisible();
  await expect(getPlaceInput(page)).toBeFocused();
});

test('fault: a position request that never answers offers city search after 10 seconds', async ({
  openApp,
}) => {
  const page = await openApp({ controls: createControls });
  await page.clock.install();
  await pressNearMe(page);
  await expect(page.getByText('Finding where you are')).toBeVisible();

  await page.clock.fastForward(10_000);
  await expect(page.getByText('We could not tell where you are right now')).toBeVisible();
  await expect(getPlaceInput(page)).toBeFocused();
});

test('fault: a position that arrives after a city was typed leaves that city', async ({ world, openApp }) => {
  await givenBoat(world.ctx, { ...HARBORS.miami, name: 'Petrel' });
  const page = await openApp({ controls: createControls });
  await pressNearMe(page);
  await searchCity(page, 'Miami');

  await page.evaluate((position) => window.locatorState.resolvePosition(position), SAN_DIEGO);
  await getButton(page, 'Map').click();
  await getButton(page, 'List').click();
  await expect(getBoatCard(page, 'Petrel')).toBeVisible();
  await expect(getPlaceInput(page)).toHaveValue('Miami, FL');
  expect(world.logLines.join()).not.toContain('/cities/nearest');
});
