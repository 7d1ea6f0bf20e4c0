import { LIMITS } from '@eight-bells/contract/core/limits';
import { shiftDay } from '@eight-bells/contract/core/time';
import type { BoatDays } from '@eight-bells/contract/planning/boat';
import { takenDays } from '../calendar/captainDays';
import type { Context } from '../core/context';
import { dateIn, fromWallClock, instantIn } from '../core/harborTime';
import { refuse } from '../core/refusal';

/** The inclusive range of dates that can be requested in `timeZone`. */
function getRequestableRange(ctx: Context, timeZone: string) {
  const today = dateIn(ctx.clock.now(), timeZone);
  return { from: shiftDay(today, 1), to: shiftDay(today, LIMITS.daysAhead) };
}

export function requireFutureDay(ctx: Context, date: string, timeZone: string): void {
  const { from, to } = getRequestableRange(ctx, timeZone);
  if (date < from) refuse('date_not_future', { field: 'date' });
  if (date > to) refuse('date_too_far', { field: 'date', limit: LIMITS.daysAhead });
}

/** Converts a wall-clock time to an instant. Refuses a past time, and one that daylight saving time skips. */
export function resolveStartTime(ctx: Context, date: string, localTime: string, timeZone: string): Date {
  const startTime = fromWallClock(date, localTime, timeZone);
  if (startTime <= ctx.clock.now()) refuse('start_time_passed', { field: 'localTime' });
  if (!instantIn(startTime, timeZone).startsWith(`${date}T${localTime}`)) {
    refuse('start_time_skipped', { field: 'localTime' });
  }
  return startTime;
}

export async function readCaptainDays(ctx: Context, captainId: string, timeZone: string): Promise<BoatDays> {
  const range = getRequestableRange(ctx, timeZone);
  return { ...range, taken: await takenDays(ctx, captainId, range) };
}

export async function readBoatDays(ctx: Context, boatId: string): Promise<BoatDays> {
  const boat = await ctx.db
    .selectFrom('boats')
    .select(['captainId', 'timeZone'])
    .where('id', '=', boatId)
    .where('listedUntil', '>', ctx.clock.now())
    .executeTakeFirst();
  if (!boat) refuse('not_found');
  return readCaptainDays(ctx, boat.captainId, boat.timeZone);
}
