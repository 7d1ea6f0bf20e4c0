import type { Page } from '@eight-bells/contract/core/wire';
import type { Payout, PayoutListQuery, PayoutSummary } from '@eight-bells/contract/payouts/payout';
import type { InferResult } from 'kysely';
import { selectUserName } from '../accounts/users';
import type { Context } from '../core/context';
import { instantIn } from '../core/harborTime';
import { mapPage, pageByTime } from '../core/paging';
import { findPayoutAccount } from './payoutAccount';
import { selectPayouts } from './payoutRows';

const selectCaptainPayouts = (ctx: Context, captainId: string) =>
  selectPayouts(ctx)
    .select(['bookings.status as bookingStatus', 'bookings.amountCents as fareCents'])
    .select(['bookings.boatName', 'bookings.timeZone'])
    .select(selectUserName('bookings.familyId').as('familyName'))
    .where('payouts.captainId', '=', captainId);

function serializePayout(row: InferResult<ReturnType<typeof selectCaptainPayouts>>[number]): Payout {
  const { bookingId, date, boatName, familyName, fareCents, timeZone } = row;
  const refundCents = fareCents - row.feeCents - row.amountCents;
  return {
    ...row,
    hold: row.sentAt ? null : row.hold,
    releaseAt: row.releaseAt && instantIn(row.releaseAt, timeZone),
    sentAt: row.sentAt && instantIn(row.sentAt, timeZone),
    paidAt: row.paidAt && instantIn(row.paidAt, timeZone),
    bookingIds: [bookingId],
    booking: { id: bookingId, status: row.bookingStatus, date, boatName, familyName, fareCents, refundCents },
  };
}

/** Upcoming payouts are in order of their trips. Past ones are latest first. */
export async function listPayouts(
  ctx: Context,
  captainId: string,
  query: PayoutListQuery,
): Promise<Page<Payout>> {
  const payouts = selectCaptainPayouts(ctx, captainId);
  const page =
    query.period === 'past'
      ? pageByTime(
          payouts.where('payouts.paidAt', 'is not', null),
          { time: 'payouts.paidAt', id: 'payouts.id', direction: 'desc' },
          query,
        )
      : pageByTime(
          payouts.where('payouts.paidAt', 'is', null),
          { time: 'payouts.startTime', id: 'payouts.id', direction: 'asc' },
          query,
        );
  return mapPage(await page, serializePayout);
}

export async function readSummary(ctx: Context, captainId: string): Promise<PayoutSummary> {
  const totals = await ctx.db
    .selectFrom('payouts')
    // releaseAt is null exactly while the booking is confirmed.
    .select(({ fn }) => [
      fn
        .sum<number | null>('payouts.amountCents')
        .filterWhere('payouts.releaseAt', 'is not', null)
        .as('balanceCents'),
      fn
        .sum<number | null>('payouts.amountCents')
        .filterWhere('payouts.releaseAt', 'is', null)
        .as('expectedCents'),
      fn.countAll<number>().filterWhere('payouts.status', '=', 'failed').as('failedCount'),
    ])
    .where('payouts.captainId', '=', captainId)
    .where('payouts.paidAt', 'is', null)
    .executeTakeFirstOrThrow();
  return {
    balanceCents: totals.balanceCents ?? 0,
    expectedCents: totals.expectedCents ?? 0,
    failedCount: totals.failedCount,
    account: (await findPayoutAccount(ctx, captainId)) ?? null,
  };
}
