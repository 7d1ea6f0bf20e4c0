import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The UTC offset written in `value`, or 0 for a calendar date. */
function parseOffsetMs(value: string): number {
  const [, sign, hours = 0, minutes = 0] = /T.*([+-])(\d\d):(\d\d)$/.exec(value) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/**
 * The wall-clock time at `timeMs` in the offset of `value`, independent of the device's zone. Not a `TZDate`,
 * which on Hermes constructs an `Intl.DateTimeFormat` and catches its error for every offset lookup.
 */
function getWallClock(value: string, timeMs = Date.parse(value)): Date {
  return new UTCDateMini(timeMs + parseOffsetMs(value));
}

const DAY_STYLES = {
  full: 'EEEE, MMMM d, yyyy',
  long: 'MMMM d, yyyy',
  short: 'EEE, MMM d',
  month: 'MMMM yyyy',
} as const;

/** Takes a calendar date or an instant. */
export const formatDay = (value: string, style: keyof typeof DAY_STYLES = 'full'): string =>
  format(getWallClock(value), DAY_STYLES[style]);

/** "9:00 AM", or "9:00 AM PST" when given the zone's label. */
export const formatTime = (instant: string, zoneLabel = ''): string =>
  `${format(getWallClock(instant), 'h:mm a')} ${zoneLabel}`.trim();

/** "Sat, Mar 6 at 9:00 AM PST" */
export const formatMoment = (instant: string, zoneLabel: string, style: keyof typeof DAY_STYLES = 'short') =>
  `${formatDay(instant, style)} at ${formatTime(instant, zoneLabel)}`;

/** "1 hour 30 minutes" */
export function formatDuration(minutes: number): string {
  const parts = [
    [Math.floor(minutes / 60), 'hour'],
    [minutes % 60, 'minute'],
  ] as const;
  return parts
    .filter(([count]) => count > 0)
    .map(([count, unit]) => `${count} ${unit}${count === 1 ? '' : 's'}`)
    .join(' ');
}

/** The calendar date that an instant is written in. */
export const dayOf = (instant: string): string => instant.slice(0, 10);

/** The `HH:MM` wall-clock time that `instant` is written in. */
export const getLocalTime = (instant: string): string => instant.slice(11, 16);

/** The calendar date at `nowMs`, in the offset that `instant` carries. */
export const todayBeside = (instant: string, nowMs: number): string =>
  format(getWallClock(instant, nowMs), 'yyyy-MM-dd');

export const shiftDay = (date: string, days: number): string =>
  dayOf(new Date(Date.parse(date) + days * DAY_MS).toISOString());
