import { DAY_MS, dayOf, shiftDay } from '@eight-bells/contract/core/time';
import { plainJpeg } from '../dev/given/photos';
import { TEST_BANK } from '../dev/standIns/gateway/testNumbers';
import { runOperatorCommand } from '../dev/world/operatorCommand';
import {
  continueTo,
  fillInsuranceStep,
  fillLicenseStep,
  pickPhotos,
  selectHomeCity,
} from './support/captainForms';
import { payWithCard } from './support/checkout';
import { clickLink, openMenuItem, signIn, submitDialog, test } from './support/console';
import { expect } from './support/fixtures';
import { clickButton, clickButtonContaining, fillFields } from './support/forms';
import { waitForText } from './support/locators';
import { getOfferCard, pickDate } from './support/planning';
import { getBoatCard, searchCity } from './support/search';

const PASSWORD = 'a long calm harbor';
const OPERATOR = { email: 'operator@example.com', password: PASSWORD };

async function signUp(page, name, email) {
  await clickButton(page, 'Sign in');
  await clickLink(page, 'New here? Create an account');
  await fillFields(page, { 'Your name': name, Email: email, Password: PASSWORD });
  await clickButton(page, 'Create account');
  await expect(page.getByRole('tab', { name: 'Find', selected: true })).toBeVisible();
}

async function completeOnboarding(page) {
  await clickButtonContaining(page, 'Become a captain');
  await fillFields(page, { 'Phone number': '(305) 555-0142' });
  await continueTo(page, 'Your license');
  await fillLicenseStep(page);
  await continueTo(page, 'Your insurance');
  await fillInsuranceStep(page);
  await continueTo(page, 'Check and send');
  await clickButton(page, 'Send for review');
  await fillFields(page, {
    'Routing number': TEST_BANK.routingNumber,
    'Account number': TEST_BANK.accountNumber,
    'Account number again': TEST_BANK.accountNumber,
    'Street address': '12 Harbor Way',
    City: 'Miami',
    State: 'FL',
    'ZIP code': '33133',
  });
  await clickButton(page, 'Save bank details');
  await waitForText(page, 'We are reviewing your papers');
}

async function addBoat(page) {
  await clickButton(page, 'Add a boat');
  await fillFields(page, { 'Boat name': 'Kestrel', 'Guest capacity': '12' });
  await continueTo(page, 'Photos');
  await pickPhotos(page, 'Add photos', [await plainJpeg()]);
  await expect(page.getByText('1 of 12 added')).toBeVisible();
  await continueTo(page, 'Boarding and comfort');
  await continueTo(page, 'Services and prices');
  await clickButton(page, 'Add a price');
  await fillFields(page, { 'What it is for': 'Two hours', Amount: '900' });
  await clickButton(page, 'Save price');
  await continueTo(page, 'Departure point');
  await selectHomeCity(page, 'Miami, FL');
  await fillFields(page, { 'Harbor or marina': 'Dinner Key' });
  await continueTo(page, 'Meeting point');
  await fillFields(page, { 'Street address': '3400 Pan American Drive' });
  await clickButton(page, 'Place the pin at the center');
  await continueTo(page, 'What to bring');
  await clickButton(page, 'Add boat');
  await expect(page.getByRole('button', { name: /Kestrel/ })).toBeVisible();
}

test('from an empty database to a payout of the fare less a partial refund and the fee', async ({
  world,
  appUrl,
  openApp,
  consolePage,
}) => {
  test.slow();
  const captain = await openApp();
  const family = await openApp();

  await test.step('the command adds an operator, who signs in', async () => {
    await runOperatorCommand(world.databaseUrl, ['add', OPERATOR.email], OPERATOR.password);
    await signIn(consolePage, world, OPERATOR);
    await expect(consolePage.getByText('Nothing is waiting')).toHaveCount(7);
  });

  await test.step('a captain signs up, onboards and lists a boat', async () => {
    await signUp(captain, 'Elena Marsh', 'elena@example.com');
    await captain.goto(`${appUrl}/profile`);
    await completeOnboarding(captain);
    await captain.goto(`${appUrl}/boats`);
    await addBoat(captain);
  });

  await test.step('search does not find the boat', async () => {
    await signUp(family, 'Ruth Okafor', 'ruth@example.com');
    await searchCity(family, 'Miami, FL');
    await waitForText(family, /^No boats/);
  });

  await test.step('the operator verifies the captain', async () => {
    await consolePage.reload();
    await clickLink(consolePage, /^Captains to review.* 1$/);
    await clickLink(consolePage, 'Elena Marsh');
    await expect(consolePage.getByRole('img', { name: 'Photo of the license' })).toBeVisible();
    await expect(
      consolePage.getByRole('region', { name: 'What to check' }).getByRole('heading', { level: 3 }),
    ).toHaveText(['Every captain', 'More than six guests']);
    await clickButton(consolePage, 'Verify');
    await submitDialog(consolePage, 'Verify');
    await expect(consolePage.getByText('Verified', { exact: true })).toBeVisible();
  });

  await test.step('the family finds the boat and books it', async () => {
    await family.goto(appUrl);
    await searchCity(family, 'Miami, FL');
    await getBoatCard(family, 'Kestrel').click();
    await clickButton(family, 'Request a quote');
    await pickDate(family, shiftDay(dayOf(world.clock.now().toISOString()), 10));
    await fillFields(family, { 'Group size': '8' });
    await clickButton(family, 'Send request');

    await captain.getByRole('tab', { name: 'Inbox' }).click();
    await clickButtonContaining(captain, 'Ruth Okafor');
    await clickButton(captain, 'Send offer');
    await fillFields(captain, { 'Total price': '$900' });
    await clickButton(captain, 'Send offer');

    await clickButton(getOfferCard(family, 'Offer of $900'), 'Accept');
    await payWithCard(family);
  });

  await test.step('the family reports a problem', async () => {
    await clickButton(family, 'Report a problem');
    await fillFields(family, { 'What happened?': 'The trip was cut to <b>one</b> hour.' });
    await clickButton(family, 'Send report');
    await waitForText(family, 'Your report has been sent');
  });

  await test.step('the operator refunds $300', async () => {
    await openMenuItem(consolePage, 'Disputes');
    await clickLink(consolePage, 'Ruth Okafor');
    await expect(consolePage.getByText(/^Offer of \$900/)).toBeVisible();
    await expect(consolePage.getByText('The trip was cut to <b>one</b> hour.')).toBeVisible();
    await clickButton(consolePage, 'Settle');
    await consolePage.getByRole('radio', { name: 'Refund part or all' }).check();
    await fillFields(consolePage, { 'Amount to refund': '$300', Note: 'We have refunded the lost hour.' });
    await submitDialog(consolePage, 'Settle and close');
    await waitForText(family, 'We have refunded the lost hour.');
  });

  await test.step('the captain is paid $540', async () => {
    // The first sweep completes the booking, and the second releases its payout.
    for (const days of [13, 4]) {
      world.clock.advance(days * DAY_MS);
      await world.runSweeps();
    }
    await captain.goto(`${appUrl}/payouts`);
    await captain.getByRole('tab', { name: 'Past' }).click();
    await expect(captain.getByRole('button', { name: /Paid.*−\$60 Your payout \$540/ })).toBeVisible();
    expect(world.gateway.listCharges()).toMatchObject([{ amountCents: 90_000, refundedCents: 30_000 }]);
    expect(world.gateway.ledger.listEntries('payout')).toMatchObject([{ amount: 54_000 }]);
  });
});
