import { formatDollars } from '@eight-bells/contract/core/money';
import { DAY_MS, MINUTE_MS } from '@eight-bells/contract/core/time';
import { HOLD_MINUTES, type PaymentFailure } from '@eight-bells/contract/payments/progress';
import type { GatewayResult } from '../adapters/gateway';
import { alertUser } from '../alerts/alertUser';
import { getAgeMs } from '../core/clock';
import { type Context, transact } from '../core/context';
import { alertOperators } from './alertOperators';
import { buildFailedAlert, buildOverdueAlert, buildReturnedAlert } from './alerts';
import { createRefund } from './createRefund';
import { getPurchase } from './getPurchase';
import { selectPayment, updatePayment } from './paymentRow';
import { getNextCheckTime } from './polling';
import type { Payment } from './tables';

/** One 404 proves nothing, because the charge request may be in flight. They must continue for this long. */
const NOT_FOUND_TIMEOUT_MS = 5 * MINUTE_MS;
/** A payer sees an earlier failure on the checkout screen, and needs no email. */
const FAILURE_ALERT_MIN_AGE_MS = MINUTE_MS;

const SETTLED_COLUMNS = { nextCheckAt: null, needsOperator: false };

async function releaseHold(tx: Context, payment: Payment): Promise<void> {
  if (payment.holdReleasedAt) return;
  await getPurchase(payment).releaseHold(tx);
  await updatePayment(tx, payment, { holdReleasedAt: tx.clock.now() });
}

async function returnPayment(tx: Context, payment: Payment): Promise<void> {
  await updatePayment(tx, payment, { ...SETTLED_COLUMNS, status: 'returned', failure: null });
  await releaseHold(tx, payment);
  await createRefund(tx, {
    paymentId: payment.id,
    amountCents: payment.amountCents,
    reason: 'Charged too late',
  });
  await alertUser(tx, payment.userId, buildReturnedAlert(payment, getPurchase(payment).screenPath));
}

async function completePayment(tx: Context, payment: Payment): Promise<void> {
  await updatePayment(tx, payment, { ...SETTLED_COLUMNS, status: 'paid' });
  const isFulfilled = await getPurchase(payment).fulfill(tx);
  if (!isFulfilled) await returnPayment(tx, payment);
}

async function failPayment(
  tx: Context,
  payment: Payment,
  failure: PaymentFailure = 'card_declined',
): Promise<void> {
  // `payment_not_received` is our inference and not a final gateway status, so polling continues.
  const nextCheckAt = failure === 'payment_not_received' ? getNextCheckTime(tx, payment.createdAt) : null;
  await updatePayment(tx, payment, { status: 'failed', failure, nextCheckAt, needsOperator: false });
  await releaseHold(tx, payment);
  if (getAgeMs(tx, payment.createdAt) >= FAILURE_ALERT_MIN_AGE_MS) {
    await alertUser(tx, payment.userId, buildFailedAlert(payment, getPurchase(payment).screenPath));
  }
}

async function keepPaymentOpen(
  tx: Context,
  payment: Payment,
  { status, detail }: GatewayResult,
): Promise<void> {
  const isOverdue = getAgeMs(tx, payment.createdAt) >= HOLD_MINUTES * MINUTE_MS;
  const needsOperator = payment.needsOperator || isOverdue || status === 'needsReview';
  await updatePayment(tx, payment, { needsOperator, nextCheckAt: getNextCheckTime(tx, payment.createdAt) });

  if (isOverdue && !payment.holdReleasedAt) {
    await releaseHold(tx, payment);
    await alertUser(tx, payment.userId, buildOverdueAlert(payment, getPurchase(payment).screenPath));
  }
  if (needsOperator && !payment.needsOperator) {
    await alertOperators(
      tx,
      'A payment has no known outcome',
      `Payment ${payment.id} of ${formatDollars(payment.amountCents)} is neither confirmed nor declined. The gateway said: ${detail}`,
    );
  }
}

async function applyToOpenPayment(tx: Context, payment: Payment, result: GatewayResult): Promise<void> {
  // A rejection settles the payment only if no other charge request with its id can have succeeded.
  const chargeRequestCount = payment.chargeRequestCount - (result.status === 'rejected' ? 1 : 0);
  const notFoundSince = result.status === 'notFound' ? (payment.notFoundSince ?? tx.clock.now()) : null;
  await updatePayment(tx, payment, { gatewayDetail: result.detail, chargeRequestCount, notFoundSince });

  if (result.status === 'succeeded') return completePayment(tx, payment);
  if (result.status === 'failed') return failPayment(tx, payment, result.failure);
  if (result.status === 'rejected' && chargeRequestCount === 0)
    return failPayment(tx, payment, result.failure);
  if (notFoundSince && getAgeMs(tx, notFoundSince) >= NOT_FOUND_TIMEOUT_MS) {
    return failPayment(tx, payment, 'payment_not_received');
  }
  return keepPaymentOpen(tx, payment, result);
}

/** The payer was told that nothing was charged and may have paid again, so a success here is always refunded. */
async function applyToUnreceivedPayment(
  tx: Context,
  payment: Payment,
  { status }: GatewayResult,
): Promise<void> {
  if (status === 'succeeded') return returnPayment(tx, payment);
  const isFinal = status === 'failed' || (status === 'notFound' && getAgeMs(tx, payment.createdAt) >= DAY_MS);
  await updatePayment(tx, payment, { nextCheckAt: isFinal ? null : getNextCheckTime(tx, payment.createdAt) });
}

/** Locks the purchase and then the payment's row, and returns the row's current values. */
export async function lockPayment(tx: Context, snapshot: Payment): Promise<Payment> {
  await getPurchase(snapshot).acquireLocks(tx);
  return selectPayment(tx, snapshot.id).forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** The only function that changes a payment's status. Idempotent: a settled payment ignores `result`. */
export const applyChargeResult = (ctx: Context, snapshot: Payment, result: GatewayResult): Promise<void> =>
  transact(ctx, async (tx) => {
    const payment = await lockPayment(tx, snapshot);
    if (payment.status === 'open') await applyToOpenPayment(tx, payment, result);
    else if (payment.failure === 'payment_not_received') await applyToUnreceivedPayment(tx, payment, result);
  });
