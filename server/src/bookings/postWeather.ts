import type { WeatherInput } from '@eight-bells/contract/bookings/input';
import { freeDay } from '../calendar/captainDays';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { lockConfirmedBooking, updateBookingRow } from './bookingRow';
import { publishBookingEvent } from './notifications';

/** Postponing frees the day. Only an accepted proposal or a cancellation ends a postponement. */
export function postWeather(ctx: Context, bookingId: string, { status, note }: WeatherInput): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockConfirmedBooking(tx, bookingId);
    const isPostponing = status === 'postponed';
    if (row.weather === 'postponed' && !isPostponing) refuse('booking_postponed');

    const weatherPostedAt = tx.clock.now();
    const isDuplicate = row.weather === status && row.weatherNote === note;
    if (isDuplicate) return updateBookingRow(tx, row, { weatherPostedAt });

    if (isPostponing) await freeDay(tx, row.offerId);
    await updateBookingRow(tx, row, {
      weather: status,
      weatherNote: note,
      weatherPostedAt,
      remindAt: isPostponing ? null : row.remindAt,
      revision: row.revision + 1,
    });
    await publishBookingEvent(tx, bookingId, {
      actor: 'captain',
      event: { kind: 'weatherPosted', status },
      note,
    });
  });
}
