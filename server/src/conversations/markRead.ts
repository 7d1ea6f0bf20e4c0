import { sql } from 'kysely';
import { type Context, transact } from '../core/context';
import { emitTo } from '../core/live';
import { requireParticipant } from './participants';

/** Moves the read position of `userId` forward to `requestedSeq`, capped at the newest message. */
export async function markRead(ctx: Context, userId: string, conversationId: string, requestedSeq: number) {
  const { role, counterpartId, lastSeq } = await requireParticipant(ctx, userId, conversationId);
  const seq = Math.min(requestedSeq, lastSeq);

  // A pending alert may carry the 6-hour delay, which reading ends. The sweep recalculates its due time.
  const alertDueAt = sql<Date | null>`case when ${sql.ref(`${role}AlertDueAt`)} is not null
    then ${ctx.clock.now()}::timestamptz end`;

  await transact(ctx, async (tx) => {
    // The update locks the row, so no message can commit between it and the count below.
    const { numUpdatedRows } = await tx.db
      .updateTable('conversations')
      .set(`${role}ReadSeq`, seq)
      .set(`${role}AlertedAt`, null)
      .set(`${role}AlertDueAt`, alertDueAt)
      .where('id', '=', conversationId)
      .where(`${role}ReadSeq`, '<', seq)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;

    const { unreadCount } = await tx.db
      .selectFrom('messages')
      .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
      .where('conversationId', '=', conversationId)
      .where('seq', '>', seq)
      .where('senderId', 'is distinct from', userId)
      .executeTakeFirstOrThrow();
    await tx.db
      .updateTable('conversations')
      .set(`${role}UnreadCount`, unreadCount)
      .where('id', '=', conversationId)
      .execute();
    emitTo(tx, [userId, counterpartId], 'message:read', { conversationId, userId, seq });
  });
}
