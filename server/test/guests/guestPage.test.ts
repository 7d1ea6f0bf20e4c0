import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { DAY_MS, HOUR_MS } from '@eight-bells/contract/core/time';
import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { describe, expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenBoat, givenCaptain } from '../../../dev/given/captains';
import { seedSharedBooking } from '../../../dev/given/guests';
import { givenPhoto } from '../../../dev/given/photos';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';

const DETAILS_PATTERN = /Shelter Island|Slip 14|Gate code|tel:|Evening Star|Elena/;

const world = await worldForFile();
const { callAs } = createTestClient(world);

const fetchText = async (url) => (await fetch(url)).text();
const fetchStatus = async (url) => (await fetch(url)).status;

function moveClockPastStart(booking, offsetMs) {
  world.clock.moveTo(new Date(new Date(booking.startTime).getTime() + offsetMs));
}

async function seedBookingWithPhoto() {
  const booking = await seedSharedBooking(world.ctx);
  const photoUrl = await givenPhoto(world.ctx, { ownerId: booking.captain.id, purpose: 'dock' });
  await callAs('captain', booking, bookingRoutes.updateDetails, {
    meeting: { ...booking.boat.meeting, photoUrl },
  });
  return booking;
}

describe('the link', () => {
  test('has a 128-bit token', async () => {
    const { guestUrl } = await seedSharedBooking(world.ctx);
    expect(guestUrl).toMatch(/\/trip\/[0-9a-f]{32}$/);
  });

  test('is unchanged when created again', async () => {
    const booking = await seedSharedBooking(world.ctx);
    expect(await callAs('family', booking, guestRoutes.createLink)).toEqual({ url: booking.guestUrl });
  });

  test('is managed only by the family', async () => {
    const booking = { ...(await seedSharedBooking(world.ctx)), nonParticipant: await givenPerson(world.ctx) };
    for (const route of [guestRoutes.readLink, guestRoutes.createLink, guestRoutes.revokeLink]) {
      await expect(callAs('captain', booking, route)).rejects.toMatchObject({ status: 404 });
      await expect(callAs('nonParticipant', booking, route)).rejects.toMatchObject({ status: 404 });
    }
  });

  test('stays revoked, with its feed and photo, after a new link is created', async () => {
    const booking = await seedBookingWithPhoto();
    await callAs('family', booking, guestRoutes.revokeLink);
    const { url: newUrl } = await callAs('family', booking, guestRoutes.createLink);
    for (const suffix of ['', '/calendar.ics', '/dock.jpg']) {
      expect(await fetchStatus(booking.guestUrl + suffix)).toBe(404);
      expect(await fetchStatus(newUrl + suffix)).toBe(200);
    }
  });

  test('opens with trailing punctuation', async () => {
    const { guestUrl } = await seedSharedBooking(world.ctx);
    expect(await fetchStatus(`${guestUrl}).`)).toBe(200);
  });

  test('gets an explanatory page when truncated', async () => {
    const { guestUrl } = await seedSharedBooking(world.ctx);
    expect(await fetchText(guestUrl.slice(0, -3))).toContain('This link is not in use');
  });

  test('is never logged', async () => {
    const { guestUrl } = await seedBookingWithPhoto();
    for (const suffix of ['', '/calendar.ics', '/dock.jpg', '/unknown']) await fetchText(guestUrl + suffix);
    const log = world.logLines.join('');
    expect(log).toContain('/trip/:token');
    expect(log).not.toContain(guestUrl.split('/').at(-1));
  });

  test('cannot be created for a cancelled booking', async () => {
    const booking = await seedSharedBooking(world.ctx);
    await callAs('family', booking, bookingRoutes.cancelBooking);
    await expect(callAs('family', booking, guestRoutes.createLink)).rejects.toMatchObject({
      code: 'guest_link_closed',
    });
  });

  test.each(['family', 'captain'])('is deleted with the account of the %s', async (role) => {
    const booking = await seedSharedBooking(world.ctx);
    await callAs('family', booking, bookingRoutes.cancelBooking);
    await world.call(booking[role], accountRoutes.deleteMe);
    expect(await fetchStatus(booking.guestUrl)).toBe(404);
  });
});

describe('the page', () => {
  test('shows the status, times, meeting point, phone and guest items', async () => {
    const boat = await givenBoat(world.ctx, { whatToBring: ['Photo identification'] });
    const { guestUrl, captain } = await seedSharedBooking(world.ctx, { boat, inMemoryOf: 'Walter Okafor' });
    const page = await fetchText(guestUrl);
    const expectedTexts = [
      'In memory of Walter Okafor',
      'The trip is confirmed',
      '8:40 AM',
      '11:00 AM',
      '2071 Shelter Island Drive',
      'Dock B, Slip 14',
      formatPhone(captain.phone),
      'Flat shoes',
      'Photo identification',
    ];
    for (const expectedText of expectedTexts) expect(page).toContain(expectedText);
  });

  test("omits the price, the request, the family's own items and the booking's id", async () => {
    const booking = await seedSharedBooking(world.ctx, {
      wishes: 'Private wish',
      mobilityNeeds: 'Private need',
    });
    const item = {
      text: 'Private item',
      part: 'day',
      removed: false,
      changedAt: world.clock.now().toISOString(),
    };
    await callAs('family', booking, checklistRoutes.updateChecklist, { items: [item] });
    expect(await fetchText(booking.guestUrl)).not.toMatch(new RegExp(`\\$|Private|${booking.id}`));
  });

  test('forbids indexing, caching, referrers and scripts', async () => {
    const { headers } = await fetch((await seedSharedBooking(world.ctx)).guestUrl);
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-robots-tag': expect.stringContaining('noindex'),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringMatching(/^default-src 'none'(?!.*script-src)/),
    });
  });

  test('escapes markup in every user-supplied field', async () => {
    const markup = '"><script>1</script>';
    const fields = ['address', 'dock', 'slip', 'directions', 'parking', 'gateCode', 'stepFreeRoute'];
    const meeting = {
      lat: 32.7152,
      lng: -117.2268,
      ...Object.fromEntries(fields.map((field) => [field, markup])),
    };
    const captain = await givenCaptain(world.ctx, { name: markup });
    const whatToBring = [markup, `Shoes for ${markup}`];
    const boat = await givenBoat(world.ctx, {
      captain,
      meeting,
      whatToBring,
      name: markup,
      departureName: markup,
    });
    const family = await givenPerson(world.ctx, { name: markup });
    const booking = await seedSharedBooking(world.ctx, { boat, family, inMemoryOf: markup });
    await callAs('captain', booking, bookingRoutes.postWeather, { status: 'watching', note: markup });
    await callAs('captain', booking, bookingRoutes.setBackupContact, { name: markup, phone: '6195550142' });

    const page = await fetchText(booking.guestUrl);
    expect(page).toContain('&#60;script&#62;');
    expect(page).not.toContain('<script');
  });

  test('shows no arrival time while the trip is postponed, even weeks later', async () => {
    const booking = await seedSharedBooking(world.ctx);
    await callAs('captain', booking, bookingRoutes.postWeather, { status: 'postponed' });
    moveClockPastStart(booking, 14 * DAY_MS);
    const page = await fetchText(booking.guestUrl);
    expect(page).toContain('The trip is postponed');
    expect(page).not.toContain('Arrive by');
  });

  test('withholds all details after cancellation', async () => {
    const booking = await seedBookingWithPhoto();
    await callAs('captain', booking, bookingRoutes.cancelBooking);
    const page = await fetchText(booking.guestUrl);
    expect(page).toContain('This trip was canceled');
    expect(page + (await fetchText(`${booking.guestUrl}/calendar.ics`))).not.toMatch(DETAILS_PATTERN);
    expect(await fetchStatus(`${booking.guestUrl}/dock.jpg`)).toBe(404);
  });

  test('shows details until a week after the return time', async () => {
    const booking = await seedSharedBooking(world.ctx, { durationMin: 120 });
    moveClockPastStart(booking, 7 * DAY_MS + HOUR_MS);
    expect(await fetchText(booking.guestUrl)).toMatch(DETAILS_PATTERN);
  });

  test('withholds all details from a week after the return time', async () => {
    const booking = await seedBookingWithPhoto();
    moveClockPastStart(booking, 7 * DAY_MS + 2 * HOUR_MS);
    const page = await fetchText(booking.guestUrl);
    expect(page).toContain('This page has closed');
    expect(page + (await fetchText(`${booking.guestUrl}/calendar.ics`))).not.toMatch(DETAILS_PATTERN);
    expect(await fetchStatus(`${booking.guestUrl}/dock.jpg`)).toBe(404);
  });
});
