import type { Role } from '../core/wire';
import { calculateFamilyRefund } from '../payments/refundRule';
import type { BookingStatus, CancellationActor } from './booking';

/** Days after its planned start within which a postponed booking needs a new date. */
export const REBOOKING_WINDOW_DAYS = 30;

/** Whether a booking with `status` discloses phone numbers and the meeting point. */
export function disclosesDetails(status: BookingStatus): boolean {
  return status === 'confirmed' || status === 'completed';
}

export function getBookingRole({ captainId }: { captainId: string }, userId: string | undefined): Role {
  return userId === captainId ? 'captain' : 'family';
}

export interface CancellationTerms {
  amountCents: number;
  /** The total already refunded, for example by the operator. */
  refundedCents: number;
  startMs: number;
  isPostponed: boolean;
}

/** A family cannot cancel after the start, unless the captain has withdrawn that date by postponing. */
export function canCancel(terms: CancellationTerms, actor: CancellationActor, nowMs: number): boolean {
  return actor !== 'family' || terms.isPostponed || nowMs < terms.startMs;
}

/** The additional refund due if `actor` cancels at `nowMs`. */
export function calculateRefundCents(
  terms: CancellationTerms,
  actor: CancellationActor,
  nowMs: number,
): number {
  const { amountCents, refundedCents, startMs, isPostponed } = terms;
  const totalCents =
    actor === 'family' && !isPostponed ? calculateFamilyRefund(amountCents, startMs, nowMs) : amountCents;
  return Math.max(0, totalCents - refundedCents);
}
