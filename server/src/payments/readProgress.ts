import type { PaymentAttempt, PaymentProgress } from '@eight-bells/contract/payments/progress';
import type { Context } from '../core/context';
import { type RateLimit, throttle } from '../core/throttle';
import { syncPayment } from './syncPayment';
import { waitWithTimeout } from './waitWithTimeout';

const SYNC_TIMEOUT_MS = 1000;
const SYNCS_PER_USER: RateLimit = { name: 'payment-syncs', tries: 120, minutes: 1 };

interface PaymentFilter {
  offerId?: string;
  idempotencyKey?: string;
}

function findLatestPayment(ctx: Context, userId: string, { offerId, idempotencyKey = '' }: PaymentFilter) {
  const paymentIdForKey = ctx.db
    .selectFrom('idempotencyKeys')
    .select('recordId')
    .where('userId', '=', userId)
    .where('key', '=', idempotencyKey);
  return ctx.db
    .selectFrom('payments')
    .leftJoin('bookings', 'bookings.paymentId', 'payments.id')
    .selectAll('payments')
    .select('bookings.id as bookingId')
    .where('payments.userId', '=', userId)
    .where((eb) => (offerId ? eb('payments.offerId', '=', offerId) : eb('payments.id', '=', paymentIdForKey)))
    .orderBy('payments.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

type PaymentRow = NonNullable<Awaited<ReturnType<typeof findLatestPayment>>>;

function serializeAttempt({
  id,
  status,
  failure,
  holdReleasedAt,
  bookingId,
  orderId,
}: PaymentRow): PaymentAttempt {
  if (status === 'open')
    return { id, status: holdReleasedAt ? 'overdue' : 'checking', failure, purchaseId: null };
  return { id, status, failure, purchaseId: status === 'paid' ? (bookingId ?? orderId) : null };
}

/** Syncs an open payment first, so that a payer who is polling does not wait for the next sweep. */
export async function readProgress(
  ctx: Context,
  userId: string,
  filter: PaymentFilter,
): Promise<PaymentProgress> {
  let payment = await findLatestPayment(ctx, userId, filter);
  if (payment?.status === 'open') {
    await throttle(ctx, SYNCS_PER_USER, userId);
    await waitWithTimeout(ctx, syncPayment(ctx, payment.id), SYNC_TIMEOUT_MS);
    payment = await findLatestPayment(ctx, userId, filter);
  }
  return { acceptsCards: ctx.gateway !== null, attempt: payment ? serializeAttempt(payment) : null };
}
