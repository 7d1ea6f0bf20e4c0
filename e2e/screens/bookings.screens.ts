import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { startSession } from '@eight-bells/server/accounts/sessions';
import { givenPerson } from '../../dev/given/accounts';
import { seedBooking } from '../../dev/given/payments';
import { seedRequest } from '../../dev/given/planning';
import { sampleFamily } from '../../dev/sample/accounts';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { sampleLogin } from '../support/sampleLogin';
import { capture } from './capture';

test.use({ sample: true });
test.describe.configure({ timeout: 600_000 });

async function findSampleBooking(world, familyKey, status) {
  const family = { token: await startSession(world.ctx, (await sampleFamily(world.ctx, familyKey)).id) };
  const { items } = await world.call(family, bookingRoutes.listBookings, { query: {} });
  return { family, path: `/bookings/${items.find((booking) => booking.status === status).id}` };
}

async function captureWith(page, name, visibleText) {
  await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  await capture(page, name);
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
  await captureWith(page, 'bookings-list', 'Joan Whitaker');
  await page.getByRole('button', { name: /Evening Star/ }).click();
  await captureWith(page, 'booking-upcoming', 'Before you travel');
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
  await captureWith(tripDay, 'booking-trip-day', 'On the day');
  await goOffline(tripDay);
  await captureWith(tripDay, 'booking-offline', /^Saved/);
  await captureWith(await openSample('alvarez', 'confirmed'), 'booking-changed', 'I have seen this');
  const postponed = await openSample('raman', 'confirmed');
  await captureWith(postponed, 'booking-postponed', 'You proposed');
  await captureWith(await openSample('longName', 'completed'), 'booking-completed', 'Afterward');
  await captureWith(await openSample('oconnell', 'cancelled'), 'booking-cancelled', 'You canceled');
});

test('no bookings, and the first booking', async ({ world, openApp }) => {
  const family = await givenPerson(world.ctx, { emailProved: false });
  const page = await openApp({ as: family, path: '/bookings' });
  await captureWith(page, 'bookings-empty', 'No bookings yet.');
  await seedRequest(world.ctx, { family });
  await seedBooking(world.ctx, { family });
  await page.getByRole('button', { name: /Evening Star/ }).click();
  await captureSection(page, 'booking-after-payment', 'Your captain');
});

test("the captain's screens", async ({ world, openApp, appUrl }) => {
  const page = await openApp({ as: await sampleLogin(world, 'captain'), path: '/captain/bookings' });
  const openSample = async (familyKey, status, subpath = '') =>
    page.goto(appUrl + (await findSampleBooking(world, familyKey, status)).path + subpath);
  await captureWith(page, 'captain-bookings', 'Denise Brooks');

  await openSample('alvarez', 'confirmed');
  await captureWith(page, 'captain-booking', 'Keep the family informed');
  await captureSheet(page, 'captain-booking-weather', 'Weather update');
  await captureSheet(page, 'captain-booking-backup', 'Backup contact');
  await captureSheet(page, 'captain-booking-receipt', 'Receipt');
  await openSample('alvarez', 'confirmed', '/meeting-point');
  await captureWith(page, 'captain-booking-meeting-point', 'Save and tell the family');
  await openSample('alvarez', 'confirmed', '/what-to-bring');
  await captureWith(page, 'captain-booking-what-to-bring', 'Save and tell the family');

  await openSample('raman', 'confirmed');
  await captureSheet(page, 'booking-proposal', 'Review the new date');
  await openSample('raman', 'confirmed', '/new-date');
  await captureWith(page, 'booking-new-date', 'Send proposal');
  await openSample('longName', 'completed', '/record');
  await captureWith(page, 'captain-booking-record', 'Save record');
});
