import type { WaitingCounts } from '@eight-bells/contract/console/records';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../core/context';

/** The rows of each table that wait for an operator. Literals let prepared statements use the partial indexes. */
export const QUEUE_CONDITIONS: Record<keyof WaitingCounts, RawBuilder<boolean>> = {
  captains: sql`captains.awaits_review`,
  disputes: sql`disputes.closed_at is null`,
  bookings: sql`bookings.status = 'confirmed' and bookings.captain_unlisted`,
  orders: sql`orders.status = 'paid'`,
  payments: sql`payments.status = 'open'`,
  refunds: sql`refunds.confirmed_at is null`,
  payouts: sql`payouts.needs_operator`,
};

export function countWaiting({ db }: Context): Promise<WaitingCounts> {
  const counts = Object.entries(QUEUE_CONDITIONS).map(([table, condition]) =>
    sql<number>`(select count(*) from ${sql.table(table)} where ${condition})`.as(table),
  );
  return db.selectNoFrom(counts).$castTo<WaitingCounts>().executeTakeFirstOrThrow();
}
