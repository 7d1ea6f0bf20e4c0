import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { givenPerson } from '../dev/given/accounts';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

test('a sign-in outlasts every kind of lost connection, and ends when the server says so', async ({
  world,
  openApp,
}) => {
  const person = await givenPerson(world.ctx, { name: 'Ruth Okafor', password: 'a long calm harbor' });
  const page = await openApp({ as: person, path: '/profile' });
  const banner = (words) => page.getByRole('status').filter({ hasText: words });
  const shown = (words) => page.getByText(words).first();
  await expect(shown('Ruth Okafor')).toBeVisible();

  await test.step('with no network, a restart opens what was saved', async () => {
    await goOffline(page);
    await expect(banner('You are offline')).toBeVisible();
    await page.reload();
    await expect(banner('You are offline')).toBeVisible();
    await expect(shown('Ruth Okafor')).toBeVisible();
  });

  await test.step('what changed meanwhile appears on reconnecting', async () => {
    await world.call(person, accountRoutes.updateMe, { body: { name: 'Ruth Alder' } });
    await goOnline(page);
    await expect(shown('Ruth Alder')).toBeVisible();
    await expect(banner('You are offline')).toBeHidden();
  });

  await test.step('an unreachable server reads differently, and clears by itself', async () => {
    await world.stopServer();
    await expect(banner('We cannot reach Eight Bells')).toBeVisible();
    await world.startServer();
    await expect(banner('We cannot reach Eight Bells')).toBeHidden({ timeout: 20_000 });
  });

  await test.step('an ended sign-in returns to sign-in, and from there to the same screen', async () => {
    await world.call(person, accountRoutes.signOut, {});
    await page.getByRole('textbox', { name: 'Email' }).fill(person.email);
    await page.getByLabel('Password', { exact: true }).fill('a long calm harbor');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(shown('Ruth Alder')).toBeVisible();
    await expect(page).toHaveURL(/\/profile$/);
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('tab', { name: 'Find', selected: true })).toBeVisible();
  });
});
