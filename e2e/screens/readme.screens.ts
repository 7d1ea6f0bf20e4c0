// Writes the README's pictures to screenshots/readme/. To publish them, copy them to docs/screenshots/.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { startSession } from '@eight-bells/server/accounts/sessions';
import sharp from 'sharp';
import { PROJECT_ROOT } from '../../dev/run/programs';
import { sampleFamily } from '../../dev/sample/accounts';
import { expect, test } from '../support/fixtures';
import { sampleLogin } from '../support/sampleLogin';
import { getBoatCard, getButton, getMapPins, setGuestsFilter } from '../support/search';
import { waitUntilIdle } from './capture';

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'screenshots', 'readme');
const CONTEXT_OPTIONS = { deviceScaleFactor: 2 };

async function saveScreenshot(page, name) {
  await page.evaluate(() => document.activeElement.blur());
  await waitUntilIdle(page);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(await page.screenshot())
    .webp({ quality: 88, smartSubsample: true })
    .toFile(join(OUTPUT_DIRECTORY, `${name}.webp`));
}

async function openResults(world, openApp, size) {
  const page = await openApp({ as: await sampleLogin(world, 'family'), size, context: CONTEXT_OPTIONS });
  await getButton(page, /^San Diego, CA/).click();
  await setGuestsFilter(page, 6);
  await expect(getBoatCard(page, 'Evening Star')).toContainText('for 6 guests');
  return page;
}

test('search results on a phone', async ({ world, openApp }) => {
  await saveScreenshot(await openResults(world, openApp, 'phone'), 'search');
});

test('the list and map on a tablet', async ({ world, openApp }) => {
  const page = await openResults(world, openApp, 'tabletWide');
  await expect(getMapPins(page).first()).toBeVisible();
  await saveScreenshot(page, 'tablet');
});

test('a conversation with an offer', async ({ world, openApp }) => {
  const family = await sampleLogin(world, 'family');
  const page = await openApp({ as: family, path: '/messages', context: CONTEXT_OPTIONS });
  await getButton(page, /Offer to review/)
    .first()
    .click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await saveScreenshot(page, 'conversation');
});

test('Booking Detail on the day', async ({ world, openApp }) => {
  const { id } = await sampleFamily(world.ctx, 'brooks');
  const family = { token: await startSession(world.ctx, id) };
  const page = await openApp({ as: family, path: '/bookings', context: CONTEXT_OPTIONS });
  await getButton(page, /Going ahead/).click();
  await expect(getButton(page, 'Directions')).toBeVisible();
  await saveScreenshot(page, 'booking');
});

test('the start view in the dark theme', async ({ openApp }) => {
  const page = await openApp({ context: { ...CONTEXT_OPTIONS, colorScheme: 'dark' } });
  await expect(page.getByText('Pacific coast')).toBeVisible();
  await saveScreenshot(page, 'find-dark');
});
