import { DAY_MS } from '@eight-bells/contract/core/time';
import { rejectCaptain, verifyCaptain } from '@eight-bells/server/captains/review';
import { readCaptain } from '@eight-bells/server/captains/readCaptain';
import { submitCredentials } from '@eight-bells/server/captains/submitCredentials';
import { suspendCaptain } from '@eight-bells/server/captains/suspension';
import { papers } from '@eight-bells/contract/captains/profile';
import { givenPerson } from '../../dev/given/accounts';
import { continueTo, fillInsuranceStep, fillLicenseStep } from '../support/captainForms';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox, getVisibleText } from '../support/locators';
import { capture } from './capture';

test.use({ sample: false });

test('each onboarding step and each verification status', async ({ world, openApp }) => {
  const { ctx } = world;
  const person = await givenPerson(ctx);
  const captainId = person.id;
  const page = await openApp({ as: person, path: '/captain/onboarding' });
  async function captureStatus(name, expectedTitle) {
    await expect(getVisibleText(page, expectedTitle)).toBeVisible();
    await capture(page, `captain-status-${name}`);
  }

  await getTextbox(page, 'Phone number').fill('(619) 555-0142');
  await capture(page, 'captain-onboarding-contact');
  await continueTo(page, 'Your license');
  await fillLicenseStep(page);
  await capture(page, 'captain-onboarding-license');
  await continueTo(page, 'Your insurance');
  await getButton(page, 'Continue').click();
  await capture(page, 'captain-onboarding-insurance-errors');
  await fillInsuranceStep(page);
  await continueTo(page, 'Check and send');
  await capture(page, 'captain-onboarding-review');
  await getButton(page, 'Send for review').click();
  await expect(getTextbox(page, 'Routing number')).toBeVisible();
  await capture(page, 'captain-onboarding-payout');
  await getButton(page, 'Do this later').click();
  await captureStatus('pending', 'We are reviewing your papers');

  const profile = await readCaptain(ctx, captainId);
  const reason = 'The certificate names another vessel. Please send the page that lists your boat.';
  await rejectCaptain(ctx, { captainId, submissionId: profile.submissionId, reason });
  await captureStatus('rejected', 'We could not verify your papers');

  const policyExpiry = new Date(Date.now() + 60 * DAY_MS).toISOString().slice(0, 10);
  const submissionId = await submitCredentials(ctx, captainId, { ...papers.parse(profile), policyExpiry });
  await verifyCaptain(ctx, { captainId, submissionId });
  await captureStatus('verified', 'You are verified');

  world.clock.advance(65 * DAY_MS);
  await world.runSweeps();
  await captureStatus('expired', 'Your insurance has expired');

  await suspendCaptain(ctx, { captainId, reason: 'We are looking into a report about a trip.' });
  await captureStatus('suspended', 'Your listings are suspended');
});
