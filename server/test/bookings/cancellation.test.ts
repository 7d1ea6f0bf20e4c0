import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { describe, expect, test } from 'vitest';
import { seedBooking } from '../../../dev/given/payments';
import { cancelBooking, refundBooking } from '../../src/bookings/cancelBooking';
import { connectSocket } from '../conversations/socketClient';
import { setUpBookingTests } from './support';

const {
  world,
  callAs,
  readAs,
  postpone,
  isDayBooked,
  setHoursFromStart,
  listMail,
  getGatewayRefundCents,
  listPayouts,
} = await setUpBookingTests();

describe('cancellation by the family', () => {
  test('acceptance check 8: 10 days ahead refunds in full and ends as refunded', async () => {
    const booking = await seedBooking(world.ctx, { daysAhead: 10 });
    const response = await callAs('family', booking, 'cancelBooking');
    expect(response).toMatchObject({ status: 'refunded', refundCents: 90_000, cancelledBy: 'family' });
    expect(await getGatewayRefundCents(booking)).toBe(90_000);
  });

  test.each([
    { hoursBefore: 168.01, status: 'refunded', refundCents: 90_000 },
    { hoursBefore: 167.99, status: 'cancelled', refundCents: 45_000 },
    { hoursBefore: 48.01, status: 'cancelled', refundCents: 45_000 },
    { hoursBefore: 47.99, status: 'cancelled', refundCents: 0 },
  ])('$hoursBefore hours ahead refunds $refundCents cents', async ({ hoursBefore, ...expected }) => {
    const booking = await seedBooking(world.ctx);
    setHoursFromStart(booking, -hoursBefore);
    expect(await callAs('family', booking, 'cancelBooking')).toMatchObject(expected);
    expect(await getGatewayRefundCents(booking)).toBe(expected.refundCents);
  });

  test('pays the captain 90% of the kept half, 3 days after the planned start', async () => {
    const booking = await seedBooking(world.ctx, { daysAhead: 4 });
    await callAs('family', booking, 'cancelBooking');
    const [payout] = await listPayouts(booking);
    expect(payout).toMatchObject({ amountCents: 40_500, feeCents: 4_500 });
    expect(Date.parse(payout.releaseAt)).toBe(Date.parse('2030-10-17T09:00:00-07:00'));
  });

  test('is refused when the refund differs from the amount shown', async () => {
    const booking = await seedBooking(world.ctx, { daysAhead: 4 });
    const cancellation = callAs('family', booking, 'cancelBooking', { expectedRefundCents: 90_000 });
    await expect(cancellation).rejects.toMatchObject({ code: 'refund_changed', limit: '$450' });
    expect(await readAs('family', booking)).toMatchObject({ status: 'confirmed', refundCents: 0 });
  });

  test('is refused after the start', async () => {
    const booking = await seedBooking(world.ctx);
    setHoursFromStart(booking, 0);
    await expect(callAs('family', booking, 'cancelBooking')).rejects.toMatchObject({
      code: 'booking_started',
    });
  });

  test('refunds a postponed booking in full, even after its planned start', async () => {
    const booking = await seedBooking(world.ctx);
    await postpone(booking);
    setHoursFromStart(booking, 48);
    expect(await callAs('family', booking, 'cancelBooking')).toMatchObject({
      status: 'refunded',
      refundCents: 90_000,
    });
  });
});

describe('any cancellation', () => {
  test('by the captain refunds in full after the start', async () => {
    const booking = await seedBooking(world.ctx);
    setHoursFromStart(booking, 1);
    expect(await callAs('captain', booking, 'cancelBooking')).toMatchObject({
      status: 'refunded',
      refundCents: 90_000,
    });
    expect(await listPayouts(booking)).toEqual([]);
  });

  test('sent twice at once refunds once', async () => {
    const booking = await seedBooking(world.ctx, { daysAhead: 4 });
    await Promise.all([
      callAs('family', booking, 'cancelBooking'),
      callAs('family', booking, 'cancelBooking'),
    ]);
    expect(await getGatewayRefundCents(booking)).toBe(45_000);
    expect(await listMail(booking.captain, /canceled/)).toHaveLength(1);
  });

  test('frees the day for another family', async () => {
    const booking = await seedBooking(world.ctx, { daysAhead: 4 });
    await callAs('family', booking, 'cancelBooking');
    const nextBooking = await seedBooking(world.ctx, { boat: booking.boat, date: booking.date });
    expect((await readAs('family', nextBooking)).status).toBe('confirmed');
  });

  test('closes the request', async () => {
    const booking = await seedBooking(world.ctx);
    await callAs('family', booking, 'cancelBooking');
    const request = await world.call(booking.family, planningRoutes.readRequest, {
      params: { id: booking.requestId },
    });
    expect(request).toMatchObject({ status: 'closed', reason: 'bookingCanceled' });
  });

  test('mails both sides the refund, and the note to the other side', async () => {
    const booking = await seedBooking(world.ctx);
    await callAs('captain', booking, 'cancelBooking', { note: 'The engine has failed.' });
    const [familyMail] = await listMail(booking.family, /canceled/);
    const [captainMail] = await listMail(booking.captain, /canceled/);
    expect(familyMail.text).toMatch(/The engine has failed\..*\$900 is on its way back to your card/s);
    expect(captainMail.text).toContain('$900 is on its way back to the family');
  });

  test('shows the refund as owed until the gateway confirms it', async () => {
    const booking = await seedBooking(world.ctx);
    await world.finishJobs();
    world.gateway.injectFault('createRefund', { overrides: { status: 'pending' } });
    await callAs('family', booking, 'cancelBooking');
    await world.finishJobs();
    expect((await readAs('family', booking)).refundOwedCents).toBe(90_000);
  });

  test("announces the refund's confirmation to the captain", async () => {
    const booking = await seedBooking(world.ctx);
    await world.finishJobs();
    const { getBroadcasts } = await connectSocket(world.url, booking.captain);
    await callAs('family', booking, 'cancelBooking');
    await world.finishJobs();
    await expect.poll(() => getBroadcasts('changed').at(-1)).toEqual({ paths: ['/bookings'] });
  });

  test('is refused once the booking is completed', async () => {
    const booking = await seedBooking(world.ctx);
    setHoursFromStart(booking, 3);
    await callAs('captain', booking, 'completeBooking');
    await expect(callAs('captain', booking, 'cancelBooking')).rejects.toMatchObject({
      code: 'booking_not_confirmed',
    });
  });
});

describe('the operator', () => {
  const refundAsOperator = (booking, amountCents) =>
    refundBooking(world.ctx, booking.id, { amountCents, reason: 'Goodwill' });

  test('cancels with a chosen refund', async () => {
    const booking = await seedBooking(world.ctx);
    await cancelBooking(world.ctx, booking.id, { actor: 'operator', overrideRefundCents: 30_000 });
    expect(await readAs('family', booking)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'operator',
      refundCents: 30_000,
    });
  });

  test('refunds a part, which reduces the fee in proportion', async () => {
    const booking = await seedBooking(world.ctx);
    await refundAsOperator(booking, 30_000);
    expect(await readAs('captain', booking)).toMatchObject({ status: 'confirmed', platformFeeCents: 6_000 });
  });

  test('refunds a part, which a later cancellation deducts', async () => {
    const booking = await seedBooking(world.ctx);
    await refundAsOperator(booking, 30_000);
    await callAs('family', booking, 'cancelBooking', { expectedRefundCents: 60_000 });
    expect(await getGatewayRefundCents(booking)).toBe(90_000);
  });

  test('refunds a confirmed booking in full, which cancels it', async () => {
    const booking = await seedBooking(world.ctx);
    await refundAsOperator(booking, 90_000);
    expect(await readAs('family', booking)).toMatchObject({ status: 'refunded', cancelledBy: 'operator' });
    expect(await isDayBooked(booking)).toBe(false);
  });

  test('refunds a completed booking in full, which keeps its trip record', async () => {
    const booking = await seedBooking(world.ctx);
    setHoursFromStart(booking, 3);
    await callAs('captain', booking, 'completeBooking', { epaFiler: 'captain' });
    await refundAsOperator(booking, 90_000);
    expect(await readAs('family', booking)).toMatchObject({
      status: 'refunded',
      tripRecord: { epaFiler: 'captain' },
    });
  });

  test("refunds a completed booking in full, which keeps the captain's phone number", async () => {
    const booking = await seedBooking(world.ctx);
    setHoursFromStart(booking, 3);
    await callAs('captain', booking, 'completeBooking', {});
    await refundAsOperator(booking, 90_000);
    expect((await readAs('family', booking)).captain.phone).toMatch(/^\+1\d{10}$/);
  });
});
