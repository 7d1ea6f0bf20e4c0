import type { Context } from '../core/context';

/** True if either user has blocked the other. */
export async function isBlocked(ctx: Context, userId: string, otherUserId: string): Promise<boolean> {
  const block = await ctx.db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', 'in', [userId, otherUserId])
    .where('blockedId', 'in', [userId, otherUserId])
    .executeTakeFirst();
  return block !== undefined;
}
