import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { describe, expect, test } from 'vitest';
import { seedBooking } from '../../../dev/given/payments';
import { seedOffer } from '../../../dev/given/planning';
import { blockDay } from '../../src/calendar/blockDay';
import { setUpBookingTests } from './support';

const { world, callAs, readAs, postpone, isDayBooked, setHoursFromStart, listMail, listEvents, listPayouts } =
  await setUpBookingTests();

/** After the clocks change on November 3. */
const NEW_DATE = '2030-11-08';

async function proposeDate(role, booking, overrides = {}) {
  const body = { date: NEW_DATE, localTime: '10:30', ...overrides };
  const { proposal } = await callAs(role, booking, 'proposeDate', body);
  return { proposalId: proposal.id };
}

describe('a weather update', () => {
  const update = { status: 'watching', note: 'Fog is likely.' };

  test('reaches the family in the booking, the conversation and by e-mail', async () => {
    const booking = await seedBooking(world.ctx);
    await callAs('captain', booking, 'postWeather', update);
    expect((await readAs('family', booking)).weather).toMatchObject(update);
    expect(await listEvents(booking, 'weatherPosted')).toMatchObject([{ text: update.note }]);
    expect(await listMail(booking.family, /weather/)).toMatchObject([
      { text: expect.stringContaining(update.note) },
    ]);
  });

  test('sent twice alerts once', async () => {
    const booking = await seedBooking(world.ctx);
    await callAs('captain', booking, 'postWeather', update);
    await callAs('captain', booking, 'postWeather', update);
    expect(await listMail(booking.family, /weather/)).toHaveLength(1);
  });

  test('that postpones frees the day', async () => {
    const booking = await seedBooking(world.ctx);
    expect(await postpone(booking)).toMatchObject({ status: 'confirmed', rebookBy: '2030-11-29' });
    expect(await isDayBooked(booking)).toBe(false);
  });

  test('cannot undo a postponement', async () => {
    const booking = await seedBooking(world.ctx);
    await postpone(booking);
    await expect(callAs('captain', booking, 'postWeather', { status: 'goingAhead' })).rejects.toMatchObject({
      code: 'booking_postponed',
    });
  });
});

describe('a pending proposal', () => {
  test('leaves the current date in place', async () => {
    const booking = await seedBooking(world.ctx);
    await proposeDate('family', booking);
    expect((await readAs('captain', booking)).date).toBe(booking.date);
    expect([await isDayBooked(booking), await isDayBooked(booking, NEW_DATE)]).toEqual([true, false]);
  });

  test('shows both sides the same new deadlines, across a change of the clocks', async () => {
    const booking = await seedBooking(world.ctx);
    const expected = [
      { until: '2030-11-01T11:30:00-07:00', untilZone: 'PDT', refundCents: 90_000 },
      { until: '2030-11-06T10:30:00-08:00', untilZone: 'PST', refundCents: 45_000 },
    ];
    const preview = await world.call(booking.family, bookingRoutes.previewRefundDeadlines, {
      params: { id: booking.id },
      query: { date: NEW_DATE, localTime: '10:30' },
    });
    await proposeDate('family', booking);
    expect(preview.refundDeadlines).toEqual(expected);
    expect((await readAs('captain', booking)).proposal.refundDeadlines).toEqual(expected);
  });

  test('cannot be accepted by its proposer', async () => {
    const booking = await seedBooking(world.ctx);
    const reference = await proposeDate('family', booking);
    await expect(callAs('family', booking, 'acceptProposal', reference)).rejects.toMatchObject({
      code: 'own_proposal',
    });
  });

  test('cannot be accepted once another has replaced it', async () => {
    const booking = await seedBooking(world.ctx);
    const reference = await proposeDate('captain', booking);
    await proposeDate('captain', booking, { localTime: '06:00' });
    await expect(callAs('family', booking, 'acceptProposal', reference)).rejects.toMatchObject({
      code: 'proposal_not_pending',
    });
  });

  test('expires at the start that it proposes', async () => {
    const booking = await seedBooking(world.ctx);
    const reference = await proposeDate('captain', booking, { date: '2030-10-15' });
    world.clock.moveTo('2030-10-15T10:30:00-07:00');
    expect((await readAs('family', booking)).proposal).toBeNull();
    await expect(callAs('family', booking, 'acceptProposal', reference)).rejects.toMatchObject({
      code: 'proposal_not_pending',
    });
  });

  test.each([
    { role: 'captain', reason: 'declined' },
    { role: 'family', reason: 'withdrawn' },
  ])('from the family is $reason by the $role', async ({ role, reason }) => {
    const booking = await seedBooking(world.ctx);
    const response = await callAs(role, booking, 'declineProposal', await proposeDate('family', booking));
    expect(response).toMatchObject({ proposal: null, date: booking.date });
    expect(await listEvents(booking, 'proposalEnded')).toMatchObject([{ event: { reason } }]);
  });
});

describe('proposing', () => {
  test.each([
    { overrides: { date: '2030-10-10', localTime: '15:00' }, code: 'date_not_future' },
    { overrides: { date: '2031-10-11' }, code: 'date_too_far' },
    { overrides: { date: '2030-10-30', localTime: '09:00' }, code: 'start_unchanged' },
    { overrides: { date: NEW_DATE }, code: 'day_taken' },
  ])('is refused with $code', async ({ overrides, code }) => {
    const booking = await seedBooking(world.ctx);
    await blockDay(world.ctx, booking.captain.id, NEW_DATE);
    await expect(proposeDate('family', booking, overrides)).rejects.toMatchObject({ code });
  });

  test("offers the booking's own day but not the captain's other taken days", async () => {
    const booking = await seedBooking(world.ctx);
    await blockDay(world.ctx, booking.captain.id, NEW_DATE);
    expect((await callAs('family', booking, 'readAvailableDays')).taken).toEqual([NEW_DATE]);
  });
});

describe('accepting a proposal', () => {
  test('swaps the days at the same price', async () => {
    const booking = await seedBooking(world.ctx);
    const response = await callAs('captain', booking, 'acceptProposal', await proposeDate('family', booking));
    expect(response).toMatchObject({
      startTime: '2030-11-08T10:30:00-08:00',
      amountCents: 90_000,
      proposal: null,
    });
    expect([await isDayBooked(booking), await isDayBooked(booking, NEW_DATE)]).toEqual([false, true]);
  });

  test('keeps the current day when the new one has been taken', async () => {
    const booking = await seedBooking(world.ctx);
    const reference = await proposeDate('captain', booking);
    await seedBooking(world.ctx, { boat: booking.boat, date: NEW_DATE });
    await expect(callAs('family', booking, 'acceptProposal', reference)).rejects.toMatchObject({
      code: 'day_taken',
    });
    expect(await isDayBooked(booking)).toBe(true);
  });

  test('moves only one of two bookings that compete for a day', async () => {
    const first = await seedBooking(world.ctx);
    const second = await seedBooking(world.ctx, { boat: first.boat, daysAhead: 21 });
    const references = [await proposeDate('captain', first), await proposeDate('captain', second)];
    const results = await Promise.allSettled(
      [first, second].map((booking, index) => callAs('family', booking, 'acceptProposal', references[index])),
    );
    expect(results.map((result) => result.reason?.code ?? result.value.date).sort()).toEqual([
      NEW_DATE,
      'day_taken',
    ]);
  });

  test("withdraws the captain's open offers for the new day", async () => {
    const booking = await seedBooking(world.ctx);
    const offer = await seedOffer(world.ctx, { boat: booking.boat, date: NEW_DATE });
    await callAs('family', booking, 'acceptProposal', await proposeDate('captain', booking));
    const response = await world.call(offer.family, planningRoutes.readOffer, { params: { id: offer.id } });
    expect(response.status).toBe('withdrawn');
  });

  test('makes the cancellation rule count from the new start', async () => {
    const booking = await seedBooking(world.ctx, { daysAhead: 1 });
    await callAs('family', booking, 'acceptProposal', await proposeDate('captain', booking));
    expect((await callAs('family', booking, 'cancelBooking')).refundCents).toBe(90_000);
  });

  test('ends a postponement, also with the original start', async () => {
    const booking = await seedBooking(world.ctx);
    await postpone(booking);
    const reference = await proposeDate('captain', booking, { date: booking.date, localTime: '09:00' });
    expect(await callAs('family', booking, 'acceptProposal', reference)).toMatchObject({
      weather: null,
      rebookBy: null,
    });
    expect(await isDayBooked(booking)).toBe(true);
  });

  test("reorders the captain's upcoming payouts", async () => {
    const booking = await seedBooking(world.ctx);
    const nextDayBooking = await seedBooking(world.ctx, { boat: booking.boat, daysAhead: 21 });
    await callAs('family', booking, 'acceptProposal', await proposeDate('captain', booking));
    const payouts = await listPayouts(booking);
    expect(payouts.flatMap((payout) => payout.bookingIds)).toEqual([nextDayBooking.id, booking.id]);
  });

  test('moves the time on the day of the trip', async () => {
    const booking = await seedBooking(world.ctx);
    setHoursFromStart(booking, -1);
    const reference = await proposeDate('captain', booking, { date: booking.date, localTime: '13:00' });
    expect((await callAs('family', booking, 'acceptProposal', reference)).startTime).toBe(
      '2030-10-30T13:00:00-07:00',
    );
  });
});
