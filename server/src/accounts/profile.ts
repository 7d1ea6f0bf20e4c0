import type { accountRoutes } from '@eight-bells/contract/accounts/routes';
import type { z } from 'zod';
import { type Context, transact, type Viewer } from '../core/context';
import { refuse } from '../core/refusal';
import { lockAccount, selectUsers, updateUser, type UserRow } from './users';

/** Keeps a number to be called on. It signs nobody in and gets no texts until a code has proved it. */
export async function recordPhone(tx: Context, userId: string, phone: string): Promise<void> {
  const user = await selectUsers(tx).where('id', '=', userId).forNoKeyUpdate().executeTakeFirstOrThrow();
  if (user.phone === phone) return;
  if (user.phoneProved) refuse('phone_needs_code', { field: 'phone' });
  await updateUser(tx, userId, { phone });
}

export const updateProfile = (
  ctx: Context,
  viewer: Viewer,
  { phone, textAlerts, ...changes }: z.output<typeof accountRoutes.updateMe.body>,
): Promise<UserRow> =>
  transact(ctx, async (tx) => {
    const { id, name, isCaptain } = await lockAccount(tx, viewer);
    if (changes.activeMode === 'captain' && !isCaptain) refuse('captains_only');
    if (phone) await recordPhone(tx, id, phone);
    return updateUser(tx, id, { name, ...changes, textAlertsChoice: textAlerts });
  });
