import type { PayoutHold } from '@eight-bells/contract/payouts/payout';
import { type InferResult, sql, type Updateable } from 'kysely';
import type { Context } from '../core/context';
import { announcePayoutChange } from './captainShare';
import type { PayoutsTables } from './tables';

/** The first reason that blocks sending a `payouts` row, or null. */
export const holdReason = sql<PayoutHold | null>`case
  when (select suspended_at is not null from captains where user_id = payouts.captain_id) then 'suspended'
  when exists (select from disputes where booking_id = payouts.booking_id and closed_at is null) then 'disputed'
  when not exists (select from payout_accounts where captain_id = payouts.captain_id) then 'noAccount'
end`;

export const selectPayouts = (ctx: Context) =>
  ctx.db
    .selectFrom('payouts')
    .innerJoin('bookings', 'bookings.id', 'payouts.bookingId')
    .selectAll('payouts')
    .select(['bookings.paymentId', 'bookings.date', holdReason.as('hold')]);

export type PayoutRow = InferResult<ReturnType<typeof selectPayouts>>[number];

export const findPayout = (ctx: Context, id: string): Promise<PayoutRow | undefined> =>
  selectPayouts(ctx).where('payouts.id', '=', id).executeTakeFirst();

export async function updatePayout(
  tx: Context,
  { id, captainId }: PayoutRow,
  changes: Updateable<PayoutsTables['payouts']>,
): Promise<void> {
  await tx.db.updateTable('payouts').set(changes).where('id', '=', id).execute();
  if (changes.status || changes.sentAt) announcePayoutChange(tx, captainId);
}
