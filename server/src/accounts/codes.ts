import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '@eight-bells/contract/accounts/credentials';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { type Context, transact } from '../core/context';
import type { Sweep } from '../core/jobs';
import { refuse } from '../core/refusal';
import { digest } from '../core/secrets';
import { hashPassword, passwordMatches } from './passwords';

const MOST_TRIES = 5;

/** A code is good only for the purpose, recipient and account that it was made for. */
export interface CodeUse {
  purpose: 'signIn' | 'reset' | 'proveEmail' | 'provePhone';
  /** An e-mail address or an E.164 number. */
  to: string;
  userId?: string;
}

const slotOf = ({ purpose, to, userId = '' }: CodeUse) => digest(`${purpose} ${to} ${userId}`);

export async function issueCode(ctx: Context, use: CodeUse): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    // A fast hash of six digits could be reversed at once.
    codeHash: await hashPassword(code),
    tries: 0,
    expiresAt: new Date(ctx.clock.now().getTime() + CODE_MINUTES * MINUTE_MS),
  };
  await ctx.db
    .insertInto('oneTimeCodes')
    .values({ slot: slotOf(use), ...fresh })
    .onConflict((conflict) => conflict.column('slot').doUpdateSet(fresh))
    .execute();
  return code;
}

const countTries = (ctx: Context, slot: string, change: 1 | -1) =>
  ctx.db
    .updateTable('oneTimeCodes')
    .set((row) => ({ tries: row('tries', '+', change) }))
    .where('slot', '=', slot);

/**
 * Runs `work` in the transaction that spends the code, so a refusal from `work` leaves the code good.
 * Call it outside any transaction: a wrong try must stay counted.
 */
export async function redeemCode<Result>(
  ctx: Context,
  use: CodeUse,
  code: string,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  const slot = slotOf(use);
  // The try is counted before it is compared, so guesses sent at once cannot outrun the count.
  const { codeHash } =
    (await countTries(ctx, slot, 1)
      .where('tries', '<', MOST_TRIES)
      .where('expiresAt', '>', ctx.clock.now())
      .returning('codeHash')
      .executeTakeFirst()) ?? refuse('code_expired', { field: 'code' });
  if (!(await passwordMatches(codeHash, code))) refuse('code_wrong', { field: 'code' });
  await countTries(ctx, slot, -1).where('codeHash', '=', codeHash).execute();

  return transact(ctx, async (tx) => {
    const spent = await tx.db
      .deleteFrom('oneTimeCodes')
      .where('slot', '=', slot)
      .where('codeHash', '=', codeHash)
      .returning('slot')
      .executeTakeFirst();
    return spent ? work(tx) : refuse('code_expired', { field: 'code' });
  });
}

export const forgetExpiredCodes: Sweep = {
  name: 'forget-expired-codes',
  run: async ({ db, clock }) => {
    await db.deleteFrom('oneTimeCodes').where('expiresAt', '<', clock.now()).execute();
  },
};
