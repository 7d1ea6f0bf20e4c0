import type { Updateable } from 'kysely';
import { announceListingChange } from '../boats/announceListingChange';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import type { Tables } from '../tables';
import { captainToday } from './captainToday';
import { lockCaptain } from './lockCaptain';

export const findCaptain = (ctx: Context, captainId: string) =>
  ctx.db
    .selectFrom('captains')
    .innerJoin('users', 'users.id', 'captains.userId')
    .selectAll('captains')
    .select(captainToday(ctx).as('today'))
    .where('userId', '=', captainId)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();

export async function requireLockedCaptain(tx: Context, captainId: string) {
  await lockCaptain(tx, captainId);
  return (await findCaptain(tx, captainId)) ?? refuse('not_found');
}

/** The database lists or hides the captain's boats to match. */
export async function changeCaptain(tx: Context, captainId: string, change: Updateable<Tables['captains']>) {
  await tx.db.updateTable('captains').set(change).where('userId', '=', captainId).execute();
  announceChange(tx, [captainId], ['/captain/profile', '/captain/boats']);
  await announceListingChange(tx, captainId);
}
