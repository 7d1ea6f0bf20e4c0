import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { describe, expect, test } from 'vitest';
import { givenPerson, unusedPhone } from '../../../dev/given/accounts';
import { givenBoat, HARBORS } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { parseCalendarEvent } from '../../../dev/world/parseCalendarEvent';
import { requestCode } from '../accounts/support';
import { setUpBookingTests } from './support';

const { world, callAs, readAs, postpone, setHoursFromStart, listMail } = await setUpBookingTests();

async function moveBooking(booking, date) {
  const { proposal } = await callAs('captain', booking, 'proposeDate', { date, localTime: '09:00' });
  return callAs('family', booking, 'acceptProposal', { proposalId: proposal.id });
}

describe('the confirmation e-mail', () => {
  test('tells the family who to call, where to meet and what to bring', async () => {
    const booking = await seedBooking(world.ctx);
    const [{ text }] = await listMail(booking.family, /Booking confirmed/);
    expect(text).toContain('Captain: Elena Marsh, (619)');
    expect(text).toContain('Meeting point: 2071 Shelter Island Drive, Dock B, Slip 14');
    expect(text).toContain('- A warm layer');
  });

  test('tells the captain about the party', async () => {
    const booking = await seedBooking(world.ctx, { mobilityNeeds: 'One wheelchair' });
    const [{ text }] = await listMail(booking.captain, /Booking confirmed/);
    expect(text).toContain('Guests: 6\nMobility needs: One wheelchair');
  });

  test('is withheld from an unproved address and sent once it is proved', async () => {
    const family = await givenPerson(world.ctx, { emailProved: false });
    await seedBooking(world.ctx, { family });
    expect(JSON.stringify(await listMail(family, /./))).not.toMatch(/Shelter Island|VCALENDAR/);

    const code = await requestCode(world, family, accountRoutes.requestEmailCode, { email: family.email });
    await world.call(family, accountRoutes.proveEmail, { body: { email: family.email, code } });
    expect(await listMail(family, /Booking confirmed/)).toMatchObject([
      { text: expect.stringContaining('Shelter Island'), calendar: expect.stringContaining('VCALENDAR') },
    ]);
  });
});

test.each([
  { harbor: 'miami', zoneLabel: 'EST', offset: '-05:00' },
  { harbor: 'honolulu', zoneLabel: 'HST', offset: '-10:00' },
])(
  '9:00 AM in November, offered in October in $harbor, is 9:00 AM in the booking, e-mails and calendar files',
  async ({ harbor, zoneLabel, offset }) => {
    const boat = await givenBoat(world.ctx, HARBORS[harbor]);
    const booking = await seedBooking(world.ctx, { boat, date: '2030-11-15' });
    const expectedStart = `2030-11-15T09:00:00${offset}`;
    expect((await readAs('family', booking)).startTime).toBe(expectedStart);
    for (const person of [booking.family, booking.captain]) {
      const [mail] = await listMail(person, /Booking confirmed/);
      expect(mail.subject).toContain(`Fri, Nov 15 at 9:00 AM ${zoneLabel}`);
      expect(mail.text).toContain(`Departs: 9:00 AM ${zoneLabel}`);
      expect(parseCalendarEvent(mail.calendar).startDate.toJSDate()).toEqual(new Date(expectedStart));
    }
  },
);

test('a new date mails a calendar file that replaces the earlier event', async () => {
  const booking = await seedBooking(world.ctx);
  await moveBooking(booking, '2030-11-08');
  const original = parseCalendarEvent((await listMail(booking.family, /Booking confirmed/))[0].calendar);
  const replacement = parseCalendarEvent((await listMail(booking.family, /is now on/))[0].calendar);
  expect(replacement.uid).toBe(original.uid);
  expect(replacement.sequence).toBeGreaterThan(original.sequence);
});

test('a family with no e-mail address gets a text message about a postponement', async () => {
  const family = await givenPerson(world.ctx, { email: null, phone: unusedPhone() });
  await postpone(await seedBooking(world.ctx, { family }));
  await world.finishJobs();
  expect(world.mailbox.sentTo(family.phone).map(({ text }) => text)).toContainEqual(
    expect.stringContaining('Wed, Oct 30 is postponed.'),
  );
});

describe('reminder e-mails', () => {
  async function countRemindersAt(booking, hoursFromStart, role = 'family') {
    setHoursFromStart(booking, hoursFromStart);
    await world.runSweeps();
    return (await listMail(booking[role], /^Reminder/)).length;
  }

  test('go to both sides a week and a day before, once each', async () => {
    const booking = await seedBooking(world.ctx);
    const counts = [];
    for (const hours of [-169, -168, -25, -24, -1]) counts.push(await countRemindersAt(booking, hours));
    expect(counts).toEqual([0, 1, 1, 2, 2]);
    expect(await countRemindersAt(booking, -1, 'captain')).toBe(2);
  });

  test('skip the week reminder for a booking made within the week', async () => {
    const booking = await seedBooking(world.ctx, { daysAhead: 3 });
    expect(await countRemindersAt(booking, -48)).toBe(0);
  });

  test('collapse into one after downtime', async () => {
    const booking = await seedBooking(world.ctx);
    await countRemindersAt(booking, -5);
    expect(await countRemindersAt(booking, -4)).toBe(1);
  });

  test('follow a new date', async () => {
    const booking = await seedBooking(world.ctx);
    const { startTime } = await moveBooking(booking, '2030-11-20');
    expect(await countRemindersAt(booking, -24)).toBe(0);
    expect(await countRemindersAt({ ...booking, startTime }, -168)).toBe(1);
  });

  test('stop when the trip is postponed', async () => {
    const booking = await seedBooking(world.ctx);
    await postpone(booking);
    expect(await countRemindersAt(booking, -24)).toBe(0);
  });

  test('stop when the booking is cancelled', async () => {
    const booking = await seedBooking(world.ctx);
    await callAs('family', booking, 'cancelBooking');
    expect(await countRemindersAt(booking, -24)).toBe(0);
  });
});
