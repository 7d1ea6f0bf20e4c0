import { formatDay, HOUR_MS } from '@eight-bells/contract/core/time';
import { givenPerson } from '../dev/given/accounts';
import { givenBoat, HARBORS } from '../dev/given/captains';
import { seedBooking } from '../dev/given/payments';
import { expect, test } from './support/fixtures';
import { clickButtonContaining, fillFields } from './support/forms';
import { getVisibleText, waitForText } from './support/locators';
import { goOffline } from './support/network';

const setHoursFromStart = (world, booking, hours) =>
  world.clock.moveTo(new Date(new Date(booking.startTime).getTime() + hours * HOUR_MS));

test('acceptance 8: cancelling 10 days ahead shows the amount first and refunds in full', async ({
  world,
  openApp,
}) => {
  const booking = await seedBooking(world.ctx, { daysAhead: 10 });
  const page = await openApp({ as: booking.family, path: '/bookings', size: 'tabletWide' });
  await clickButtonContaining(page, 'Cancel booking');
  await expect(page.getByRole('dialog').getByText('$900')).toBeVisible();
  await clickButtonContaining(page, 'Yes, cancel the booking');

  await waitForText(page, /^Refunded$/);
  await waitForText(page, '$900 was refunded to your card');
  await waitForText(page, 'No upcoming bookings');
  await expect(page.getByText('Slip 14')).toHaveCount(0);
  expect(world.gateway.listCharges()).toMatchObject([{ refundedCents: 90_000 }]);
});

test('a refund that drops while the sheet is open needs a second confirmation', async ({
  world,
  openApp,
}) => {
  const booking = await seedBooking(world.ctx, { daysAhead: 10 });
  const page = await openApp({ as: booking.family, path: `/bookings/${booking.id}` });
  await clickButtonContaining(page, 'Cancel booking');
  setHoursFromStart(world, booking, -167);
  await clickButtonContaining(page, 'Yes, cancel the booking');
  await expect(page.getByRole('alert')).toContainText('The refund has changed to $450');

  await clickButtonContaining(page, 'Yes, cancel the booking');
  await waitForText(page, '$450 was refunded to your card');
});

test('on the day, a small phone shows the arrival time, Call and Directions without scrolling', async ({
  world,
  openApp,
}) => {
  const booking = await seedBooking(world.ctx, {
    inMemoryOf: 'Commander Theodoros Konstantinidis-Whitfield',
  });
  setHoursFromStart(world, booking, -2);
  const page = await openApp({ as: booking.family, path: `/bookings/${booking.id}`, size: 'smallPhone' });
  await expect(getVisibleText(page, /^8:40 AM/).first()).toBeInViewport({ ratio: 1 });
  for (const name of ['Call', 'Directions']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test("the captain's record of the trip appears in the family's booking", async ({ world, openApp }) => {
  const booking = await seedBooking(world.ctx);
  setHoursFromStart(world, booking, 3);
  const path = `/bookings/${booking.id}`;
  const captain = await openApp({ as: booking.captain, path });
  await clickButtonContaining(captain, 'Mark as completed');
  await fillFields(captain, { Latitude: '32° 37.5′ N', Longitude: '117 19.8' });
  await clickButtonContaining(captain, 'Time at that position');
  await clickButtonContaining(captain, 'Done');
  await captain.getByRole('radio', { name: 'The family does' }).click();
  await clickButtonContaining(captain, 'Mark as completed');
  await waitForText(captain, 'The family files it.');

  const family = await openApp({ as: booking.family, path });
  for (const text of [
    '32.62500, -117.33000',
    `${formatDay(booking.date, 'long')} at 9:00 AM`,
    'You file it',
  ]) {
    await waitForText(family, text);
  }
});

test('9:00 AM in November, booked in October in Miami and Honolulu, is 9:00 AM on a phone in Denver', async ({
  world,
  openApp,
}) => {
  world.clock.moveTo('2030-10-10T18:00:00Z');
  const family = await givenPerson(world.ctx);
  for (const harbor of [HARBORS.miami, HARBORS.honolulu]) {
    await seedBooking(world.ctx, { family, boat: await givenBoat(world.ctx, harbor), date: '2030-11-15' });
  }
  const page = await openApp({ as: family, path: '/bookings' });
  for (const zoneLabel of ['EST', 'HST']) {
    await clickButtonContaining(page, `9:00 AM ${zoneLabel}`);
    await waitForText(page, `8:40 AM ${zoneLabel}`);
    await waitForText(page, 'Leaves 9:00 AM');
    await clickButtonContaining(page, 'Open the conversation');
    await waitForText(page, `Booked for Fri, Nov 15 at 9:00 AM ${zoneLabel}`);
    await clickButtonContaining(page, /^Back$/);
    await clickButtonContaining(page, /^Back$/);
  }
});

test('declining to cancel closes the sheet and refunds nothing', async ({ world, openApp }) => {
  const booking = await seedBooking(world.ctx);
  const page = await openApp({ as: booking.family, path: `/bookings/${booking.id}` });
  await clickButtonContaining(page, 'Cancel booking');
  await clickButtonContaining(page, 'No, keep it');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(world.gateway.listCharges()).toMatchObject([{ refundedCents: 0 }]);
});

test('a booking listed after a retry opens offline', async ({ world, openApp, appUrl }) => {
  const { family } = await seedBooking(world.ctx);
  const page = await openApp({ as: family, path: '/favicon.ico' });
  // A socket connection refetches every query, which would race with the retry button.
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.route(`${world.url}/bookings?*`, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'server_fault', message: 'Failed.' } } }),
  );
  await page.goto(`${appUrl}/bookings`);
  await expect(page.getByText('This did not load')).toBeVisible();
  await page.unrouteAll();
  // The sync requests the checklist after it has cached the booking.
  await Promise.all([page.waitForRequest(/\/checklist$/), clickButtonContaining(page, 'Try again')]);

  await goOffline(page);
  await page.getByRole('button', { name: /Evening Star/ }).click();
  await waitForText(page, 'Arrive by');
});
