// Writes the README's pictures to screenshots/readme/. To publish them, copy them to docs/screenshots/.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { startSession } from '@eight-bells/server/accounts/sessions';
import sharp from 'sharp';
import { PROJECT_ROOT } from '../../dev/run/programs';
import { sampleFamily } from '../../dev/sample/accounts';
import { loadSample } from '../../dev/sample/loadSample';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { sampleLogin } from '../support/sampleLogin';
import { getBoatCard, getMapPins } from '../support/search';
import { waitUntilIdle } from './capture';

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'screenshots', 'readme');
const PHONE = { viewport: { width: 430, height: 932 }, deviceScaleFactor: 2 };

// Sample times are relative to the clock, so it is set to early afternoon in San Diego.
test.use({ sample: false, worldOptions: { now: '2027-05-07T13:00:00-07:00' } });

async function saveScreenshot(page, name) {
  await page.evaluate(() => document.activeElement.blur());
  await waitUntilIdle(page);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(await page.screenshot())
    .webp({ quality: 88, smartSubsample: true })
    .toFile(join(OUTPUT_DIRECTORY, `${name}.webp`));
}

async function showResults(page) {
  await getButton(page, /^San Diego, CA/).click();
  await expect(getBoatCard(page, 'Evening Star')).toBeVisible();
}

test("the README's screenshots", async ({ world, openApp }) => {
  await loadSample(world.ctx, world.gateway);
  const family = await sampleLogin(world, 'family');

  await test.step('the start view in the dark theme', async () => {
    const page = await openApp({ context: { ...PHONE, colorScheme: 'dark' } });
    await expect(page.getByText('Pacific coast')).toBeVisible();
    await saveScreenshot(page, 'find-dark');
  });

  await test.step('search results on a phone', async () => {
    const page = await openApp({ as: family, context: PHONE });
    await showResults(page);
    await saveScreenshot(page, 'search');
  });

  await test.step('the list and map on a tablet', async () => {
    const page = await openApp({ as: family, size: 'tabletWide', context: { deviceScaleFactor: 2 } });
    await showResults(page);
    await expect(getMapPins(page).first()).toBeVisible();
    await saveScreenshot(page, 'tablet');
  });

  await test.step('a conversation with an offer', async () => {
    const page = await openApp({ as: family, path: '/messages', context: PHONE });
    await getButton(page, /Offer to review/)
      .first()
      .click();
    await expect(getButton(page, 'Accept')).toBeVisible();
    await waitUntilIdle(page);
    await page.getByText('Revised offer').hover();
    await page.mouse.wheel(0, 1000);
    await expect(getButton(page, 'Accept')).toBeInViewport();
    await saveScreenshot(page, 'conversation');
  });

  await test.step('Booking Detail on the day', async () => {
    const { id } = await sampleFamily(world.ctx, 'brooks');
    const token = await startSession(world.ctx, id);
    const page = await openApp({ as: { token }, path: '/bookings', context: PHONE });
    await getButton(page, /Going ahead/).click();
    await expect(getButton(page, 'Directions')).toBeVisible();
    await saveScreenshot(page, 'booking');
  });
});
