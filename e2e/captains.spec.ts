import { captainRoutes } from '@eight-bells/contract/captains/routes';
import { DAY_MS } from '@eight-bells/contract/core/time';
import { verifyCaptain } from '@eight-bells/server/captains/review';
import { givenPerson, unusedPhone } from '../dev/given/accounts';
import { givenBoat, givenCaptain } from '../dev/given/captains';
import { TEST_BANK } from '../dev/standIns/gateway/testNumbers';
import { continueTo, fillInsuranceStep, fillLicenseStep } from './support/captainForms';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox, getVisibleText } from './support/locators';

test('a user becomes a captain with a payout account, and sees the verification arrive', async ({
  world,
  openApp,
}) => {
  const person = await givenPerson(world.ctx);
  const page = await openApp({ as: person, path: '/profile' });
  await getButton(page, /Become a captain/).click();
  await getTextbox(page, 'Phone number').fill('(619) 555-0142');
  await continueTo(page, 'Your license');
  await fillLicenseStep(page);
  await continueTo(page, 'Your insurance');
  await fillInsuranceStep(page);
  await continueTo(page, 'Check and send');
  await getButton(page, 'Send for review').click();

  const bankDetails = {
    'Routing number': TEST_BANK.routingNumber,
    'Account number': TEST_BANK.accountNumber,
    'Account number again': TEST_BANK.accountNumber,
    'Street address': '12 Harbor Way',
    City: 'San Diego',
    State: 'CA',
    'ZIP code': '92106',
  };
  for (const [label, value] of Object.entries(bankDetails)) await getTextbox(page, label).fill(value);
  await getButton(page, 'Save bank details').click();
  await expect(getVisibleText(page, 'We are reviewing your papers')).toBeVisible();

  const profile = await world.call(person, captainRoutes.profile);
  expect(profile).toMatchObject({ licenceNumber: 'MMC 5520384', payoutAccountId: expect.any(String) });
  await verifyCaptain(world.ctx, { captainId: person.id, submissionId: profile.submissionId });
  await expect(getVisibleText(page, 'You are verified')).toBeVisible();
  await getButton(page, /Your boats/).click();
  await expect(page.getByText('No boats yet')).toBeVisible();
});

test('the onboarding draft returns after the app is killed behind the camera', async ({
  world,
  openApp,
  appUrl,
}) => {
  const person = await givenPerson(world.ctx, { phone: unusedPhone() });
  const page = await openApp({ as: person, path: '/captain/onboarding' });
  await continueTo(page, 'Your license');
  await fillLicenseStep(page);
  await continueTo(page, 'Your insurance');
  await getTextbox(page, 'Insurer').fill('Fairlead Marine');

  await page.evaluate(() => {
    window.eightBells.photoPicker = { pick: () => new Promise(() => (window.isCameraOpen = true)) };
  });
  await getButton(page, /insurance certificate: Add a photo/).click();
  await getButton(page, 'Take a photo').click();
  await page.waitForFunction(() => window.isCameraOpen);
  await page.goto(appUrl);

  await expect(getTextbox(page, 'Insurer')).toHaveValue('Fairlead Marine');
  await getButton(page, 'Back').click();
  await expect(getTextbox(page, 'License number')).toHaveValue('MMC 5520384');
  const licensePhoto = page.getByRole('img', { name: 'Photo of your license' });
  await expect(licensePhoto).not.toHaveJSProperty('naturalWidth', 0);
});

test('a rejected captain reads the reason and resubmits', async ({ world, openApp }) => {
  const captain = await givenCaptain(world.ctx, { verification: 'rejected' });
  const page = await openApp({ as: captain, path: '/boats' });
  await expect(page.getByText('The photo of the license is too dark to read.')).toBeVisible();
  await getButton(page, 'Correct and resend').click();
  await getTextbox(page, 'License number').fill('MMC 7');
  await continueTo(page, 'Your insurance');
  await continueTo(page, 'Check and send');
  await getButton(page, 'Send for review').click();
  await expect(getVisibleText(page, 'We are reviewing your papers')).toBeVisible();
  expect(await world.call(captain, captainRoutes.profile)).toMatchObject({ licenceNumber: 'MMC 7' });
});

test('a captain renews an expiring policy, and the boat stays listed', async ({ world, openApp }) => {
  const policyExpiry = new Date(Date.now() + 20 * DAY_MS).toISOString().slice(0, 10);
  const { captain } = await givenBoat(world.ctx, {
    captain: await givenCaptain(world.ctx, { policyExpiry }),
  });
  const page = await openApp({ as: captain, path: '/boats' });
  await getButton(page, 'Send your new policy').click();
  await continueTo(page, 'Your insurance');
  await fillInsuranceStep(page);
  await continueTo(page, 'Check and send');
  await getButton(page, 'Send for review').click();
  await expect(getVisibleText(page, 'We are reviewing your new papers')).toBeVisible();
  await expect(getButton(page, /Evening Star/)).toContainText('Listed');
});
