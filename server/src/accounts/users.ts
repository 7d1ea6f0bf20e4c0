import type { User } from '@eight-bells/contract/accounts/user';
import { type Selectable, sql, type Updateable } from 'kysely';
import { lockCaptain } from '../captains/lockCaptain';
import type { Context, Viewer } from '../core/context';
import { violates } from '../core/database';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import { hashPassword } from './passwords';
import type { AccountsTables } from './tables';

export type UserRow = Selectable<AccountsTables['users']>;

export type NewUser = Pick<UserRow, 'name'> &
  Partial<Pick<UserRow, 'email' | 'emailProved' | 'phone' | 'phoneProved'>> & { password?: string };

function refuseTaken(error: unknown): never {
  if (violates(error, 'users_email_key')) refuse('email_taken', { field: 'email' });
  if (violates(error, 'users_proved_phone')) refuse('phone_taken', { field: 'phone' });
  throw error;
}

export async function createUser(ctx: Context, { password, ...details }: NewUser): Promise<UserRow> {
  const passwordHash = password === undefined ? null : await hashPassword(password);
  return ctx.db
    .insertInto('users')
    .values({ ...details, passwordHash, createdAt: ctx.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseTaken);
}

export async function updateUser(
  ctx: Context,
  userId: string,
  changes: Updateable<AccountsTables['users']>,
): Promise<UserRow> {
  const user = await ctx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst()
    .catch(refuseTaken);
  announceChange(ctx, [userId], ['/me']);
  return user ?? refuse('signed_out');
}

export const selectUsers = (ctx: Context) => ctx.db.selectFrom('users').selectAll();

/** A subquery that yields `userId` if that account is deleted, and no row otherwise. */
export const selectDeletedUserId = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('users').select('id').where('id', '=', userId).where('deletedAt', 'is not', null);

/** A subquery rather than a join, so that it runs only for the rows of the page. */
export const selectUserName = (idColumn: string) =>
  sql<string>`(select name from users where id = ${sql.ref(idColumn)})`;

export const readUser = (ctx: Context, userId: string): Promise<UserRow> =>
  selectUsers(ctx).where('id', '=', userId).executeTakeFirstOrThrow();

/**
 * Take this before changing a way of signing in. It checks the session again under the lock, so a call
 * admitted just before a password reset cannot attach anything just after it.
 */
export async function lockAccount(tx: Context, { userId, sessionId }: Viewer): Promise<UserRow> {
  // The lock order is captain, then user.
  await lockCaptain(tx, userId);
  const user = await selectUsers(tx).where('id', '=', userId).forNoKeyUpdate().executeTakeFirstOrThrow();
  const session = await tx.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return session ? user : refuse('signed_out');
}

export const presentUser = (user: UserRow): User => ({
  id: user.id,
  name: user.name,
  email: user.email,
  emailProved: user.emailProved,
  phone: user.phone,
  phoneProved: user.phoneProved,
  hasPassword: user.passwordHash !== null,
  roles: user.isCaptain ? ['family', 'captain'] : ['family'],
  activeMode: user.activeMode,
  emailAlerts: user.emailAlerts,
  textAlerts: user.textAlerts,
  createdAt: user.createdAt.toISOString(),
});
