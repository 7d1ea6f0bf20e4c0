import { DAY_MS, HOUR_MS } from '@eight-bells/contract/core/time';
import type { Context, Viewer } from '../core/context';
import type { Sweep } from '../core/jobs';
import { endSockets } from '../core/live';
import { buildPlaceholder, precompileLookup } from '../core/precompileLookup';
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

const findSession = precompileLookup(({ db }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'isCaptain', 'lastUsedAt'])
    .where('tokenHash', '=', buildPlaceholder(1))
    .compile(),
);

export async function findViewer(ctx: Context, token: string): Promise<Viewer | undefined> {
  const now = ctx.clock.now();
  const session = await findSession(ctx, digest(token));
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

const idsOf = (sessions: { id: string }[]) => sessions.map(({ id }) => id);

export async function endSession(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  endSockets(ctx, [sessionId]);
}

export async function endSessionsOf(ctx: Context, userId: string, sparedSessionId?: string): Promise<void> {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', sparedSessionId ?? null)
    .returning('id')
    .execute();
  endSockets(ctx, idsOf(ended));
}

export const endIdleSessions: Sweep = {
  name: 'end-idle-sessions',
  run: async (ctx) => {
    const oldest = new Date(ctx.clock.now().getTime() - SESSION_LIFE_MS);
    const ended = await ctx.db
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', oldest)
      .returning('id')
      .execute();
    endSockets(ctx, idsOf(ended));
  },
};
