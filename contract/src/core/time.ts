import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Reads a calendar date, or an instant in the offset that it carries. The device's zone plays no part. */
function asWritten(value: string): TZDate {
  const offset = /T.*([+-]\d\d:\d\d)$/.exec(value)?.[1] ?? '+00:00';
  return new TZDate(Date.parse(value), offset);
}

const DAY_STYLES = {
  full: 'EEEE, MMMM d, yyyy',
  long: 'MMMM d, yyyy',
  short: 'EEE, MMM d',
  month: 'MMMM yyyy',
} as const;

/** Takes a calendar date or an instant. */
export const formatDay = (value: string, style: keyof typeof DAY_STYLES = 'full'): string =>
  format(asWritten(value), DAY_STYLES[style]);

/** "9:00 AM", or "9:00 AM PST" when given the zone's label. */
export const formatTime = (instant: string, zoneLabel = ''): string =>
  `${format(asWritten(instant), 'h:mm a')} ${zoneLabel}`.trim();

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
  format(new TZDate(nowMs, asWritten(instant).timeZone), 'yyyy-MM-dd');

export const shiftDay = (date: string, days: number): string =>
  dayOf(new Date(Date.parse(date) + days * DAY_MS).toISOString());
