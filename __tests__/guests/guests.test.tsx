import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { screen } from '@testing-library/react-native';
import { t } from '../../src/i18n/t';
import { BOOKING_PATH, buildBooking, buildBookingReplies } from '../bookings/fixtures';
import { FAMILY } from '../support/people';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const GUEST_URL = 'http://127.0.0.1/trip/0123456789abcdef0123456789abcdef';

function renderBooking({ url = GUEST_URL, ...overrides } = {}) {
  const replies = [...buildBookingReplies([buildBooking(overrides)]), [guestRoutes.readLink, { url }]];
  return renderApp({ signedInAs: FAMILY, link: BOOKING_PATH, replies });
}

test('an existing link can be shared after an offline restart', async () => {
  const app = await renderBooking();
  await app.setConnection('offline');
  await app.restart({ link: BOOKING_PATH });
  await pressControl(/^Share with family/);
  await pressControl('Share the link');
  expect(app.device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(GUEST_URL));
});

test('creating a link offline shows an error and shares nothing', async () => {
  const app = await renderBooking({ url: null });
  await app.setConnection('offline');
  await pressControl(/^Share with family/);
  await pressControl('Share the link');
  expect(screen.getByText(t('shell.failure.offline'))).toBeOnTheScreen();
  expect(app.device.sharing.shareText).not.toHaveBeenCalled();
});

test('a dismissed prompt stays dismissed after a restart', async () => {
  const app = await renderBooking({ revision: 1 });
  await pressControl('Tell your guests');
  await pressControl('I have told them');
  await app.restart({ link: BOOKING_PATH });
  expect(screen.getByText('Share with family')).toBeOnTheScreen();
  expect(screen.queryByText('Tell your guests')).toBeNull();
});
