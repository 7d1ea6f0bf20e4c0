import { givenPerson } from '../../dev/given/accounts';
import { givenCaptain } from '../../dev/given/captains';
import { expect, test } from '../support/fixtures';
import { clickButton, fillFields } from '../support/forms';
import { capture } from './capture';

test.use({ sample: false });

async function capturePath(page, path, heading) {
  await page.goto(new URL(path, page.url()).href);
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await capture(page, `accounts${path.replaceAll('/', '-')}`);
}

test('sign-in, sign-up and password reset', async ({ openApp }) => {
  const page = await openApp();
  await capturePath(page, '/sign-in', 'Sign in');
  await fillFields(page, { Email: 'ruth@example.com', Password: 'not the password' });
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'accounts-sign-in-error');

  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await capture(page, 'accounts-forgot-password');
  await clickButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await capture(page, 'accounts-reset-password');

  await capturePath(page, '/sign-up', 'Create an account');
  await capturePath(page, '/sign-in/phone', 'Sign in by phone');
  await fillFields(page, { 'Phone number': '619 555 0123' });
  await clickButton(page, 'Text me a code');
  await expect(page.getByText('Check your text messages')).toBeVisible();
  await capture(page, 'accounts-phone-code');
});

test("a family's profile", async ({ world, openApp }) => {
  const user = await givenPerson(world.ctx, {
    name: 'Alexandra Konstantinidis-Whitfield',
    email: 'alexandra.konstantinidis-whitfield@example.com',
    emailProved: false,
    phone: '+13035550187',
    password: 'a long calm harbor',
  });
  const page = await openApp({ as: user });
  await capturePath(page, '/profile', 'Profile');
  await clickButton(page, /^Appearance/);
  await capture(page, 'accounts-appearance');
  await capturePath(page, '/profile/name', 'Name');
  await capturePath(page, '/profile/phone', 'Phone number');
  await capturePath(page, '/profile/password', 'Change password');
  await capturePath(page, '/profile/email', 'Email');
  await clickButton(page, 'Email me a code');
  await expect(page.getByText('We sent a code to')).toBeVisible();
  await capture(page, 'accounts-email-code');
});

test("a captain's profile, account deletion and About", async ({ world, openApp }) => {
  const page = await openApp({ as: await givenCaptain(world.ctx), path: '/profile' });
  await expect(page.getByRole('tab', { name: 'Captain' })).toBeVisible();
  await capture(page, 'accounts-profile-captain');
  await capturePath(page, '/profile/delete', 'Delete account');
  await capturePath(page, '/about', 'About Eight Bells');
  await capturePath(page, '/about/privacy', 'Privacy policy');
  await capturePath(page, '/about/terms', 'Terms of use');
});
