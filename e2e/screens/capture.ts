import { join } from 'node:path';
import sharp from 'sharp';
import { PROJECT_ROOT } from '../../dev/run/programs';
import { SCREEN_SIZES } from '../../dev/world/webApp';
import { axeFindings, layoutFindings } from '../support/audit';
import { expect } from '../support/fixtures';
import { emulateFontScale } from '../support/fontScale';
import { waitForText } from '../support/locators';

const FOLDER = join(PROJECT_ROOT, 'screenshots');
const SHEET = { height: 760, gap: 16 };

// Those marked `sheet` stand side by side in one picture. QUICK=1 takes no others.
const SHOTS = [
  { size: 'phone', colorScheme: 'light', sheet: true, axe: true },
  { size: 'phone', colorScheme: 'dark' },
  { size: 'smallPhone', colorScheme: 'dark', sheet: true },
  { size: 'smallPhone', colorScheme: 'light' },
  { size: 'phone', colorScheme: 'light', largeText: true, sheet: true },
  { size: 'tablet', colorScheme: 'light' },
  { size: 'tablet', colorScheme: 'dark', sheet: true, axe: true },
  { size: 'tabletWide', colorScheme: 'dark' },
  { size: 'tabletWide', colorScheme: 'light', sheet: true },
].filter(({ sheet }) => sheet || !process.env.QUICK);

export async function waitUntilIdle(page) {
  await page.waitForTimeout(250);
  await page.waitForFunction(
    () =>
      // A map on a covered screen has no size, so it stays busy.
      ![...document.querySelectorAll('[aria-busy=true]:not(button, [role=progressbar])')].some((element) =>
        element.checkVisibility(),
      ) && [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

async function writeSheet(name, pictures) {
  const tiles = [];
  let left = 0;
  for (const picture of pictures) {
    const { data, info } = await sharp(picture)
      .resize({ height: SHEET.height })
      .toBuffer({ resolveWithObject: true });
    tiles.push({ input: data, left, top: 0 });
    left += info.width + SHEET.gap;
  }
  await sharp({
    create: { width: left - SHEET.gap, height: SHEET.height, channels: 3, background: '#8896a4' },
  })
    .composite(tiles)
    .toFile(join(FOLDER, `${name}.png`));
}

/** Shoots what the page shows at every size, light and dark, and audits it. `targets: false` is for desktop pages. */
export async function capture(page, name, { targets = true, fullPage = false } = {}) {
  const viewport = page.viewportSize();
  const findings = new Set();
  const sheetPictures = [];

  for (const { size, colorScheme, largeText, sheet, axe } of SHOTS) {
    await page.setViewportSize(SCREEN_SIZES[size]);
    await page.emulateMedia({ colorScheme });
    await waitUntilIdle(page);
    const restoreFontScale = largeText && (await emulateFontScale(page, 2));
    if (restoreFontScale) await waitUntilIdle(page);
    const picture = await page.screenshot({
      fullPage,
      path: join(FOLDER, name, `${size}-${colorScheme}${largeText ? '-largeText' : ''}.png`),
    });
    if (sheet) sheetPictures.push(picture);
    if (targets) for (const finding of await layoutFindings(page)) findings.add(finding);
    if (axe) for (const finding of await axeFindings(page)) findings.add(finding);
    if (restoreFontScale) await restoreFontScale();
  }

  await page.setViewportSize(viewport);
  await writeSheet(name, sheetPictures);
  await waitUntilIdle(page);
  expect.soft([...findings], `findings on ${name}`).toEqual([]);
}

export async function captureWithText(page, name, expectedText) {
  await waitForText(page, expectedText);
  await capture(page, name);
}
