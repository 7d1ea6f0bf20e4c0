import { HOUR_MS } from '@eight-bells/contract/core/time';
import { addToNow } from '../core/clock';
import type { Context } from '../core/context';
import type { Sweep } from '../core/jobs';
import { digest, newToken } from '../core/secrets';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;

export const findOperatorSession = (
  ctx: Context,
  token: string,
): Promise<{ operatorId: string } | undefined> =>
  ctx.db
    .selectFrom('operatorSessions')
    .select('operatorId')
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();

export async function startOperatorSession(ctx: Context, operatorId: string): Promise<string> {
  const token = newToken();
  const expiresAt = addToNow(ctx, SESSION_LIFETIME_MS);
  await ctx.db
    .insertInto('operatorSessions')
    .values({ tokenHash: digest(token), operatorId, expiresAt })
    .execute();
  return token;
}

export async function endOperatorSession(ctx: Context, token: string): Promise<void> {
  await ctx.db.deleteFrom('operatorSessions').where('tokenHash', '=', digest(token)).execute();
}

export const deleteExpiredOperatorSessions: Sweep = {
  name: 'delete-expired-operator-sessions',
  run: async ({ db, clock }) => {
    await db.deleteFrom('operatorSessions').where('expiresAt', '<=', clock.now()).execute();
  },
};
