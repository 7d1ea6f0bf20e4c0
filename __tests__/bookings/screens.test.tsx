import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { getBookingPhase } from '../../src/features/bookings/bookingPhase';
import { buildTripRecordSchema } from '../../src/features/bookings/tripRecordSchema';
import { CAPTAIN, FAMILY } from '../support/people';
import { renderApp, settle } from '../support/renderApp';
import { BOOKING_PATH, buildBooking, buildBookingReplies } from './fixtures';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

beforeEach(() => jest.mocked(setStringAsync).mockClear());

const pressByLabel = (label) => settle(() => fireEvent.press(screen.getByLabelText(label)));

const renderTripDay = (signedInAs = FAMILY, link = BOOKING_PATH) =>
  renderApp({ signedInAs, link, replies: buildBookingReplies([buildBooking({ daysAhead: 0 })]) });

describe('links to other apps', () => {
  test.each([
    {
      button: 'Open in Maps',
      ios: 'https://maps.apple.com/?ll=32.7152,-117.2268&q=Pier%205%20North%20%26%20Bay%20St',
      android: 'geo:32.7152,-117.2268?q=32.7152,-117.2268(Pier%205%20North%20%26%20Bay%20St)',
    },
    {
      button: 'Directions',
      ios: 'https://maps.apple.com/?daddr=32.7152,-117.2268',
      android: 'https://www.google.com/maps/dir/?api=1&destination=32.7152,-117.2268',
    },
    { button: 'Call', ios: 'tel:+16195550123', android: 'tel:+16195550123' },
    { button: 'Text Tomas Reyes', ios: 'sms:+16195550123', android: 'sms:+16195550123' },
  ])("$button opens the platform's URL", async ({ button, ...expectedUrls }) => {
    await renderTripDay();
    await pressByLabel(button);
    expect(openURL).toHaveBeenLastCalledWith(expectedUrls[Platform.OS]);
  });

  test('a device that cannot call copies the number', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    jest.mocked(canOpenURL).mockResolvedValueOnce(false);
    await renderTripDay();
    await pressByLabel('Call');
    expect(setStringAsync).toHaveBeenCalledWith('(619) 555-0123');
    expect(screen.getByText(/cannot make calls/)).toBeOnTheScreen();
  });

  test('a dismissed call prompt copies nothing', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    jest.mocked(canOpenURL).mockResolvedValueOnce(true);
    await renderTripDay();
    await pressByLabel('Call');
    expect(setStringAsync).not.toHaveBeenCalled();
  });
});

test('the Bookings tab has an empty state', async () => {
  await renderApp({ signedInAs: FAMILY, link: '/bookings', replies: buildBookingReplies([]) });
  expect(screen.getByText('No bookings yet.')).toBeOnTheScreen();
});

test.each([
  { path: 'meeting-point', fieldLabel: 'Slip' },
  { path: 'what-to-bring', fieldLabel: 'Item 1' },
  { path: 'new-date', fieldLabel: 'Start time: 9:00 AM' },
  { path: 'record', fieldLabel: 'Latitude' },
])("the captain's $path form renders", async ({ path, fieldLabel }) => {
  await renderTripDay(CAPTAIN, `${BOOKING_PATH}/${path}`);
  expect(await screen.findByLabelText(fieldLabel)).toBeOnTheScreen();
});

test.each([
  { harborTime: '00:00:00', offsetMs: -1, expectedPhase: 'preparing' },
  { harborTime: '00:00:00', offsetMs: 0, expectedPhase: 'tripDay' },
  { harborTime: '23:59:59', offsetMs: 0, expectedPhase: 'tripDay' },
  { harborTime: '23:59:59', offsetMs: 1000, expectedPhase: 'afterTrip' },
])(
  'the phase at $harborTime plus $offsetMs ms is $expectedPhase',
  ({ harborTime, offsetMs, expectedPhase }) => {
    const booking = buildBooking();
    expect(getBookingPhase(booking, Date.parse(`${booking.date}T${harborTime}-08:00`) + offsetMs)).toBe(
      expectedPhase,
    );
  },
);

test('a trip record with only a latitude requires the longitude', () => {
  const { error } = buildTripRecordSchema(buildBooking()).safeParse({
    lat: '32.6',
    lng: ' ',
    localTime: '',
    epaFiler: null,
  });
  expect(error.issues).toMatchObject([{ path: ['lng'], message: 'required' }]);
});
