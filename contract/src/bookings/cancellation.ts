import { calculateFamilyRefund } from '../payments/refundRule';
import type { Booking, CancellationActor } from './booking';
import { isPostponed } from './rules';

type CancellationTerms = Pick<Booking, 'amountCents' | 'refundCents' | 'startTime' | 'weather'>;

/** A family cannot cancel after the start, unless the captain has withdrawn that date by postponing. */
export function canCancel(booking: CancellationTerms, actor: CancellationActor, nowMs: number): boolean {
  return actor !== 'family' || isPostponed(booking) || nowMs < Date.parse(booking.startTime);
}

/** The refund due if `actor` cancels at `nowMs`, less what the operator has already refunded. */
export function calculateRefundCents(
  booking: CancellationTerms,
  actor: CancellationActor,
  nowMs: number,
): number {
  const { amountCents, refundCents, startTime } = booking;
  const followsDeadlines = actor === 'family' && !isPostponed(booking);
  const totalCents = followsDeadlines
    ? calculateFamilyRefund(amountCents, Date.parse(startTime), nowMs)
    : amountCents;
  return Math.max(0, totalCents - refundCents);
}
