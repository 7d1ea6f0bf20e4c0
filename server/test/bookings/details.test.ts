import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { describe, expect, test } from 'vitest';
import { givenBoat, givenCaptain, HARBORS } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { givenPhoto } from '../../../dev/given/photos';
import { saveBoat } from '../../src/boats/saveBoat';
import { setUpBookingTests } from './support';

const { world, callAs, readAs, postpone, setHoursFromStart, listMail, listEvents } =
  await setUpBookingTests();

const changeMeeting = (booking, overrides) =>
  callAs('captain', booking, 'updateDetails', { meeting: { ...booking.boat.meeting, ...overrides } });

const acknowledgeChange = (booking, { change }) =>
  callAs('family', booking, 'acknowledgeChange', { changedAt: change.changedAt });

describe('a confirmed booking', () => {
  test("has the captain's phone, the meeting point and the harbor's times", async () => {
    const booking = await seedBooking(world.ctx);
    expect(await readAs('family', booking)).toMatchObject({
      status: 'confirmed',
      captain: { name: 'Elena Marsh', phone: booking.captain.phone },
      meetingPoint: '2071 Shelter Island Drive, Dock B, Slip 14',
      whatToBring: ['A warm layer', 'Flat shoes'],
      arriveBy: '2030-10-30T08:40:00-07:00',
      startTime: '2030-10-30T09:00:00-07:00',
      returnTime: '2030-10-30T11:00:00-07:00',
      amountCents: 90_000,
      platformFeeCents: 9_000,
    });
  });

  test('is unaffected by a later edit of the boat', async () => {
    const booking = await seedBooking(world.ctx);
    const { id, captain, ...listing } = booking.boat;
    await saveBoat(
      world.ctx,
      captain.id,
      { ...listing, name: 'Renamed', meeting: { ...listing.meeting, slip: '99' } },
      id,
    );
    expect(await readAs('family', booking)).toMatchObject({
      boat: { name: 'Evening Star' },
      meeting: { slip: '14' },
    });
  });

  test("gives the captain the family's number, however it was typed", async () => {
    const booking = await seedBooking(world.ctx);
    await callAs('family', booking, 'setFamilyPhone', { phone: ' +1 619.555.0123 ' });
    expect((await readAs('captain', booking)).family.phone).toBe('+16195550123');
  });

  test('gives the family the backup contact until it is removed', async () => {
    const booking = await seedBooking(world.ctx);
    await callAs('captain', booking, 'setBackupContact', { name: 'Sam', phone: '(619) 555-0119' });
    expect((await readAs('family', booking)).backupContact).toEqual({ name: 'Sam', phone: '+16195550119' });
    await callAs('captain', booking, 'removeBackupContact');
    expect((await readAs('family', booking)).backupContact).toBeNull();
  });
});

describe("the captain's change of details", () => {
  test('is marked, noted in the conversation and mailed', async () => {
    const booking = await seedBooking(world.ctx);
    await changeMeeting(booking, { slip: '3', arriveEarlyMin: 45 });
    const fields = ['slip', 'arriveBy'];
    expect((await readAs('family', booking)).change).toMatchObject({ fields, isAcknowledged: false });
    expect(await listEvents(booking, 'bookingChanged')).toMatchObject([{ event: { fields } }]);
    expect((await listMail(booking.family, /changed/))[0].text).toMatch(
      /Arrive by: 8:15 AM PDT.*Dock B, Slip 3/s,
    );
  });

  test("leaves the boat's other bookings alone", async () => {
    const booking = await seedBooking(world.ctx);
    await changeMeeting(booking, { slip: '3' });
    const otherBooking = await seedBooking(world.ctx, { boat: booking.boat, daysAhead: 21 });
    expect((await readAs('family', otherBooking)).meeting.slip).toBe('14');
  });

  test('does nothing when the details are unchanged', async () => {
    const booking = await seedBooking(world.ctx);
    expect(await changeMeeting(booking, {})).toMatchObject({ change: null, revision: 0 });
  });

  test("shows the captain the family's acknowledgement", async () => {
    const booking = await seedBooking(world.ctx);
    await acknowledgeChange(booking, await changeMeeting(booking, { slip: '3' }));
    expect((await readAs('captain', booking)).change.isAcknowledged).toBe(true);
  });

  test('adds to the fields that are still unacknowledged', async () => {
    const booking = await seedBooking(world.ctx);
    await changeMeeting(booking, { slip: '3' });
    const { change } = await callAs('captain', booking, 'updateDetails', { whatToBring: ['A hat'] });
    expect(change.fields).toEqual(['slip', 'whatToBring']);
  });

  test('replaces the fields that were acknowledged', async () => {
    const booking = await seedBooking(world.ctx);
    await acknowledgeChange(booking, await changeMeeting(booking, { slip: '3' }));
    const { change } = await callAs('captain', booking, 'updateDetails', { whatToBring: ['A hat'] });
    expect(change).toMatchObject({ fields: ['whatToBring'], isAcknowledged: false });
  });

  test('is not acknowledged by the acknowledgement of an earlier change', async () => {
    const booking = await seedBooking(world.ctx);
    const firstChange = await changeMeeting(booking, { slip: '3' });
    await changeMeeting(booking, { slip: '4' });
    await expect(acknowledgeChange(booking, firstChange)).rejects.toMatchObject({
      code: 'booking_changed_again',
    });
  });

  test('is refused with a pin in another harbor', async () => {
    const booking = await seedBooking(world.ctx);
    const { lat, lng } = HARBORS.miami;
    await expect(changeMeeting(booking, { lat, lng })).rejects.toMatchObject({
      code: 'meeting_point_too_far',
    });
  });

  test("is refused with another captain's dock photo", async () => {
    const booking = await seedBooking(world.ctx);
    const photoUrl = await givenPhoto(world.ctx, {
      ownerId: (await givenCaptain(world.ctx)).id,
      purpose: 'dock',
    });
    await expect(changeMeeting(booking, { photoUrl })).rejects.toMatchObject({ code: 'photo_unknown' });
  });
});

describe('the list of bookings', () => {
  const listPage = (person, query) => world.call(person, bookingRoutes.listBookings, { query });
  const listIds = async (person, query) => (await listPage(person, query)).items.map(({ id }) => id);

  test('pages upcoming bookings, soonest first', async () => {
    const laterBooking = await seedBooking(world.ctx, { daysAhead: 9 });
    const earlierBooking = await seedBooking(world.ctx, { boat: laterBooking.boat, daysAhead: 8 });
    const firstPage = await listPage(laterBooking.captain, { period: 'upcoming', limit: 1 });
    expect(firstPage.items).toMatchObject([{ id: earlierBooking.id }]);
    expect(await listIds(laterBooking.captain, { period: 'upcoming', cursor: firstPage.nextCursor })).toEqual(
      [laterBooking.id],
    );
  });

  test('counts a confirmed booking as upcoming whatever its date', async () => {
    const booking = await seedBooking(world.ctx);
    await postpone(booking);
    setHoursFromStart(booking, 100);
    expect(await listIds(booking.family, { period: 'upcoming' })).toEqual([booking.id]);
  });

  test('moves a cancelled booking to the past', async () => {
    const booking = await seedBooking(world.ctx);
    await callAs('family', booking, 'cancelBooking');
    expect(await listIds(booking.family, { period: 'upcoming' })).toEqual([]);
    expect(await listIds(booking.family, { period: 'past' })).toEqual([booking.id]);
  });

  test("separates a captain's two roles", async () => {
    const boat = await givenBoat(world.ctx);
    const asCaptain = await seedBooking(world.ctx, { boat, daysAhead: 9 });
    const asFamily = await seedBooking(world.ctx, { family: boat.captain, daysAhead: 8 });
    expect(await listIds(boat.captain, { role: 'captain' })).toEqual([asCaptain.id]);
    expect(await listIds(boat.captain, { role: 'family' })).toEqual([asFamily.id]);
    expect(await listIds(boat.captain, {})).toEqual([asCaptain.id, asFamily.id]);
  });
});
