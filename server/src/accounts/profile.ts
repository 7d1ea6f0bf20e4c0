import type { accountRoutes } from '@eight-bells/contract/accounts/routes';
import type { z } from 'zod';
import { type Context, transact, type Viewer } from '../core/context';
import { refuse } from '../core/refusal';
import { updateContactDetails } from './updateContactDetails';
import { lockAccount, selectUsers, updateUser, type UserRow } from './users';

/** Saves `phone` unproved: it cannot sign in or receive SMS alerts. The caller holds the captain's lock. */
export async function recordPhone(tx: Context, userId: string, phone: string): Promise<void> {
  const user = await selectUsers(tx).where('id', '=', userId).forNoKeyUpdate().executeTakeFirstOrThrow();
  if (user.phone === phone) return;
  if (user.phoneProved) refuse('phone_needs_code', { field: 'phone' });
  await updateContactDetails(tx, user, { phone });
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
