import { isDeepStrictEqual } from 'node:util';
import type { TripRecordInput } from '@eight-bells/contract/bookings/input';
import { HOUR_MS, shiftDay } from '@eight-bells/contract/core/time';
import { milesBetween } from '@eight-bells/contract/search/distance';
import { type Context, transact } from '../core/context';
import { fromWallClock } from '../core/harborTime';
import { refuse } from '../core/refusal';
import { type BookingRow, lockBooking, updateBookingRow } from './bookingRow';
import { publishBookingEvent, resendTripRecord } from './notifications';
import { getPayoutReleaseTime } from './schedule';

/** Farther than a one-day trip can reach, so a position beyond it is a typing error. */
const MAX_POSITION_MILES = 300;
const EARLY_DEPARTURE_TOLERANCE_MS = 3 * HOUR_MS;

/** A `localTime` well before the start belongs to the next day, for trips that cross midnight. */
function resolveServiceTime({ date, timeZone, startTime }: BookingRow, localTime: string): Date {
  const sameDayTime = fromWallClock(date, localTime, timeZone);
  const isNextDay = sameDayTime.getTime() < startTime.getTime() - EARLY_DEPARTURE_TOLERANCE_MS;
  return isNextDay ? fromWallClock(shiftDay(date, 1), localTime, timeZone) : sameDayTime;
}

async function saveTripRecord(
  tx: Context,
  row: BookingRow,
  { position, localTime, epaFiler }: TripRecordInput,
): Promise<void> {
  if (position && milesBetween(position, row.meeting) > MAX_POSITION_MILES) {
    refuse('position_too_far', { field: 'position', limit: MAX_POSITION_MILES });
  }
  const serviceTime = localTime ? resolveServiceTime(row, localTime) : null;
  if (serviceTime && serviceTime > tx.clock.now()) refuse('service_time_in_future', { field: 'localTime' });
  await updateBookingRow(tx, row, {
    servicePosition: position && JSON.stringify(position),
    serviceTime,
    epaFiler,
  });

  const hasChanged = !isDeepStrictEqual(
    [position, serviceTime, epaFiler],
    [row.servicePosition, row.serviceTime, row.epaFiler],
  );
  if (row.status === 'completed' && hasChanged) await resendTripRecord(tx, row.id);
}

/**
 * Completes a booking that has started and schedules its payout. The captain passes `record`; the sweep
 * passes none. On a completed booking it only replaces the record.
 */
export function completeBooking(ctx: Context, bookingId: string, record?: TripRecordInput): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockBooking(tx, bookingId);
    const now = tx.clock.now();
    if (row.status !== 'confirmed' && row.status !== 'completed') refuse('booking_not_confirmed');
    if (row.weather === 'postponed') refuse('booking_postponed');
    if (now < row.startTime) refuse('booking_not_started');

    if (record) await saveTripRecord(tx, row, record);
    if (row.status === 'completed') return;

    await updateBookingRow(tx, row, {
      status: 'completed',
      completedAt: now,
      releaseAt: getPayoutReleaseTime(now),
      proposal: null,
      remindAt: null,
      revision: row.revision + 1,
    });
    const actor = record ? 'captain' : 'system';
    await publishBookingEvent(tx, bookingId, { actor, event: { kind: 'bookingCompleted' } });
  });
}
