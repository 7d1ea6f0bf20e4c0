import type { Context } from '../core/context';
import { digest } from '../core/secrets';

export const operatorOf = (ctx: Context, token: string): Promise<{ operatorId: string } | undefined> =>
  ctx.db
    .selectFrom('operatorSessions')
    .select('operatorId')
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();
