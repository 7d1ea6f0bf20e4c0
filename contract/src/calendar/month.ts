import { z } from 'zod';
import { shiftDay } from '../core/time';
import { instant, serviceType, zoneLabel } from '../core/wire';

/** Why a captain's day is taken. It is `held` while a family's payment for it is under way. */
const dayKind = z.enum(['blocked', 'held', 'booked']);
export type DayKind = z.infer<typeof dayKind>;

/** `YYYY-MM` */
export const yearMonth = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);

export const monthOf = (date: string): string => date.slice(0, 7);

export const daysOfMonth = (month: string): string[] =>
  Array.from({ length: 31 }, (_, days) => shiftDay(`${month}-01`, days)).filter(
    (date) => monthOf(date) === month,
  );

const calendarBooking = z.object({
  id: z.string(),
  familyName: z.string(),
  boatName: z.string(),
  serviceType,
  groupSize: z.int(),
  startTime: instant,
  startTimeZone: zoneLabel,
  durationMin: z.int(),
});
export type CalendarBooking = z.infer<typeof calendarBooking>;

const calendarDay = z.object({
  date: z.string(),
  status: z.enum(['open', ...dayKind.options]),
  booking: calendarBooking.nullable(),
  openOffers: z.int(),
});
export type CalendarDay = z.infer<typeof calendarDay>;

export const calendarMonth = z.object({
  month: z.string(),
  /** The date at the captain's departure points. */
  today: z.string(),
  days: z.array(calendarDay),
});
export type CalendarMonth = z.infer<typeof calendarMonth>;
