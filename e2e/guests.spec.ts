import { readFile } from 'node:fs/promises';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { seedSharedBooking } from '../dev/given/guests';
import { seedBooking } from '../dev/given/payments';
import { givenPhoto } from '../dev/given/photos';
import { parseCalendarEvent } from '../dev/world/parseCalendarEvent';
import { axeFindings } from './support/audit';
import { expect, test } from './support/fixtures';
import { clickButtonContaining } from './support/forms';

async function waitForShare(page) {
  return (await page.waitForFunction(() => window.eightBells.shared?.pop())).jsonValue();
}

test('a relative without the app or scripts reads the shared page until the link is revoked', async ({
  world,
  openApp,
  browser,
}) => {
  const { id, family } = await seedBooking(world.ctx);
  const app = await openApp({ as: family, path: `/bookings/${id}` });
  await clickButtonContaining(app, 'Share with family');
  await clickButtonContaining(app, 'Share the link');
  const [guestUrl] = (await waitForShare(app)).text.match(/http\S+$/);

  const guestPage = await browser.newPage({ javaScriptEnabled: false, timezoneId: 'America/New_York' });
  await guestPage.goto(guestUrl);
  await expect(guestPage.getByText('Dock B, Slip 14')).toBeVisible();
  await expect(guestPage.getByText(/^8:40 AM P[SD]T$/)).toBeVisible();

  await clickButtonContaining(app, 'Turn off this link');
  await clickButtonContaining(app, /^Turn off$/);
  await expect(app.getByText('The link is turned off.')).toBeVisible();
  await guestPage.reload();
  await expect(guestPage.getByRole('heading', { name: 'This link is not in use' })).toBeVisible();
  await guestPage.close();
});

test('each change offers a message for the guests', async ({ world, openApp }) => {
  const { id, family, captain, boat, guestUrl } = await seedSharedBooking(world.ctx, {
    inMemoryOf: 'Walter',
  });
  const params = { id };
  const app = await openApp({ as: family, path: `/bookings/${id}` });
  const prompt = app.getByRole('button', { name: 'Tell your guests' });
  await expect(app.getByText('Your link is on')).toBeVisible();
  await expect(prompt).toBeHidden();

  async function sendGuestMessage() {
    await prompt.click();
    await clickButtonContaining(app, 'Send the message');
    await clickButtonContaining(app, 'I have told them');
    await expect(prompt).toBeHidden();
    return (await waitForShare(app)).text;
  }

  await world.call(captain, bookingRoutes.updateDetails, {
    params,
    body: { meeting: { ...boat.meeting, slip: '22' } },
  });
  expect(await sendGuestMessage()).toMatch(new RegExp(`for Walter have changed.*Slip 22.*${guestUrl}$`, 's'));

  await world.call(captain, bookingRoutes.postWeather, { params, body: { status: 'postponed' } });
  expect(await sendGuestMessage()).toMatch(/has postponed the ash scattering for Walter(?!.*Arrive by)/s);

  await world.call(captain, bookingRoutes.cancelBooking, { params, body: {} });
  await expect(app.getByRole('button', { name: 'See the whole checklist' })).toBeHidden();
  expect(await sendGuestMessage()).toContain('has been canceled');
});

test('Add to calendar downloads a file that ical.js parses', async ({ world, openApp }) => {
  const { id, family, startTime } = await seedBooking(world.ctx);
  const app = await openApp({ as: family, path: `/bookings/${id}` });
  const download = app.waitForEvent('download');
  await clickButtonContaining(app, 'Add to calendar');
  const fileText = await readFile(await (await download).path(), 'utf8');
  expect(parseCalendarEvent(fileText).startDate.toJSDate()).toEqual(new Date(startTime));
});

test('the guest page links to its calendar file and subscription', async ({ world, page }) => {
  const { guestUrl } = await seedSharedBooking(world.ctx);
  const calendarUrl = `${guestUrl}/calendar.ics`;
  await page.goto(guestUrl);
  await expect(page.getByRole('link', { name: 'Add to calendar' })).toHaveAttribute('href', calendarUrl);
  await expect(page.getByRole('link', { name: 'Subscribe' })).toHaveAttribute(
    'href',
    calendarUrl.replace('http:', 'webcal:'),
  );
});

test('the guest page passes axe in light and dark', async ({ world, page }) => {
  await page.goto((await seedSharedBooking(world.ctx)).guestUrl);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    expect(await axeFindings(page)).toEqual([]);
  }
});

test('the guest page prints on one sheet with short and long text, up to the field limits', async ({
  world,
  page,
}) => {
  const { id, captain, boat, guestUrl } = await seedSharedBooking(world.ctx, { inMemoryOf: 'Walter Okafor' });
  const callAsCaptain = (route, body) => world.call(captain, route, { params: { id }, body });
  const photoUrl = await givenPhoto(world.ctx, { ownerId: captain.id, purpose: 'dock' });
  await callAsCaptain(bookingRoutes.setBackupContact, { name: 'The harbor office', phone: '6195550142' });

  for (const fraction of [0.1, 0.13, 0.16, 0.25, 0.4, 0.6, 0.7, 1]) {
    const buildText = (limit) => ''.padEnd(limit * fraction, 'Walk past the bait shop and down the ramp. ');
    await callAsCaptain(bookingRoutes.postWeather, { status: 'watching', note: buildText(1000) });
    await callAsCaptain(bookingRoutes.updateDetails, {
      meeting: {
        ...boat.meeting,
        photoUrl,
        address: buildText(200),
        dock: buildText(80),
        directions: buildText(600),
        parking: buildText(400),
        stepFreeRoute: buildText(400),
      },
      whatToBring: Array.from({ length: 30 * fraction }, (_, index) => `${index} ${buildText(197)}`),
    });
    await page.goto(guestUrl);
    const pdf = await page.pdf({ format: 'Letter' });
    expect
      .soft(pdf.toString('latin1').match(/\/Type\s*\/Page\b/g), `pages at ${fraction} of the limits`)
      .toHaveLength(1);
  }
});
