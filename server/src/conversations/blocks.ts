import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import { closeOpenRequests } from '../planning/closeRequest';
import { requireParticipant } from './participants';

/** A block applies to the two users in either role, so it covers all of their conversations. */
export async function blockCounterpart(ctx: Context, userId: string, conversationId: string): Promise<void> {
  const { counterpartId } = await requireParticipant(ctx, userId, conversationId);
  const userIds = [userId, counterpartId].sort();

  await transact(ctx, async (tx) => {
    for (const id of userIds) await lockCaptain(tx, id);
    const upcomingBooking = await tx.db
      .selectFrom('bookings')
      .select('id')
      .where('familyId', 'in', userIds)
      .where('captainId', 'in', userIds)
      .where('status', '=', 'confirmed')
      .executeTakeFirst();
    if (upcomingBooking) refuse('block_has_booking');

    await tx.db
      .insertInto('blocks')
      .values({ blockerId: userId, blockedId: counterpartId, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await closeOpenRequests(tx, { familyId: userId, captainId: counterpartId }, 'blocked');
    await closeOpenRequests(tx, { familyId: counterpartId, captainId: userId }, 'blocked');
    announceChange(tx, userIds, ['/conversations']);
  });
}

export async function unblockCounterpart(
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<void> {
  const { counterpartId } = await requireParticipant(ctx, userId, conversationId);
  await ctx.db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId: userId, blockedId: counterpartId }))
    .execute();
  announceChange(ctx, [userId, counterpartId], ['/conversations']);
}
