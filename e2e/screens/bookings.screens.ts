import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { startSession } from '@eight-bells/server/accounts/sessions';
import { givenPerson } from '../../dev/given/accounts';
import { seedBooking } from '../../dev/given/payments';
import { seedRequest } from '../../dev/given/planning';
import { sampleFamily } from '../../dev/sample/accounts';
import { test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { sampleLogin } from '../support/sampleLogin';
import { capture, captureWithText } from './capture';

test.use({ sample: true });
test.describe.configure({ timeout: 600_000 });

async function findSampleBooking(world, familyKey, status) {
  const family = { token: await startSession(world.ctx, (await sampleFamily(world.ctx, familyKey)).id) };
  const { items } = await world.call(family, bookingRoutes.listBookings, { query: {} });
  return { family, path: `/bookings/${items.find((booking) => booking.status === status).id}` };
}

async function captureSection(page, name, heading) {
  await page.getByRole('heading', { name: heading }).evaluate((element) => element.scrollIntoView());
  await capture(page, name);
}

async function captureSheet(page, name, buttonName) {
  await page.getByRole('button', { name: buttonName }).click();
  await capture(page, name);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}

test("the family's list and upcoming booking", async ({ world, openApp }) => {
  const page = await openApp({ as: await sampleLogin(world, 'family'), path: '/bookings' });
  await captureWithText(page, 'bookings-list', 'Joan Whitaker');
  await page.getByRole('button', { name: /Evening Star/ }).click();
  await captureWithText(page, 'booking-upcoming', 'Before you travel');
  await captureSection(page, 'booking-contact', 'Your captain');
  await captureSection(page, 'booking-meeting-point', 'Meeting point');
  await captureSection(page, 'booking-rows', 'Guests and reminders');
  await captureSheet(page, 'booking-family-phone', 'Your number for the day');
  await captureSheet(page, 'booking-terms', 'What was agreed');
  await captureSheet(page, 'booking-cancel', 'Cancel booking');
});

test("the family's other states", async ({ world, openApp }) => {
  async function openSample(familyKey, status) {
    const { family, path } = await findSampleBooking(world, familyKey, status);
    return openApp({ as: family, path });
  }
  const tripDay = await openSample('brooks', 'confirmed');
  await captureWithText(tripDay, 'booking-trip-day', 'On the day');
  await goOffline(tripDay);
  await captureWithText(tripDay, 'booking-offline', /^Saved/);
  await captureWithText(await openSample('alvarez', 'confirmed'), 'booking-changed', 'I have seen this');
  const postponed = await openSample('raman', 'confirmed');
  await captureWithText(postponed, 'booking-postponed', 'You proposed');
  await captureWithText(await openSample('longName', 'completed'), 'booking-completed', 'Afterward');
  await captureWithText(await openSample('oconnell', 'cancelled'), 'booking-cancelled', 'You canceled');
});

test('no bookings, and the first booking', async ({ world, openApp }) => {
  const family = await givenPerson(world.ctx, { emailProved: false });
  const page = await openApp({ as: family, path: '/bookings' });
  await captureWithText(page, 'bookings-empty', 'No bookings yet.');
  await seedRequest(world.ctx, { family });
  await seedBooking(world.ctx, { family });
  await page.getByRole('button', { name: /Evening Star/ }).click();
  await captureSection(page, 'booking-after-payment', 'Your captain');
});

test("the captain's screens", async ({ world, openApp, appUrl }) => {
  const page = await openApp({ as: await sampleLogin(world, 'captain'), path: '/captain/bookings' });
  const openSample = async (familyKey, status, subpath = '') =>
    page.goto(appUrl + (await findSampleBooking(world, familyKey, status)).path + subpath);
  await captureWithText(page, 'captain-bookings', 'Denise Brooks');

  await openSample('alvarez', 'confirmed');
  await captureWithText(page, 'captain-booking', 'Keep the family informed');
  await captureSheet(page, 'captain-booking-weather', 'Weather update');
  await captureSheet(page, 'captain-booking-backup', 'Backup contact');
  await captureSheet(page, 'captain-booking-receipt', 'Receipt');
  await openSample('alvarez', 'confirmed', '/meeting-point');
  await captureWithText(page, 'captain-booking-meeting-point', 'Save and tell the family');
  await openSample('alvarez', 'confirmed', '/what-to-bring');
  await captureWithText(page, 'captain-booking-what-to-bring', 'Save and tell the family');

  await openSample('raman', 'confirmed');
  await captureSheet(page, 'booking-proposal', 'Review the new date');
  await openSample('raman', 'confirmed', '/new-date');
  await captureWithText(page, 'booking-new-date', 'Send proposal');
  await openSample('longName', 'completed', '/record');
  await captureWithText(page, 'captain-booking-record', 'Save record');
});
