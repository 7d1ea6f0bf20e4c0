import { splitFare } from '@eight-bells/contract/payments/fee';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';

export const announcePayoutChange = (tx: Context, captainId: string): void =>
  announceChange(tx, [captainId], ['/captain/payouts']);

const selectBookingByPayment = (tx: Context, paymentId: string) =>
  tx.db
    .selectFrom('bookings')
    .innerJoin('payments', 'payments.id', 'bookings.paymentId')
    .select(['bookings.id', 'captainId', 'startTime', 'payments.amountCents', 'payments.refundCents'])
    .where('paymentId', '=', paymentId);

/** Inserts the captain's share of the booking that `paymentId` has just paid for. */
export async function createPayout(tx: Context, paymentId: string): Promise<void> {
  const booking = await selectBookingByPayment(tx, paymentId).executeTakeFirstOrThrow();
  const { feeCents, netCents } = splitFare(booking.amountCents);
  await tx.db
    .insertInto('payouts')
    .values({
      bookingId: booking.id,
      captainId: booking.captainId,
      startTime: booking.startTime,
      amountCents: netCents,
      feeCents,
    })
    .execute();
  announcePayoutChange(tx, booking.captainId);
}

/** Splits the unrefunded part of a payment again. A sent payout is unchanged: that refund is the platform's cost. */
export async function recalculatePayout(tx: Context, paymentId: string): Promise<void> {
  const booking = await selectBookingByPayment(tx, paymentId).executeTakeFirst();
  if (!booking) return;
  const { feeCents, netCents } = splitFare(booking.amountCents - booking.refundCents);
  if (netCents === 0) {
    await tx.db
      .deleteFrom('payouts')
      .where('bookingId', '=', booking.id)
      .where('sentAt', 'is', null)
      .execute();
  } else {
    await tx.db
      .updateTable('payouts')
      .set({ amountCents: netCents, feeCents })
      .where('bookingId', '=', booking.id)
      .where('sentAt', 'is', null)
      .execute();
  }
  announcePayoutChange(tx, booking.captainId);
}
