import { DAY_MS } from '@eight-bells/contract/core/time';
import { describe, expect, test } from 'vitest';
import { seedBooking } from '../../../dev/given/payments';
import { closeDispute } from '../../src/disputes/closeDispute';
import { openDispute } from '../../src/disputes/openDispute';
import { setUpBookingTests } from './support';

const { world, callAs, readAs, postpone, setHoursFromStart, listPayouts, listMail } =
  await setUpBookingTests();

const POSITION = { lat: 32.625, lng: -117.33 };

async function seedStartedBooking(options = {}) {
  const booking = await seedBooking(world.ctx, options);
  setHoursFromStart(booking, 3);
  return booking;
}

async function getStatusAfterSweep(booking, hoursFromStart) {
  setHoursFromStart(booking, hoursFromStart);
  await world.runSweeps();
  return (await readAs('family', booking)).status;
}

describe('completion by the captain', () => {
  test('gives the family the position, time and EPA filer', async () => {
    const booking = await seedStartedBooking();
    await callAs('captain', booking, 'completeBooking', {
      position: POSITION,
      localTime: '10:05',
      epaFiler: 'family',
    });
    expect(await readAs('family', booking)).toMatchObject({
      status: 'completed',
      tripRecord: { position: POSITION, time: '2030-10-30T10:05:00-07:00', epaFiler: 'family' },
    });
  });

  test('releases the payout 3 days later', async () => {
    const booking = await seedStartedBooking();
    const { completedAt } = await callAs('captain', booking, 'completeBooking');
    const [payout] = await listPayouts(booking);
    expect(Date.parse(payout.releaseAt) - Date.parse(completedAt)).toBe(3 * DAY_MS);
  });

  test('after an automatic completion mails the family the record', async () => {
    const booking = await seedBooking(world.ctx);
    await getStatusAfterSweep(booking, 30);
    await callAs('captain', booking, 'completeBooking', { epaFiler: 'family' });
    const mail = await listMail(booking.family, /record of your trip/);
    expect(mail.at(-1).text).toContain('You file it');
  });

  test('repeated with the same record mails the family once', async () => {
    const booking = await seedStartedBooking();
    const record = { position: POSITION, localTime: '10:05', epaFiler: 'family' };
    await callAs('captain', booking, 'completeBooking', record);
    await callAs('captain', booking, 'completeBooking', record);
    expect(await listMail(booking.family, /record of your trip/)).toHaveLength(1);
  });

  test('repeated later replaces the record and keeps the completion time', async () => {
    const booking = await seedStartedBooking();
    const { completedAt } = await callAs('captain', booking, 'completeBooking');
    setHoursFromStart(booking, 50);
    const response = await callAs('captain', booking, 'completeBooking', { position: POSITION });
    expect(response).toMatchObject({ completedAt, tripRecord: { position: POSITION } });
  });

  test('dates a time after midnight on the next day', async () => {
    const booking = await seedStartedBooking({ localTime: '23:00' });
    const { tripRecord } = await callAs('captain', booking, 'completeBooking', { localTime: '00:15' });
    expect(tripRecord.time).toBe('2030-10-31T00:15:00-07:00');
  });

  test.each([
    { body: { position: { lat: 32.625, lng: 117.33 } }, code: 'position_too_far' },
    { body: { localTime: '22:05' }, code: 'service_time_in_future' },
  ])('is refused with $code', async ({ body, code }) => {
    const booking = await seedStartedBooking();
    await expect(callAs('captain', booking, 'completeBooking', body)).rejects.toMatchObject({ code });
  });

  test('is refused before the start', async () => {
    const booking = await seedBooking(world.ctx);
    setHoursFromStart(booking, -0.01);
    await expect(callAs('captain', booking, 'completeBooking')).rejects.toMatchObject({
      code: 'booking_not_started',
    });
  });

  test('is refused while postponed', async () => {
    const booking = await seedStartedBooking();
    await postpone(booking);
    await expect(callAs('captain', booking, 'completeBooking')).rejects.toMatchObject({
      code: 'booking_postponed',
    });
  });

  test('is refused after cancellation', async () => {
    const booking = await seedStartedBooking();
    await callAs('captain', booking, 'cancelBooking');
    await expect(callAs('captain', booking, 'completeBooking')).rejects.toMatchObject({
      code: 'booking_not_confirmed',
    });
  });
});

describe('the sweeps', () => {
  test('complete a 2-hour trip 24 hours after its planned end', async () => {
    const booking = await seedBooking(world.ctx);
    expect(await getStatusAfterSweep(booking, 25.9)).toBe('confirmed');
    expect(await getStatusAfterSweep(booking, 26)).toBe('completed');
  });

  test('complete a disputed booking only after the dispute closes', async () => {
    const booking = await seedStartedBooking();
    const report = { subject: 'booking', subjectId: booking.id, description: 'Nobody was at the dock.' };
    const disputeId = await openDispute(world.ctx, booking.family.id, report);
    expect(await getStatusAfterSweep(booking, 30)).toBe('confirmed');
    await closeDispute(world.ctx, disputeId, { resolution: 'noted', note: '' });
    expect(await getStatusAfterSweep(booking, 31)).toBe('completed');
  });

  test('refund a postponed booking 30 days after its planned start', async () => {
    const booking = await seedBooking(world.ctx);
    await postpone(booking);
    expect(await getStatusAfterSweep(booking, 30 * 24 - 0.1)).toBe('confirmed');
    expect(await getStatusAfterSweep(booking, 30 * 24)).toBe('refunded');
  });
});
