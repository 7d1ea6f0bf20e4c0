import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from './context';
import { refuse } from './refusal';
import { digest } from './secrets';

export interface RateLimit {
  name: string;
  tries: number;
  minutes: number;
}

/**
 * Counts one try by `who` (a user id, an address, a number) across all servers, and refuses past the limit.
 * Call it before opening a transaction: it takes a connection of its own.
 */
export async function throttle(
  ctx: Context,
  { name, tries, minutes }: RateLimit,
  who: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: ctx.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: tries,
    duration: minutes * 60,
  });
  await limiter.consume(digest(who)).catch((outcome: unknown) => {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    refuse('rate_limited', { limit: Math.max(1, Math.ceil(outcome.msBeforeNext / MINUTE_MS)) });
  });
}
