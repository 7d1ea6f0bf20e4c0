import type { Context } from '../core/context';

/**
 * Every transaction that changes a captain's boats, days, requests, offers or bookings takes this first.
 * They then run one at a time and cannot deadlock, and what is read after it stays true until the commit.
 */
export async function lockCaptain(tx: Context, captainId: string): Promise<void> {
  await tx.db
    .selectFrom('captains')
    .select('userId')
    .where('userId', '=', captainId)
    .forNoKeyUpdate()
    .execute();
}
