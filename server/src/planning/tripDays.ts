import { LIMITS } from '@eight-bells/contract/core/limits';
import { shiftDay } from '@eight-bells/contract/core/time';
import type { BoatDays } from '@eight-bells/contract/planning/boat';
import { takenDays } from '../calendar/captainDays';
import type { Context } from '../core/context';
import { dateIn } from '../core/harborTime';
import { refuse } from '../core/refusal';

/** The inclusive range of dates that can be requested in `timeZone`. */
export function getRequestableRange(ctx: Context, timeZone: string) {
  const today = dateIn(ctx.clock.now(), timeZone);
  return { from: shiftDay(today, 1), to: shiftDay(today, LIMITS.daysAhead) };
}

export function requireFutureDay(ctx: Context, date: string, timeZone: string): void {
  const { from, to } = getRequestableRange(ctx, timeZone);
  if (date < from) refuse('date_not_future', { field: 'date' });
  if (date > to) refuse('date_too_far', { field: 'date', limit: LIMITS.daysAhead });
}

export async function readBoatDays(ctx: Context, boatId: string): Promise<BoatDays> {
  const boat = await ctx.db
    .selectFrom('boats')
    .select(['captainId', 'timeZone'])
    .where('id', '=', boatId)
    .where('listedUntil', '>', ctx.clock.now())
    .executeTakeFirst();
  if (!boat) refuse('not_found');
  const span = getRequestableRange(ctx, boat.timeZone);
  return { ...span, taken: await takenDays(ctx, boat.captainId, span) };
}
