import type { CancellationInput, RefundInput } from '@eight-bells/contract/console/input';
import { formatDollars } from '@eight-bells/contract/core/money';
import { type BookingRow, lockBooking, lockConfirmedBooking } from '../bookings/bookingRow';
import { cancelBooking, refundBooking } from '../bookings/cancelBooking';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { selectPayment } from '../payments/paymentRow';
import { lockOrder } from '../store/orderRow';
import { refundOrder } from '../store/orderStatus';
import type { OrderRow } from '../store/tables';

/**
 * Optimistic concurrency check, made under the booking's or order's lock. It refuses a duplicate that has no
 * shared Idempotency-Key: one from a second tab, a second operator or a reopened dialog.
 */
function requireRefundTotal(refundCents: number, { previousRefundCents }: RefundInput): void {
  if (refundCents !== previousRefundCents)
    refuse('refund_total_changed', { limit: formatDollars(refundCents) });
}

export async function applyBookingRefund(
  tx: Context,
  bookingId: string,
  input: RefundInput,
): Promise<BookingRow> {
  const booking = await lockBooking(tx, bookingId);
  requireRefundTotal(booking.refundCents, input);
  await refundBooking(tx, bookingId, { amountCents: input.amountCents, reason: 'Refunded by the operator' });
  return booking;
}

export async function applyCancellation(
  tx: Context,
  bookingId: string,
  input: CancellationInput,
): Promise<BookingRow> {
  const booking = await lockConfirmedBooking(tx, bookingId);
  requireRefundTotal(booking.refundCents, input);
  await cancelBooking(tx, bookingId, {
    actor: 'operator',
    note: input.note,
    overrideRefundCents: input.amountCents,
  });
  return booking;
}

export async function applyOrderRefund(tx: Context, orderId: string, input: RefundInput): Promise<OrderRow> {
  const order = await lockOrder(tx, orderId);
  const payment = await selectPayment(tx, order.paymentId ?? refuse('not_found')).executeTakeFirstOrThrow();
  requireRefundTotal(payment.refundCents, input);
  await refundOrder(tx, orderId, input.amountCents);
  return order;
}

export const describeRefund = ({ amountCents, note }: { amountCents: number; note: string }): string =>
  `${formatDollars(amountCents)} refunded. ${note}`;
