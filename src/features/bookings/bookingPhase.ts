import type { Booking } from '@eight-bells/contract/bookings/booking';
import { isPostponed } from '@eight-bells/contract/bookings/rules';
import { DAY_MS, dayOf, todayBeside } from '@eight-bells/contract/core/time';
import { t } from '../../i18n/t';

/** `afterTrip` is a booking whose day has passed and that is not marked completed yet. */
export type BookingPhase = 'preparing' | 'tripDay' | 'afterTrip' | 'postponed' | 'completed' | 'cancelled';

/** Days are the harbor's, whatever the device's time zone. */
export function getBookingPhase(booking: Booking, nowMs: number): BookingPhase {
  if (booking.completedAt) return 'completed';
  if (booking.status !== 'confirmed') return 'cancelled';
  if (isPostponed(booking)) return 'postponed';
  const today = todayBeside(booking.startTime, nowMs);
  if (today < dayOf(booking.arriveBy)) return 'preparing';
  return today <= dayOf(booking.returnTime) ? 'tripDay' : 'afterTrip';
}

/** Whether the booking has an agreed time that is today or later. */
export const isScheduled = (phase: BookingPhase): boolean => phase === 'preparing' || phase === 'tripDay';

export function formatCountdown({ date, startTime }: Booking, nowMs: number): string {
  const dayCount = (Date.parse(date) - Date.parse(todayBeside(startTime, nowMs))) / DAY_MS;
  return dayCount > 0 ? t('bookings.pass.countdown', { count: dayCount }) : t('bookings.pass.today');
}
