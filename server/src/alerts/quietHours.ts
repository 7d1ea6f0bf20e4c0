import { TZDate } from '@date-fns/tz';
import { HOUR_MS } from '@eight-bells/contract/core/time';
import type { Context } from '../core/context';

const DAYTIME_START_HOUR = 8;
const DAYTIME_END_HOUR = 21;
const CONTIGUOUS_US_ZONES = ['America/New_York', 'America/Los_Angeles'];

/** For work that the clock triggers: `alertUser` on the returned context defers a night-time SMS to the morning. */
export function applyQuietHours(ctx: Context): Context {
  return { ...ctx, hasQuietHours: true };
}

/**
 * The time zones that `userId` may be in. A captain is at their boats. Anyone else's zone is not stored,
 * so they may be anywhere in the contiguous US or at a harbor that they have written to.
 */
async function listPossibleZones({ db }: Context, userId: string): Promise<string[]> {
  const boats = await db
    .selectFrom('boats')
    .select('timeZone')
    .distinct()
    .where('captainId', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  if (boats.length > 0) return boats.map(({ timeZone }) => timeZone);

  const conversations = await db
    .selectFrom('conversations')
    .select('timeZone')
    .distinct()
    .where('familyId', '=', userId)
    .execute();
  return [...CONTIGUOUS_US_ZONES, ...conversations.map(({ timeZone }) => timeZone)];
}

function isDaytime(timeMs: number, zone: string): boolean {
  const hour = new TZDate(timeMs, zone).getHours();
  return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
}

/** The delay until it is daytime in every zone that `userId` may be in. */
export async function getQuietHoursDelayMs(ctx: Context, userId: string): Promise<number> {
  const zones = await listPossibleZones(ctx, userId);
  const nowMs = ctx.clock.now().getTime();
  // Every US zone has a whole-hour offset, and their daytimes overlap.
  const hourStartsMs = Array.from(
    { length: 24 },
    (_, index) => (Math.floor(nowMs / HOUR_MS) + index) * HOUR_MS,
  );
  const daytimeStartMs = hourStartsMs.find((timeMs) => zones.every((zone) => isDaytime(timeMs, zone)));
  return Math.max(0, (daytimeStartMs ?? nowMs) - nowMs);
}
