import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { DAY_MS } from '@eight-bells/contract/core/time';
import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { screen } from '@testing-library/react-native';
import { NO_ANSWER, page, refusal } from '../support/fakeServer';
import { CAPTAIN, FAMILY } from '../support/people';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';
import { BOOKING_PATH, buildBooking, buildBookingReplies } from './fixtures';

/** Starts on Profile, so that only the background sync loads the booking. */
async function renderSyncedApp(signedInAs = FAMILY) {
  const bookings = [buildBooking()];
  const app = await renderApp({ signedInAs, link: '/profile', replies: buildBookingReplies(bookings) });
  const triggerSync = () => app.socket.receive('changed', { paths: ['/bookings'] });
  const updateBooking = (overrides) => {
    bookings[0] = buildBooking(overrides);
    return triggerSync();
  };
  return { ...app, bookings, triggerSync, updateBooking };
}

const CANCELLATION = {
  status: 'refunded',
  cancelledAt: '2026-01-06T09:00:00-08:00',
  cancelledAtZone: 'PST',
  cancelledBy: 'captain',
  refundCents: 90_000,
  meeting: null,
};

describe('offline bookings', () => {
  test('a booking and a guide are readable after a failed refresh and an offline restart 30 days later', async () => {
    const app = await renderApp({
      signedInAs: FAMILY,
      link: BOOKING_PATH,
      replies: buildBookingReplies([buildBooking()]),
    });
    await pressControl(/Guide for California/);
    for (const route of [bookingRoutes.listBookings, bookingRoutes.readBooking, guideRoutes.listGuides]) {
      app.server.reply(route, refusal('server_fault'));
    }
    await app.socket.receive('changed', { paths: ['/'] });
    await app.setConnection('offline');
    await app.wait(1000);
    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    await app.restart({ link: BOOKING_PATH });

    expect(screen.getByText('Dock B, Slip 14')).toBeOnTheScreen();
    expect(screen.getByText('Saved about 1 month ago')).toBeOnTheScreen();
    await pressControl(/Guide for California/);
    expect(screen.getByText('Ask for form VS 9.')).toBeOnTheScreen();
  });

  test.each([
    { role: 'family', user: FAMILY, link: '/bookings' },
    { role: 'captain', user: CAPTAIN, link: '/captain/bookings' },
  ])('the $role reaches an unopened booking while no request is answered', async ({ user, link }) => {
    const app = await renderSyncedApp(user);
    for (const [route] of buildBookingReplies([])) app.server.reply(route, NO_ANSWER);
    await app.restart({ link });
    await pressControl(/Evening Star/);
    expect(screen.getByText('Take the blue gate.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('a booking cancelled while unopened is no longer saved as confirmed', async () => {
    const app = await renderSyncedApp();
    await app.updateBooking(CANCELLATION);
    await app.setConnection('offline');
    await app.restart({ link: BOOKING_PATH });
    expect(screen.getByText('The captain canceled the booking.')).toBeOnTheScreen();
    expect([...app.device.savedData.values.values()].join()).not.toContain('blue gate');
  });

  test('a booking missing from both lists is removed from storage', async () => {
    const app = await renderSyncedApp();
    await app.wait(1000);
    expect([...app.device.savedData.values.values()].join()).toContain('blue gate');
    app.server.reply(bookingRoutes.listBookings, page([]));
    await app.triggerSync();
    await app.wait(1000);
    expect([...app.device.savedData.values.values()].join()).not.toContain('blue gate');
  });
});

describe('the dock photo', () => {
  test('is downloaded once', async () => {
    const app = await renderSyncedApp();
    await app.triggerSync();
    expect(app.device.keptFiles.download).toHaveBeenCalledTimes(1);
  });

  test('is deleted after cancellation', async () => {
    const app = await renderSyncedApp();
    expect(app.device.keptFiles.names.size).toBe(1);
    await app.updateBooking(CANCELLATION);
    expect(app.device.keptFiles.names.size).toBe(0);
  });
});

describe('local notifications', () => {
  const listScheduled = ({ device }) => device.reminders.replaceAll.mock.lastCall[0];

  test('follow a new date, a week and a day before its start', async () => {
    const app = await renderSyncedApp();
    await app.updateBooking({ daysAhead: 50 });
    const startMs = Date.parse(app.bookings[0].startTime);
    expect(listScheduled(app)).toMatchObject([
      { at: new Date(startMs - 7 * DAY_MS), path: BOOKING_PATH },
      { at: new Date(startMs - DAY_MS), path: BOOKING_PATH },
    ]);
  });

  test('are removed after cancellation', async () => {
    const app = await renderSyncedApp();
    await app.updateBooking(CANCELLATION);
    expect(listScheduled(app)).toEqual([]);
  });
});
