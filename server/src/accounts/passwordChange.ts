import { alertUser } from '../alerts/alertUser';
import { type Context, transact, type Viewer } from '../core/context';
import { refuse } from '../core/refusal';
import { throttle } from '../core/throttle';
import { PASSWORD_CHANGED } from './alerts';
import { hashPassword, passwordMatches } from './passwords';
import { PASSWORD_TRIES } from './rateLimits';
import { endSessionsOf } from './sessions';
import { lockAccount, readUser, updateUser, type UserRow } from './users';

export async function requireCurrentPassword(ctx: Context, user: UserRow, typed?: string): Promise<void> {
  if (user.passwordHash === null) return;
  const field = 'currentPassword';
  if (!typed) refuse('required', { field });
  await throttle(ctx, PASSWORD_TRIES, user.id);
  if (!(await passwordMatches(user.passwordHash, typed))) refuse('password_wrong', { field });
}

export async function changePassword(
  ctx: Context,
  viewer: Viewer,
  { currentPassword, password }: { currentPassword?: string; password: string },
): Promise<UserRow> {
  const user = await readUser(ctx, viewer.userId);
  if (!user.email) refuse('password_needs_email');
  await requireCurrentPassword(ctx, user, currentPassword);
  const passwordHash = await hashPassword(password);

  return transact(ctx, async (tx) => {
    await lockAccount(tx, viewer);
    await endSessionsOf(tx, user.id, viewer.sessionId);
    if (user.passwordHash) await alertUser(tx, user.id, PASSWORD_CHANGED);
    return updateUser(tx, user.id, { passwordHash });
  });
}
