import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { calendarRoutes } from '@eight-bells/contract/calendar/routes';
import { captainRoutes } from '@eight-bells/contract/captains/routes';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { describeCaptainStatus } from '../../src/features/captains/captainStatus';
import { NO_ANSWER, page, refusal } from '../support/fakeServer';
import { CAPTAIN, FAMILY } from '../support/people';
import { renderApp, settle, SHEET_DISMISSAL_MS } from '../support/renderApp';
import { fillFields, pressControl } from '../support/userActions';
import { BOAT, MONTH, PROFILE } from './fixtures';

const renderAsCaptain = (link) =>
  renderApp({
    signedInAs: CAPTAIN,
    link,
    replies: [
      [captainRoutes.profile, PROFILE],
      [boatRoutes.list, page([BOAT])],
      [boatRoutes.read, BOAT],
      [boatRoutes.update, BOAT],
      [calendarRoutes.month, MONTH],
    ],
  });

test.each([
  ['verified', {}],
  ['verified', { policyExpiry: '2031-11-07' }],
  ['expiring', { policyExpiry: '2031-11-06' }],
  ['expired', { verification: 'expired' }],
  ['pending', { verification: 'pending', awaitsReview: true }],
  ['pending', { verification: 'expired', awaitsReview: true }],
  ['rejected', { verification: 'rejected', rejectionReason: 'Blurred.' }],
  ['renewalPending', { awaitsReview: true }],
  ['renewalRejected', { rejectionReason: 'Blurred.' }],
  ['suspended', { suspended: true, awaitsReview: true }],
])('the status is %s for a profile with %j', (expectedStatus, changes) => {
  expect(describeCaptainStatus({ ...PROFILE, ...changes }).status).toBe(expectedStatus);
});

test.each([
  ['/captain/status', 'You are verified'],
  ['/captain/papers', 'Your license'],
  ['/boats', 'Deactivated'],
  ['/captain/boats/new', 'Step 1 of 7'],
  [`/captain/boats/${BOAT.id}`, 'What families see'],
  [`/captain/boats/${BOAT.id}/comfort`, 'How guests board'],
  [`/captain/boats/${BOAT.id}/pricing`, 'Two hours'],
  [`/captain/boats/${BOAT.id}/departure`, 'Home city'],
  [`/captain/boats/${BOAT.id}/meeting`, '20 minutes before the start'],
  [`/captain/boats/${BOAT.id}/packing`, 'Add an item'],
])('%s renders', async (link, expectedText) => {
  await renderAsCaptain(link);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('onboarding', () => {
  async function openCameraOnLicenseStep(photoPicker) {
    const app = await renderApp({ signedInAs: FAMILY, link: '/captain/onboarding', device: { photoPicker } });
    await fillFields({ 'Phone number': '619 555 0142' });
    await pressControl('Continue');
    await pressControl(/Add a photo/);
    await pressControl('Take a photo');
    await app.wait(SHEET_DISMISSAL_MS);
    return app;
  }

  if (Platform.OS === 'android') {
    test('the Back button returns to the previous step', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderApp({ signedInAs: FAMILY, link: '/captain/onboarding' });
      await fillFields({ 'Phone number': '619 555 0142' });
      await pressControl('Continue');
      const [, handleBackPress] = addEventListener.mock.lastCall;
      await settle(handleBackPress);
      expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('619 555 0142');
    });
  }

  test('a denied camera permission offers Settings', async () => {
    const { device } = await openCameraOnLicenseStep({ pick: async () => ({ outcome: 'denied' }) });
    await pressControl('Open Settings');
    expect(device.openSettings).toHaveBeenCalled();
  });

  test('a photo taken while the app was killed is in the reopened form', async () => {
    const app = await openCameraOnLicenseStep({
      pick: NO_ANSWER,
      recoverPendingPhoto: async () => ({ uri: 'file:///cache/taken.jpg', width: 4, height: 3 }),
    });
    await app.restart();
    expect(await screen.findByRole('button', { name: 'Photo of your license: Replace' })).toBeOnTheScreen();
  });
});

describe('editing a boat', () => {
  const BASICS_LINK = `/captain/boats/${BOAT.id}/basics`;

  test('saving a section does not reactivate the boat', async () => {
    const { server } = await renderAsCaptain(BASICS_LINK);
    await fillFields({ 'Boat name': 'Kestrel' });
    await pressControl('Save changes');
    expect(server.callsTo(boatRoutes.update)[0].body).toMatchObject({ name: 'Kestrel', active: false });
  });

  test('an unsaved edit survives a restart', async () => {
    const app = await renderAsCaptain(BASICS_LINK);
    await fillFields({ 'Boat name': 'Kestrel' });
    await app.restart({ link: BASICS_LINK });
    expect(await screen.findByDisplayValue('Kestrel')).toBeOnTheScreen();
  });

  test('a half-typed price survives a restart', async () => {
    const link = `/captain/boats/${BOAT.id}/pricing`;
    const app = await renderAsCaptain(link);
    await pressControl('Add a price');
    await fillFields({ 'What it is for': 'Sunset trip' });
    await app.restart({ link });
    await app.wait(SHEET_DISMISSAL_MS);
    await pressControl('Add a price');
    expect(screen.getByDisplayValue('Sunset trip')).toBeOnTheScreen();
  });

  test('a discarded edit does not return', async () => {
    const app = await renderAsCaptain(BASICS_LINK);
    await fillFields({ 'Boat name': 'Kestrel' });
    await pressControl('Back');
    await pressControl('Discard');
    await app.wait(SHEET_DISMISSAL_MS);
    await app.openLink(BASICS_LINK);
    expect(screen.getByDisplayValue('Evening Star')).toBeOnTheScreen();
  });

  test('a failed photo upload can be retried', async () => {
    const app = await renderAsCaptain(`/captain/boats/${BOAT.id}/photos`);
    app.server.reply(photoRoutes.upload, refusal('server_fault'));
    await pressControl('Add photos');
    await pressControl('Choose from your photos');
    await app.wait(SHEET_DISMISSAL_MS);
    app.server.reply(photoRoutes.upload, { url: '/photos/00000000-0000-4000-8000-0000000000a2' });
    await pressControl('Try again');
    expect(screen.getByText('2 of 12 added')).toBeOnTheScreen();
  });
});

test('a refused block shows the reason and leaves the day open', async () => {
  const { server } = await renderAsCaptain('/calendar');
  server.reply(calendarRoutes.block, refusal('calendar_day_held'));
  await pressControl('Wednesday, October 15, 2031');
  expect(screen.getByText(/A family is paying for this day now/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wednesday, October 15, 2031' })).toBeOnTheScreen();
});
