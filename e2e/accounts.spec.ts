import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { givenPerson } from '../dev/given/accounts';
import { givenCaptain } from '../dev/given/captains';
import { readLatestCode } from '../dev/standIns/readLatestCode';
import { expect, test } from './support/fixtures';
import { clickButton, fillFields } from './support/forms';
import { getButton } from './support/locators';

const PASSWORD = 'a long calm harbor';

const getSelectedTab = (page, name) => page.getByRole('tab', { name, selected: true });

test('acceptance check 1: a new install signs up, opens Bookings and sees "No bookings yet"', async ({
  openApp,
}) => {
  const page = await openApp();
  await clickButton(page, 'Sign in');
  await page.getByRole('link', { name: 'New here? Create an account' }).click();
  await fillFields(page, { 'Your name': 'Ruth Okafor', Email: ' Ruth@Example.com ', Password: PASSWORD });
  await clickButton(page, 'Create account');

  await expect(getSelectedTab(page, 'Find')).toBeVisible();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(page.getByText('No bookings yet')).toBeVisible();
});

test('a first phone sign-in rejects a wrong code, then asks for a name', async ({ world, openApp }) => {
  const page = await openApp({ path: '/sign-in/phone' });
  await fillFields(page, { 'Phone number': '(619) 555-0123' });
  await clickButton(page, 'Text me a code');
  await expect(page.getByText('We sent a code to (619) 555-0123.')).toBeVisible();
  const code = readLatestCode(world.mailbox, '+16195550123');

  await fillFields(page, { Code: code === '000000' ? '111111' : '000000' });
  await clickButton(page, 'Continue');
  await expect(page.getByText('That is not the code we sent.')).toBeVisible();
  await fillFields(page, { Code: code });
  await clickButton(page, 'Continue');
  await fillFields(page, { 'Your name': 'Lucía Álvarez' });
  await clickButton(page, 'Create account');

  await clickButton(page, 'Profile');
  await expect(page.getByRole('button', { name: 'Name, Lucía Álvarez' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Phone number, (619) 555-0123' })).toBeVisible();
});

test('a password reset follows a failed sign-in and returns to the requested screen', async ({
  world,
  openApp,
}) => {
  const { email } = await givenPerson(world.ctx, { password: PASSWORD });
  const page = await openApp({ path: '/profile' });
  await fillFields(page, { Email: email, Password: 'not the password' });
  await clickButton(page, 'Sign in');
  await expect(page.getByText('That email and password do not match.')).toBeVisible();

  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await clickButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await world.finishJobs();
  await fillFields(page, { Code: readLatestCode(world.mailbox, email), 'New password': 'another quiet bay' });
  await clickButton(page, 'Save and sign in');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

test.describe('Profile', () => {
  async function openProfile(world, openApp) {
    const user = await givenPerson(world.ctx, { password: PASSWORD });
    return { user, page: await openApp({ as: user, path: '/profile' }) };
  }

  async function submitCode(page, world, recipient) {
    await expect(page.getByText('We sent a code to')).toBeVisible();
    await fillFields(page, { Code: readLatestCode(world.mailbox, recipient) });
    await clickButton(page, 'Confirm');
  }

  test('saves a new name', async ({ world, openApp }) => {
    const { user, page } = await openProfile(world, openApp);
    await clickButton(page, /^Name/);
    await fillFields(page, { 'Your name': 'Ruth Alder' });
    await clickButton(page, 'Save');

    await expect(getButton(page, 'Name, Ruth Alder')).toBeVisible();
    expect(await world.call(user, accountRoutes.me)).toMatchObject({ name: 'Ruth Alder' });
  });

  test('proves a new phone number', async ({ world, openApp }) => {
    const { user, page } = await openProfile(world, openApp);
    await clickButton(page, /^Phone number/);
    await fillFields(page, { 'Phone number': '619.555.0142' });
    await clickButton(page, 'Continue');
    await submitCode(page, world, '+16195550142');

    await expect(getButton(page, /^Phone number, \(619\) 555-0142/)).toBeVisible();
    expect(await world.call(user, accountRoutes.me)).toMatchObject({
      phone: '+16195550142',
      phoneProved: true,
    });
  });

  test('changes the address that signs in', async ({ world, openApp }) => {
    const { user, page } = await openProfile(world, openApp);
    await clickButton(page, /^Email/);
    await fillFields(page, { 'New email address': 'alder@example.com', 'Current password': PASSWORD });
    await clickButton(page, 'Continue');
    await submitCode(page, world, 'alder@example.com');

    await expect(getButton(page, /^Email, alder@example\.com/)).toBeVisible();
    const body = { email: 'alder@example.com', password: PASSWORD };
    expect(await world.call(null, accountRoutes.signIn, { body })).toMatchObject({ user: { id: user.id } });
  });

  test('changes the password', async ({ world, openApp }) => {
    const { user, page } = await openProfile(world, openApp);
    await clickButton(page, 'Change password');
    await fillFields(page, { 'Current password': PASSWORD, 'New password': 'another quiet bay' });
    await clickButton(page, 'Save');

    await expect(getButton(page, /^Email/)).toBeVisible();
    const body = { email: user.email, password: 'another quiet bay' };
    expect(await world.call(null, accountRoutes.signIn, { body })).toMatchObject({ user: { id: user.id } });
  });
});

test('captain mode is restored after a restart', async ({ world, openApp }) => {
  const captain = await givenCaptain(world.ctx);
  await world.call(captain, accountRoutes.updateMe, { body: { activeMode: 'family' } });
  const page = await openApp({ as: captain, path: '/profile' });
  await page.getByRole('tab', { name: 'Captain' }).click();
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();

  await page.goto(new URL('/', page.url()).href);
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});

test('deleting the account signs out and revokes the token', async ({ world, openApp }) => {
  const user = await givenPerson(world.ctx);
  const page = await openApp({ as: user, path: '/profile' });
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Yes, delete it');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getSelectedTab(page, 'Find')).toBeVisible();
  expect((await world.send(user, accountRoutes.me)).status).toBe(401);
});
