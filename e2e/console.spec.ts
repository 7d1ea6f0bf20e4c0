import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { DAY_MS } from '@eight-bells/contract/core/time';
import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { givenCaptain } from '../dev/given/captains';
import { seedOperator } from '../dev/given/console';
import { plainJpeg } from '../dev/given/photos';
import { seedOrder } from '../dev/given/store';
import { clickLink, openMenuItem, signIn, test } from './support/console';
import { expect } from './support/fixtures';
import { clickButton, fillFields } from './support/forms';

async function readGuide(world, stateCode) {
  return (await world.call(null, guideRoutes.listGuides)).items.find(
    (guide) => guide.stateCode === stateCode,
  );
}

test.beforeEach(async ({ world, consolePage }) => signIn(consolePage, world, await seedOperator(world.ctx)));

test('a guide on the second page is edited, previewed and published', async ({
  world,
  consolePage: page,
}) => {
  const original = await readGuide(world, 'WI');
  await openMenuItem(page, 'Guides');
  await clickButton(page, 'Show more');
  await clickLink(page, 'Wisconsin');
  await fillFields(page, { Summary: 'Ask before you go.' });
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Ask before you go.');
  expect(await readGuide(world, 'WI')).toEqual(original);

  await clickButton(page, 'Publish');
  await fillFields(page, { 'Search by state': 'wisc' });
  await expect(page.locator('tbody tr')).toHaveText([/WisconsinPublished by an operator/]);
  expect(await readGuide(world, 'WI')).toEqual({
    ...original,
    summary: 'Ask before you go.',
    updatedAt: expect.any(String),
  });
});

test('a guide is added for a state that has none', async ({ world, consolePage: page }) => {
  await openMenuItem(page, 'Guides');
  await clickLink(page, 'Add a guide');
  await page.getByRole('combobox', { name: 'State' }).click();
  await page.getByRole('option', { name: 'Guam' }).click();
  await clickButton(page.getByRole('region', { name: 'Checklist items' }), 'Add');
  await fillFields(page, {
    Title: 'Guam',
    Summary: 'Federal rules apply.',
    'Distance from shore': '3 nautical miles.',
    Step: 'Ask first.',
    Item: 'Bring the permit',
    Office: 'Guam EPA',
    Source: '40 CFR 229.1',
  });
  await clickButton(page, 'Publish');
  await expect
    .poll(() => readGuide(world, 'GU'))
    .toMatchObject({ permitSteps: ['Ask first.'], offices: ['Guam EPA'] });
});

test('a product is added with a photo and stock', async ({ world, consolePage: page }) => {
  await openMenuItem(page, 'Products');
  await clickLink(page, 'Add a product');
  await fillFields(page, {
    Name: 'Salt urn',
    Description: 'Dissolves.',
    Price: '$1,250.50',
    'In stock': '3',
  });
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'urn.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg() });
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await clickButton(page, 'Save product');
  await expect(page.getByRole('row', { name: /Salt urn/ })).toContainText('For sale');
  expect((await world.call(null, storeRoutes.listProducts)).items).toMatchObject([
    { priceCents: 125_050, maxQty: 3 },
  ]);
});

test('a refund retried by double click after a lost response is made once', async ({
  world,
  consolePage: page,
}) => {
  await seedOrder(world.ctx);
  await openMenuItem(page, 'Orders');
  await clickLink(page, /^Order\s1001/);
  await page.route('**/refund', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await clickButton(page, 'Refund');
  await fillFields(page, { 'Amount to refund': '20' });
  const submitButton = page.getByRole('dialog').getByRole('button', { name: 'Refund' });
  await submitButton.click();
  await expect(page.getByRole('alert')).toContainText('The server did not answer');

  await submitButton.dblclick();
  await expect(page.getByText('The refund is on its way.')).toBeVisible();
  await world.finishJobs();
  expect(world.gateway.listCharges()).toMatchObject([{ refundedCents: 2000 }]);
});

test('a search is kept when the tab changes', async ({ world, consolePage: page }) => {
  await givenCaptain(world.ctx, { name: 'Ana Reyes', verification: 'pending' });
  await givenCaptain(world.ctx, { name: 'Elena Marsh' });
  await openMenuItem(page, 'Captains');
  await fillFields(page, { 'Search by name or email': 'marsh' });
  await expect(page.getByText('Nothing in this list matches.')).toBeVisible();
  await page.getByRole('tab', { name: 'All' }).click();
  await expect(page.locator('tbody tr')).toHaveText([/Elena Marsh/]);
});

test('signing out revokes the token on the server', async ({ world, consolePage: page }) => {
  const token = await page.evaluate(() => localStorage.getItem('console.token'));
  const getStatus = async () => (await world.send({ token }, consoleRoutes.countWaiting)).status;
  expect(await getStatus()).toBe(200);
  await clickButton(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in to the console' })).toBeVisible();
  expect(await getStatus()).toBe(401);
});

test('an expired session returns to the sign-in page', async ({ world, consolePage: page }) => {
  world.clock.advance(DAY_MS);
  await openMenuItem(page, 'Captains');
  await expect(page.getByRole('heading', { name: 'Sign in to the console' })).toBeVisible();
});
