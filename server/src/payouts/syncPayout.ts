import { formatDollars } from '@eight-bells/contract/core/money';
import { DAY_MS } from '@eight-bells/contract/core/time';
import type { GatewayResult } from '../adapters/gateway';
import { alertUser } from '../alerts/alertUser';
import { applyQuietHours } from '../alerts/quietHours';
import { lockCaptain } from '../captains/lockCaptain';
import { addToNow, getAgeMs } from '../core/clock';
import { type Context, transact } from '../core/context';
import { alertOperators } from '../payments/alertOperators';
import { getNextCheckTime } from '../payments/polling';
import { buildFailedAlert, buildPaidAlert } from './alerts';
import { deleteUnusedPayoutAccount, findPayoutAccount } from './payoutAccount';
import { findPayout, type PayoutRow, updatePayout } from './payoutRows';

/** A bank can return an ACH credit after it succeeded, so a paid payout is polled daily for this long. */
const REVERSAL_WINDOW_MS = 7 * DAY_MS;

const alertOperatorsOfPayout = (tx: Context, payout: PayoutRow, detail: string) =>
  alertOperators(
    tx,
    'A payout has not gone through',
    `Payout ${payout.gatewayId} of ${formatDollars(payout.amountCents)} needs attention. The gateway said: ${detail}\n\nA failed payout may still have been sent. Check with the provider before sending it again.`,
  );

async function markPaid(tx: Context, payout: PayoutRow): Promise<void> {
  const paidAt = payout.paidAt ?? tx.clock.now();
  const nextCheckAt = getAgeMs(tx, paidAt) < REVERSAL_WINDOW_MS ? addToNow(tx, DAY_MS) : null;
  if (payout.status === 'paid') return updatePayout(tx, payout, { nextCheckAt });

  await updatePayout(tx, payout, { status: 'paid', paidAt, nextCheckAt, needsOperator: false });
  await alertUser(tx, payout.captainId, buildPaidAlert(payout));
  await deleteUnusedPayoutAccount(tx, payout.captainId);
}

async function markFailed(tx: Context, payout: PayoutRow, detail: string): Promise<void> {
  if (payout.status === 'failed') return;
  await updatePayout(tx, payout, { status: 'failed', paidAt: null, nextCheckAt: null, needsOperator: true });
  await alertUser(applyQuietHours(tx), payout.captainId, buildFailedAlert(payout));
  await alertOperatorsOfPayout(tx, payout, detail);
}

async function rescheduleCheck(
  tx: Context,
  payout: PayoutRow,
  { status, detail }: GatewayResult,
): Promise<void> {
  if (payout.status === 'failed' || !payout.sentAt) return;
  const needsOperator = status === 'needsReview' || payout.needsOperator;
  await updatePayout(tx, payout, { needsOperator, nextCheckAt: getNextCheckTime(tx, payout.sentAt) });
  if (needsOperator && !payout.needsOperator) await alertOperatorsOfPayout(tx, payout, detail);
}

/** Ignores a stale `result`: one for a `gatewayId` that a retry has since replaced. */
export const applyPayoutResult = (ctx: Context, snapshot: PayoutRow, result: GatewayResult): Promise<void> =>
  transact(ctx, async (tx) => {
    await lockCaptain(tx, snapshot.captainId);
    const payout = await findPayout(tx, snapshot.id);
    if (!payout || payout.gatewayId !== snapshot.gatewayId) return;

    await updatePayout(tx, payout, { gatewayDetail: result.detail });
    const isRejected = result.status === 'rejected' && payout.status === 'pending';
    if (result.status === 'succeeded') await markPaid(tx, payout);
    else if (result.status === 'failed' || isRejected) await markFailed(tx, payout, result.detail);
    else await rescheduleCheck(tx, payout, result);
  });

/** Retrieves a released payout from the gateway, sends it if the gateway has no record, and stores the result. */
export async function syncPayout(ctx: Context, id: string): Promise<void> {
  const payout = await findPayout(ctx, id);
  if (!payout?.gatewayId || !ctx.gateway) return;

  let result = await ctx.gateway.getPayout(payout.gatewayId);
  const shouldSend = result.status === 'notFound' && payout.status === 'pending' && !payout.hold;
  const account = shouldSend ? await findPayoutAccount(ctx, payout.captainId) : undefined;
  if (account) {
    await updatePayout(ctx, payout, { lastFour: account.lastFour });
    result = await ctx.gateway.createPayout(
      { id: payout.gatewayId, amountCents: payout.amountCents },
      account,
    );
  }
  await applyPayoutResult(ctx, payout, result);
}
