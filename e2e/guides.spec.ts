import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { waitUntilSaved } from './support/savedData';

test('acceptance 10: a guide viewed earlier renders from cache in airplane mode', async ({
  world,
  openApp,
}) => {
  const page = await openApp();
  await page.getByRole('tab', { name: 'Guides' }).click();
  await page.getByRole('button', { name: 'California' }).click();
  await expect(page.getByText('is not enough in the ocean')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await waitUntilSaved(page, 'guides');

  await goOffline(page);
  await world.stopServer();
  await page.reload();
  await page.getByRole('button', { name: 'California' }).click();

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByText(/^Updated \w+ \d+, \d{4}$/)).toBeVisible();
  await expect(page.getByText('is not enough in the ocean')).toBeVisible();
  await expect(page.getByText('Get a disposition permit (form VS 9)')).toBeVisible();
  await expect(page.getByText('The California disposition permit')).toBeVisible();
});

test('a tablet shows a searched guide beside the list', async ({ openApp }) => {
  const page = await openApp({ path: '/guides', size: 'tabletWide' });
  await page.getByLabel('Find a state').fill('ga');
  await page.getByRole('button', { name: 'Georgia' }).click();
  await expect(page.getByText('Plan the scattering for within 50 days')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Georgia', pressed: true })).toBeVisible();
});
