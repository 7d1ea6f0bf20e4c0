import type { CancellationActor } from '@eight-bells/contract/bookings/booking';
import { calculateRefundCents, canCancel } from '@eight-bells/contract/bookings/cancellation';
import { formatDollars } from '@eight-bells/contract/core/money';
import { freeDay } from '../calendar/captainDays';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { createRefund } from '../payments/createRefund';
import { setRequestStatus } from '../planning/setRequestStatus';
import { lockBooking, updateBookingRow } from './bookingRow';
import { publishBookingEvent } from './notifications';
import { getPayoutReleaseTime } from './schedule';
import { serializeBooking } from './serializeBooking';

interface CancellationOptions {
  actor: CancellationActor;
  note?: string;
  /** The amount that the actor was shown. The call is refused if the refund differs from it. */
  expectedRefundCents?: number;
  /** Replaces the amount that the cancellation rule gives. Only the operator passes it. */
  overrideRefundCents?: number;
}

/** Refunds, frees the day, closes the request and alerts both sides. Does nothing if already cancelled. */
export function cancelBooking(ctx: Context, bookingId: string, options: CancellationOptions): Promise<void> {
  const { actor, note, expectedRefundCents, overrideRefundCents } = options;
  return transact(ctx, async (tx) => {
    const row = await lockBooking(tx, bookingId);
    if (row.cancelledAt) return;
    if (row.status !== 'confirmed') refuse('booking_not_confirmed');

    const now = tx.clock.now();
    const booking = serializeBooking(row, now);
    if (!canCancel(booking, actor, now.getTime())) refuse('booking_started');
    const refundCents = overrideRefundCents ?? calculateRefundCents(booking, actor, now.getTime());
    if (expectedRefundCents !== undefined && expectedRefundCents !== refundCents) {
      refuse('refund_changed', { limit: formatDollars(refundCents) });
    }

    await createRefund(tx, {
      paymentId: row.paymentId,
      amountCents: refundCents,
      reason: `Booking canceled by the ${actor}`,
    });
    const isFullyRefunded = row.refundCents + refundCents === row.amountCents;
    await updateBookingRow(tx, row, {
      status: isFullyRefunded ? 'refunded' : 'cancelled',
      cancelledAt: now,
      cancelledBy: actor,
      releaseAt: isFullyRefunded ? null : getPayoutReleaseTime(row.startTime),
      proposal: null,
      remindAt: null,
      revision: row.revision + 1,
    });
    await freeDay(tx, row.offerId);
    await setRequestStatus(tx, row.requestId, 'closed', 'bookingCanceled');
    await publishBookingEvent(tx, bookingId, {
      actor,
      event: { kind: 'bookingCancelled', actor, refundCents },
      note,
    });
  });
}

/**
 * The operator's refund, for a booking in any status. A partial refund leaves the status unchanged. Refunding
 * the whole remainder ends the booking as `refunded`, and cancels it if it was still confirmed.
 */
export function refundBooking(
  ctx: Context,
  bookingId: string,
  { amountCents, reason }: { amountCents: number; reason: string },
): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockBooking(tx, bookingId);
    const isFullyRefunded = row.refundCents + amountCents === row.amountCents;
    if (isFullyRefunded && row.status === 'confirmed')
      return cancelBooking(tx, bookingId, { actor: 'operator' });

    await createRefund(tx, { paymentId: row.paymentId, amountCents, reason });
    await updateBookingRow(tx, row, { status: isFullyRefunded ? 'refunded' : row.status });
    if (isFullyRefunded) await freeDay(tx, row.offerId);
  });
}
