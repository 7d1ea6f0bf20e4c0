import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { describe, expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenBoat, HARBORS } from '../../../dev/given/captains';
import { seedSharedBooking } from '../../../dev/given/guests';
import { parseCalendarEvent } from '../../../dev/world/parseCalendarEvent';
import { loadBooking } from '../../src/bookings/readBooking';
import { buildCalendarFile } from '../../src/guests/calendarFile';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';

const world = await worldForFile({ now: '2030-10-10T18:00:00Z' });
const { callAs } = createTestClient(world);

const getProperty = (event, name) => event.component.getFirstPropertyValue(name);

async function fetchFeedEvent({ guestUrl }) {
  return parseCalendarEvent(await (await fetch(`${guestUrl}/calendar.ics`)).text());
}

describe.each([
  { harbor: 'miami', zoneLabel: 'EST', expectedInstant: '2030-11-15T14:00:00.000Z' },
  { harbor: 'honolulu', zoneLabel: 'HST', expectedInstant: '2030-11-15T19:00:00.000Z' },
])('9:00 AM in mid-November, offered in October in $harbor', ({ harbor, zoneLabel, expectedInstant }) => {
  async function seedNovemberBooking() {
    const boat = await givenBoat(world.ctx, HARBORS[harbor]);
    return seedSharedBooking(world.ctx, { boat, date: '2030-11-15', localTime: '09:00' });
  }

  test('is 9:00 AM in the calendar file', async () => {
    const { startDate, description } = await fetchFeedEvent(await seedNovemberBooking());
    expect(startDate.toString()).toBe('2030-11-15T09:00:00');
    expect(startDate.toJSDate().toISOString()).toBe(expectedInstant);
    expect(description).toContain(`The boat leaves: 9:00 AM ${zoneLabel}`);
  });

  test('is 9:00 AM on the guest page', async () => {
    const page = await (await fetch((await seedNovemberBooking()).guestUrl)).text();
    expect(page).toMatch(new RegExp(`Friday, November 15, 2030.*The boat leaves.*9:00 AM ${zoneLabel}`, 's'));
  });
});

test.each(['family', 'captain'])("the file that the %s downloads has the feed's UID", async (role) => {
  const booking = await seedSharedBooking(world.ctx);
  const { url } = await callAs(role, booking, guestRoutes.createCalendarLink);
  const response = await fetch(url);
  expect(parseCalendarEvent(await response.text()).uid).toBe((await fetchFeedEvent(booking)).uid);
});

test('a calendar link expires after 10 minutes', async () => {
  const { url } = await callAs('family', await seedSharedBooking(world.ctx), guestRoutes.createCalendarLink);
  world.clock.advance(10 * 60_000);
  expect((await fetch(url)).status).toBe(404);
});

test('another user cannot create a calendar link', async () => {
  const { id } = await seedSharedBooking(world.ctx);
  const response = await world.send(await givenPerson(world.ctx), guestRoutes.createCalendarLink, {
    params: { id },
  });
  expect(response.status).toBe(404);
});

describe('a later version has the same UID and a higher SEQUENCE', () => {
  async function fetchReplacement(changeBooking) {
    const booking = await seedSharedBooking(world.ctx);
    const original = await fetchFeedEvent(booking);
    await changeBooking(booking);
    const replacement = await fetchFeedEvent(booking);
    expect(replacement.uid).toBe(original.uid);
    expect(replacement.sequence).toBeGreaterThan(original.sequence);
    return replacement;
  }

  test('after a change of slip', async () => {
    const event = await fetchReplacement((booking) =>
      callAs('captain', booking, bookingRoutes.updateDetails, {
        meeting: { ...booking.boat.meeting, slip: '22' },
      }),
    );
    expect(event.location).toBe('2071 Shelter Island Drive, Dock B, Slip 22');
  });

  test('after a change of date', async () => {
    const event = await fetchReplacement(async (booking) => {
      const start = { date: '2030-12-02', localTime: '13:30' };
      const { proposal } = await callAs('captain', booking, bookingRoutes.proposeDate, start);
      await callAs('family', booking, bookingRoutes.acceptProposal, { proposalId: proposal.id });
    });
    expect(event.startDate.toJSDate().toISOString()).toBe('2030-12-02T21:30:00.000Z');
  });

  test('after a postponement', async () => {
    const event = await fetchReplacement((booking) =>
      callAs('captain', booking, bookingRoutes.postWeather, { status: 'postponed' }),
    );
    expect(event.summary).toMatch(/^Postponed/);
  });

  test('after a cancellation', async () => {
    const event = await fetchReplacement((booking) => callAs('family', booking, bookingRoutes.cancelBooking));
    expect(getProperty(event, 'status')).toBe('CANCELLED');
  });
});

describe('buildCalendarFile', async () => {
  const booking = await loadBooking(world.ctx, (await seedSharedBooking(world.ctx)).id);
  const now = new Date('2030-10-10T18:00:00Z');
  const buildEvent = (changes) => parseCalendarEvent(buildCalendarFile({ ...booking, ...changes }, now));

  test('writes DTSTAMP in UTC', () => {
    expect(getProperty(buildEvent({}), 'dtstamp').toString()).toBe('2030-10-10T18:00:00Z');
  });

  test('round-trips delimiters, line breaks and multibyte text', () => {
    const directions = `Left; then right, \\ at the ${'⛵ʻ🌺'.repeat(30)}\nEND:VEVENT\nBEGIN:VEVENT`;
    expect(buildEvent({ meeting: { ...booking.meeting, directions } }).description).toContain(directions);
  });

  test.each([
    'America/Adak',
    'America/Juneau',
    'America/Detroit',
    'America/Menominee',
    'America/St_Thomas',
    'Pacific/Saipan',
    'Pacific/Pago_Pago',
    'Etc/GMT+8',
  ])('preserves the start instant in %s', (timeZone) => {
    expect(buildEvent({ timeZone }).startDate.toJSDate()).toEqual(new Date(booking.startTime));
  });
});
