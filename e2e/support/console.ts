import { readLatestCode } from '../../dev/standIns/readLatestCode';
import { test as base, expect } from './fixtures';
import { clickButton, fillFields } from './forms';

/** `consolePage` is a desktop browser on the sign-in page. The test fails on any error or external request. */
export const test = base.extend({
  consolePage: async ({ browser, world }, use, testInfo) => {
    const context = await browser.newContext({
      viewport: { width: 1366, height: 900 },
      reducedMotion: 'reduce',
    });
    const page = await context.newPage();
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('request', (request) => request.url().startsWith(world.url) || problems.push(request.url()));
    await page.exposeFunction('reportViolation', (directive) => problems.push(`CSP violation: ${directive}`));
    await page.addInitScript(() => {
      document.addEventListener('securitypolicyviolation', (event) =>
        window.reportViolation(event.violatedDirective),
      );
    });
    await page.goto(`${world.url}/console`);
    await use(page);
    if (testInfo.status !== 'passed') await page.screenshot({ path: testInfo.outputPath('console.png') });
    await context.close();
    expect(problems, 'uncaught errors, CSP violations and external requests').toEqual([]);
  },
});

export async function requestCode(page, { email, password }) {
  await fillFields(page, { Email: email, Password: password });
  await clickButton(page, 'Email me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function submitCode(page, world, { email }) {
  await fillFields(page, { Code: readLatestCode(world.mailbox, email) });
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('link', { name: /Captains to review/ })).toBeVisible();
}

export async function signIn(page, world, credentials) {
  await requestCode(page, credentials);
  await submitCode(page, world, credentials);
}

export const openMenuItem = (page, name) => page.getByRole('menuitem', { name }).click();

export const clickLink = (page, name) => page.getByRole('link', { name }).first().click();

/** Clicks the open dialog's button `name` and waits for the dialog to close. */
export async function submitDialog(page, name) {
  await clickButton(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog')).toBeHidden();
}
