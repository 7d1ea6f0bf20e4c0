import type { OperatorCredentials } from '@eight-bells/contract/console/input';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { type CodeUse, redeemCode } from '../accounts/codes';
import { passwordMatches } from '../accounts/passwords';
import { CALLS_PER_NETWORK, PASSWORD_TRIES } from '../accounts/rateLimits';
import { mailCode } from '../accounts/sendCode';
import { serve } from '../core/area';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { throttle } from '../core/throttle';
import { bearerToken } from '../http/admit';
import { writeAuditEntry } from './auditLog';
import { endOperatorSession, startOperatorSession } from './operatorSessions';

/** Returns the operator's id. An unknown `email` and a wrong `password` get the same refusal. */
async function verifyPassword(ctx: Context, { email, password }: OperatorCredentials, ip: string) {
  await throttle(ctx, CALLS_PER_NETWORK, ip);
  // The prefix separates this counter from that of an app account with the same address.
  await throttle(ctx, PASSWORD_TRIES, `operator ${email}`);
  const operator = await ctx.db
    .selectFrom('operators')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isMatch = await passwordMatches(operator?.passwordHash, password);
  return operator && isMatch ? operator.id : refuse('credentials_wrong');
}

function buildCodeUse(operatorId: string, email: string): CodeUse {
  return { purpose: 'signIn', to: email, userId: operatorId };
}

export const signInHandlers = [
  serve(routes.requestCode, async (ctx, { body, request }) => {
    const operatorId = await verifyPassword(ctx, body, request.ip);
    await mailCode(ctx, buildCodeUse(operatorId, body.email));
  }),

  serve(routes.signIn, async (ctx, { body, request }) => {
    const operatorId = await verifyPassword(ctx, body, request.ip);
    return redeemCode(ctx, buildCodeUse(operatorId, body.email), body.code, async (tx) => {
      await writeAuditEntry(tx, operatorId, { action: 'signIn' });
      return { token: await startOperatorSession(tx, operatorId), email: body.email };
    });
  }),

  serve(routes.signOut, (ctx, { operatorId, request }) =>
    transact(ctx, async (tx) => {
      await endOperatorSession(tx, bearerToken(request) ?? refuse('signed_out'));
      await writeAuditEntry(tx, operatorId, { action: 'signOut' });
    }),
  ),
];
