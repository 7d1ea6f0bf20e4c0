import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY_MS, dayOf, MINUTE_MS } from '@eight-bells/contract/core/time';

const MOST_DAYS_KEPT = 20_000;
const midnightOffsets = new Map<string, number>();
const labels = new Map<string, string>();

function offsetAtMidnight(zone: string, day: number): number {
  const key = `${zone} ${day}`;
  let offset = midnightOffsets.get(key);
  if (offset === undefined) {
    if (midnightOffsets.size >= MOST_DAYS_KEPT) midnightOffsets.clear();
    offset = tzOffset(zone, new Date(day * DAY_MS));
    midnightOffsets.set(key, offset);
  }
  return offset;
}

/** Asking Intl costs more than the rest of a list's row, so it is asked per day except when the clocks change. */
function offsetMinutes(at: Date, zone: string): number {
  const day = Math.floor(at.getTime() / DAY_MS);
  const offset = offsetAtMidnight(zone, day);
  return offset === offsetAtMidnight(zone, day + 1) ? offset : tzOffset(zone, at);
}

/** ISO 8601 with the zone's offset at that instant. */
export function instantIn(at: Date, zone: string): string {
  const offset = offsetMinutes(at, zone);
  const wallClock = new Date(at.getTime() + offset * MINUTE_MS).toISOString().replace(/(\.000)?Z$/, '');
  const twoDigits = (count: number) => String(Math.abs(Math.trunc(count))).padStart(2, '0');
  return `${wallClock}${offset < 0 ? '-' : '+'}${twoDigits(offset / 60)}:${twoDigits(offset % 60)}`;
}

/** "PST" or "PDT", as the zone is called at that instant. */
export function zoneLabelAt(at: Date, zone: string): string {
  const key = `${zone} ${offsetMinutes(at, zone)}`;
  let label = labels.get(key);
  if (label === undefined) {
    const parts = new Intl.DateTimeFormat('en-US', { timeZone: zone, timeZoneName: 'short' }).formatToParts(
      at,
    );
    label = parts.find(({ type }) => type === 'timeZoneName')?.value ?? zone;
    labels.set(key, label);
  }
  return label;
}

/** An instant's two wire fields: `...zoned('startTime', at, zone)` gives `startTime` and `startTimeZone`. */
export const zoned = <Field extends string>(field: Field, at: Date, zone: string) =>
  ({ [field]: instantIn(at, zone), [`${field}Zone`]: zoneLabelAt(at, zone) }) as Record<
    Field | `${Field}Zone`,
    string
  >;

/** The calendar date in the zone at that instant. */
export const dateIn = (at: Date, zone: string): string => dayOf(instantIn(at, zone));

/** The instant at which the zone's clocks show that date and `HH:MM`. */
export function fromWallClock(date: string, time: string, zone: string): Date {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = `${date}-${time}`.split(/[-:]/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, zone).getTime());
}
