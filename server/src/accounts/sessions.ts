import { DAY_MS, HOUR_MS } from '@eight-bells/contract/core/time';
import type { Context, Viewer } from '../core/context';
import { digest, newToken } from '../core/secrets';

const SESSION_LIFE_MS = 180 * DAY_MS;

export async function startSession(ctx: Context, userId: string): Promise<string> {
  const token = newToken();
  await ctx.db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, lastUsedAt: ctx.clock.now() })
    .execute();
  return token;
}

export async function viewerOf(ctx: Context, token: string): Promise<Viewer | undefined> {
  const now = ctx.clock.now();
  const session = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'isCaptain', 'lastUsedAt'])
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();
  if (!session) return undefined;

  const { lastUsedAt, ...viewer } = session;
  const idleMs = now.getTime() - lastUsedAt.getTime();
  if (idleMs > SESSION_LIFE_MS) return undefined;
  // Hourly, so that a read is not also a write.
  if (idleMs > HOUR_MS) {
    await ctx.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', viewer.sessionId)
      .execute();
  }
  return viewer;
}
