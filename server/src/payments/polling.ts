import { DAY_MS, HOUR_MS, MINUTE_MS } from '@eight-bells/contract/core/time';
import { addToNow, getAgeMs } from '../core/clock';
import type { Context } from '../core/context';
import { eachDue } from '../core/jobs';

const SWEEP_TIMEOUT_MS = 20_000;
const BATCH_SIZE = 8;
export const MAX_ROWS_PER_SWEEP = 500;

/** Backs off with age: every sweep for an hour, every 15 minutes for a day, then hourly. */
export function getNextCheckTime(ctx: Context, startedAt: Date): Date {
  const ageMs = getAgeMs(ctx, startedAt);
  if (ageMs < HOUR_MS) return ctx.clock.now();
  return addToNow(ctx, ageMs < DAY_MS ? 15 * MINUTE_MS : HOUR_MS);
}

/**
 * Calls `syncRow` for each row of `table` whose `nextCheckAt` is due. Rows that remain after
 * `SWEEP_TIMEOUT_MS` are left to the next sweep, so an unresponsive gateway cannot occupy every worker.
 */
export async function syncDueRows(
  ctx: Context,
  table: 'payments' | 'refunds' | 'payouts',
  syncRow: (ctx: Context, id: string) => Promise<unknown>,
): Promise<void> {
  const dueRows = await ctx.db
    .selectFrom(table)
    .select('id')
    .where('nextCheckAt', '<=', ctx.clock.now())
    .orderBy('nextCheckAt')
    .limit(MAX_ROWS_PER_SWEEP)
    .execute();

  const timeout = AbortSignal.timeout(SWEEP_TIMEOUT_MS);
  const syncs: Promise<unknown>[] = [];
  for (let index = 0; index < dueRows.length && !timeout.aborted; index += BATCH_SIZE) {
    const batch = dueRows.slice(index, index + BATCH_SIZE).map(({ id }) => syncRow(ctx, id));
    await Promise.allSettled(batch);
    syncs.push(...batch);
  }
  // Failures are reported last, so that one failing row delays no other.
  await eachDue(syncs, (sync) => sync);
}
