import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { screen } from '@testing-library/react-native';
import { refusal } from '../support/fakeServer';
import { CAPTAIN, FAMILY, sessionOf } from '../support/people';
import { renderApp } from '../support/renderApp';
import { fillFields, pressControl } from '../support/userActions';

test.each([
  ['/profile', 'Profile'],
  ['/profile/name', 'Name'],
  ['/profile/email', 'Email'],
  ['/profile/password', 'Change password'],
  ['/about', 'About Eight Bells'],
  ['/about/privacy', 'Privacy policy'],
  ['/about/terms', 'Terms of use'],
])('%s renders the heading "%s"', async (link, heading) => {
  await renderApp({ signedInAs: FAMILY, link });
  expect(screen.getByRole('heading', { name: heading })).toBeTruthy();
});

test('sign-up writes the token to the token store', async () => {
  const session = sessionOf(FAMILY);
  const app = await renderApp({ link: '/sign-up', replies: [[accountRoutes.signUp, session]] });
  await fillFields({ 'Your name': FAMILY.name, Email: FAMILY.email, Password: 'a long calm harbor' });
  await pressControl('Create account');
  expect(await app.device.tokenStore.read()).toBe(session.token);
});

test('phone sign-in offers one-time-code autofill', async () => {
  await renderApp({ link: '/sign-in/phone', replies: [[accountRoutes.requestSignInCode, undefined]] });
  await fillFields({ 'Phone number': '619 555 0123' });
  await pressControl('Text me a code');
  expect(screen.getByLabelText('Code').props.autoComplete).toBe('one-time-code');
});

test('password reset reuses the address typed at sign-in', async () => {
  await renderApp({ link: '/sign-in', replies: [[accountRoutes.requestResetCode, undefined]] });
  await fillFields({ Email: 'ruth@example.com' });
  await pressControl('Forgot your password?', 'link');
  await pressControl('Email me a code');
  expect(screen.getByText(/If ruth@example.com has an account/)).toBeTruthy();
});

test('a phone number is saved unproved when the server cannot send text messages', async () => {
  const app = await renderApp({
    signedInAs: FAMILY,
    link: '/profile/phone',
    replies: [
      [accountRoutes.requestPhoneCode, refusal('texts_unavailable')],
      [accountRoutes.updateMe, FAMILY],
    ],
  });
  await fillFields({ 'Phone number': '619 555 0123' });
  await pressControl('Continue');
  expect(app.server.callsTo(accountRoutes.updateMe)).toMatchObject([{ body: { phone: '+16195550123' } }]);
});

test('a deletion blocked by a booking links to Bookings', async () => {
  const app = await renderApp({
    signedInAs: FAMILY,
    link: '/profile/delete',
    replies: [[accountRoutes.deleteMe, refusal('account_has_bookings')]],
  });
  await pressControl('Delete my account');
  await pressControl('Yes, delete it');
  await app.wait(1000);
  expect(screen.getByRole('button', { name: 'See my bookings' })).toBeTruthy();
});

test('deletion warns a captain who is owed a payout and has no bank account', async () => {
  const summary = { balanceCents: 81_000, expectedCents: 0, failedCount: 0, account: null };
  await renderApp({
    signedInAs: CAPTAIN,
    link: '/profile/delete',
    replies: [[payoutRoutes.readSummary, summary]],
  });
  expect(await screen.findByText('We still owe you $810')).toBeTruthy();
});
