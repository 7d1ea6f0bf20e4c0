import type { Booking } from '@eight-bells/contract/bookings/booking';
import { isPostponed, listReminderTimes } from '@eight-bells/contract/bookings/rules';
import { formatDay, formatTime } from '@eight-bells/contract/core/time';
import { t } from '../../i18n/t';
import type { Reminder } from '../../services/device';
import { reportError, runtime } from '../../services/runtime';
import { listCachedBookings } from './bookingQueries';

function buildReminders(booking: Booking): Reminder[] {
  if (booking.status !== 'confirmed' || isPostponed(booking)) return [];
  return listReminderTimes(Date.parse(booking.startTime)).map((at, index) => ({
    id: `${booking.id}-${index}`,
    at,
    title: t('bookings.reminders.title', { date: formatDay(booking.date, 'short') }),
    body: t('bookings.reminders.body', {
      boat: booking.boat.name,
      start: formatTime(booking.startTime, booking.startTimeZone),
      arriveBy: formatTime(booking.arriveBy),
    }),
    path: `/bookings/${booking.id}`,
  }));
}

/** Replaces the device's local notifications with those of the cached bookings. Needs no connection. */
export function scheduleReminders(): Promise<void> {
  return runtime()
    .device.reminders.replaceAll(listCachedBookings().flatMap(buildReminders))
    .catch(reportError);
}
