import { CODE_MINUTES } from '@eight-bells/contract/accounts/credentials';
import type { SignedIn } from '@eight-bells/contract/accounts/user';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { alertUser } from '../alerts/alertUser';
import type { Context } from '../core/context';
import { enqueue, type Job } from '../core/jobs';
import { refuse } from '../core/refusal';
import { codeMail, PHONE_NEEDS_PROOF } from './alerts';
import { type CodeUse, issueCode, redeemCode } from './codes';
import { hashPassword } from './passwords';
import { saveProvedEmail } from './proof';
import { throttleCodes } from './sendCode';
import { endSessionsOf } from './sessions';
import { signInAs } from './signIn';
import { selectUsers, updateUser, type UserRow } from './users';

const resetOf = (email: string): CodeUse => ({ purpose: 'reset', to: email });

/**
 * A job, so that the caller's wait does not show whether mail was sent. An address with no account gets a
 * code too, never sent, so that guesses at it are answered alike.
 */
export const mailResetCode: Job<{ email: string; askedAtMs: number }> = {
  name: 'mail-reset-code',
  service: 'mail',
  run: async (ctx, { email, askedAtMs }) => {
    // After a long mail outage nobody is still waiting for it.
    if (ctx.clock.now().getTime() - askedAtMs > CODE_MINUTES * MINUTE_MS) return;
    const code = await issueCode(ctx, resetOf(email));
    const user = await selectUsers(ctx).where('email', '=', email).executeTakeFirst();
    if (user) await ctx.mailer.send(codeMail(resetOf(email), code));
  },
};

export async function requestResetCode(ctx: Context, email: string): Promise<void> {
  await throttleCodes(ctx, resetOf(email));
  await enqueue(ctx, mailResetCode, { email, askedAtMs: ctx.clock.now().getTime() });
}

/** A captain keeps the number unproved, because booked families must still be able to call. */
async function distrustPhone(tx: Context, user: UserRow) {
  await updateUser(tx, user.id, { phone: user.isCaptain ? user.phone : null, phoneProved: false });
  await alertUser(tx, user.id, PHONE_NEEDS_PROOF);
}

export const resetPassword = (
  ctx: Context,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<SignedIn> =>
  redeemCode(ctx, resetOf(email), code, async (tx) => {
    const passwordHash = await hashPassword(password);
    const user =
      (await selectUsers(tx).where('email', '=', email).forNoKeyUpdate().executeTakeFirst()) ??
      refuse('code_wrong', { field: 'code' });

    // Whoever set up an account with an unproved address may not be that address's owner.
    if (!user.emailProved && user.phone) await distrustPhone(tx, user);
    await updateUser(tx, user.id, { passwordHash });
    await endSessionsOf(tx, user.id);
    return signInAs(tx, await saveProvedEmail(tx, user, email));
  });
