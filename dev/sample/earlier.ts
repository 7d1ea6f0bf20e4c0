import { HOUR_MS } from '@eight-bells/contract/core/time';
import type { Context } from '@eight-bells/server/core/context';

/** The same server with its clock set back, so that sample records have a past. */
export const hoursEarlier = (ctx: Context, hours: number): Context => ({
  ...ctx,
  clock: { now: () => new Date(ctx.clock.now().getTime() - hours * HOUR_MS) },
});
