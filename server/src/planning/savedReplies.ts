import { MAX_SAVED_REPLIES, type SavedReply } from '@eight-bells/contract/planning/savedReply';
import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';

export const listSavedReplies = (ctx: Context, captainId: string): Promise<SavedReply[]> =>
  ctx.db
    .selectFrom('savedReplies')
    .select(['id', 'text'])
    .where('captainId', '=', captainId)
    .orderBy('createdAt', 'desc')
    .execute();

export const saveReply = (ctx: Context, captainId: string, text: string): Promise<SavedReply> =>
  transact(ctx, async (tx) => {
    await lockCaptain(tx, captainId);
    const replies = await listSavedReplies(tx, captainId);
    const duplicate = replies.find((reply) => reply.text === text);
    if (duplicate) return duplicate;
    if (replies.length >= MAX_SAVED_REPLIES) refuse('too_many_replies', { limit: MAX_SAVED_REPLIES });
    announceChange(tx, [captainId], ['/captain/replies']);
    return tx.db
      .insertInto('savedReplies')
      .values({ captainId, text, createdAt: tx.clock.now() })
      .returning(['id', 'text'])
      .executeTakeFirstOrThrow();
  });

export async function removeReply(ctx: Context, captainId: string, id: string): Promise<void> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('savedReplies')
    .where((reply) => reply.and({ id, captainId }))
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) refuse('not_found');
  announceChange(ctx, [captainId], ['/captain/replies']);
}
