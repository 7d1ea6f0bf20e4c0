import { join } from 'node:path';
import logins from '../../dev/logins.json' with { type: 'json' };
import { PROJECT_ROOT } from '../../dev/run/programs';
import { axeFindings } from '../support/audit';
import { clickLink, openMenuItem, requestCode, submitCode, submitDialog, test } from '../support/console';
import { expect } from '../support/fixtures';
import { clickButton, fillFields } from '../support/forms';

const TRANSITION_MS = 400;
const VARIANTS = [
  { size: 'tablet', colorScheme: 'dark', viewport: { width: 820, height: 1180 } },
  { size: 'desktop', colorScheme: 'light', viewport: { width: 1366, height: 1180 } },
];

/** The console is a desktop site, so it has its own sizes instead of the phone sizes of `capture`. */
async function capturePage(page, name) {
  for (const { size, colorScheme, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
    await page.screenshot({
      path: join(PROJECT_ROOT, 'screenshots', `console-${name}`, `${size}-${colorScheme}.png`),
      animations: 'disabled',
    });
    expect.soft(await axeFindings(page), `axe findings on ${name}, ${colorScheme}`).toEqual([]);
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `page width of ${name}`).toBeLessThanOrEqual(viewport.width);
  }
}

async function captureDialog(page, buttonName, name) {
  await clickButton(page, buttonName);
  await capturePage(page, name);
  await submitDialog(page, 'Go back');
}

async function captureList(page, menuItem, name) {
  await openMenuItem(page, menuItem);
  await capturePage(page, name);
}

async function captureRecord(page, menuItem, linkName, name) {
  await openMenuItem(page, menuItem);
  await clickLink(page.getByRole('table'), linkName);
  await capturePage(page, name);
}

test('console', async ({ world, consolePage: page }) => {
  await capturePage(page, 'sign-in');
  await requestCode(page, logins.operator);
  await capturePage(page, 'code');
  await submitCode(page, world, logins.operator);
  await expect.soft(page.getByText('Nothing is waiting')).toHaveCount(0);
  await capturePage(page, 'waiting');

  await captureList(page, 'Captains', 'captains');
  await page.getByRole('tab', { name: 'Suspended' }).click();
  await capturePage(page, 'empty');
  await captureRecord(page, 'Captains', 'Owen Pruitt', 'captain');
  await captureRecord(page, 'Captains', 'Ingrid Halvorsen', 'renewal');
  await captureDialog(page, 'Verify', 'verify');

  await captureList(page, 'Disputes', 'disputes');
  await captureRecord(page, 'Disputes', 'Denise Brooks', 'order-dispute');
  await captureRecord(page, 'Disputes', 'Joyce Tanaka', 'booking-dispute');
  await clickButton(page, 'Settle');
  await page.getByRole('radio', { name: 'Refund part or all' }).check();
  await fillFields(page, { 'Amount to refund': '9,000' });
  await clickButton(page, 'Settle and close');
  await capturePage(page, 'settle');
  await submitDialog(page, 'Go back');

  await captureList(page, 'Bookings', 'bookings');
  await captureRecord(page, 'Bookings', 'Joyce Tanaka', 'booking');
  await captureList(page, 'Orders', 'orders');
  await captureRecord(page, 'Orders', /^Order/, 'order');
  await captureList(page, 'Payments', 'payments');
  await captureDialog(page, 'Record outcome', 'payment-outcome');
  await captureList(page, 'Refunds', 'refunds');
  await captureList(page, 'Payouts', 'payouts');
  await captureList(page, 'Products', 'products');
  await captureRecord(page, 'Products', /urn/, 'product');
  await captureList(page, 'Guides', 'guides');
  await captureRecord(page, 'Guides', 'California', 'guide');
  await captureList(page, 'Audit log', 'audit');

  await page.context().setOffline(true);
  await captureList(page, 'Captains', 'offline');
});
