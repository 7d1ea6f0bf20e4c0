import type { Context } from './context';

export const getAgeMs = (ctx: Context, since: Date): number => ctx.clock.now().getTime() - since.getTime();

export const addToNow = (ctx: Context, delayMs: number): Date =>
  new Date(ctx.clock.now().getTime() + delayMs);
