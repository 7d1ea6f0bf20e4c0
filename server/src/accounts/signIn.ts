import type { SignedIn } from '@eight-bells/contract/accounts/user';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { throttle } from '../core/throttle';
import { redeemCode } from './codes';
import { passwordMatches } from './passwords';
import { PASSWORD_TRIES } from './rateLimits';
import { textCode } from './sendCode';
import { startSession } from './sessions';
import { createUser, type NewUser, presentUser, selectUsers, type UserRow } from './users';

export const signInAs = async (tx: Context, user: UserRow): Promise<SignedIn> => ({
  token: await startSession(tx, user.id),
  user: presentUser(user),
});

export const signUp = (ctx: Context, details: NewUser): Promise<SignedIn> =>
  transact(ctx, async (tx) => signInAs(tx, await createUser(tx, details)));

export async function signInByPassword(
  ctx: Context,
  { email, password }: { email: string; password: string },
): Promise<SignedIn> {
  await throttle(ctx, PASSWORD_TRIES, email);
  const { passwordHash = null } =
    (await selectUsers(ctx).where('email', '=', email).executeTakeFirst()) ?? {};
  if (!(await passwordMatches(passwordHash, password))) refuse('credentials_wrong');

  return transact(ctx, async (tx) => {
    // A reset may have replaced the password while it was being compared.
    const user = await selectUsers(tx)
      .where('email', '=', email)
      .where('passwordHash', '=', passwordHash)
      .forShare()
      .executeTakeFirst();
    return signInAs(tx, user ?? refuse('credentials_wrong'));
  });
}

export const requestSignInCode = (ctx: Context, phone: string): Promise<void> =>
  textCode(ctx, { purpose: 'signIn', to: phone });

export const signInByCode = (
  ctx: Context,
  { phone, code, name }: { phone: string; code: string; name?: string },
): Promise<SignedIn> =>
  redeemCode(ctx, { purpose: 'signIn', to: phone }, code, async (tx) => {
    const known = await selectUsers(tx)
      .where('phone', '=', phone)
      .where((row) => row.ref('phoneProved'))
      .forShare()
      .executeTakeFirst();
    const user =
      known ?? (await createUser(tx, { name: name ?? refuse('name_needed'), phone, phoneProved: true }));
    return signInAs(tx, user);
  });
