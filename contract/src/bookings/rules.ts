import { DAY_MS } from '../core/time';
import type { Role } from '../core/wire';
import { calculateFamilyRefund } from '../payments/refundRule';
import type { Booking, BookingStatus, CancellationActor } from './booking';

/** Days after its planned start within which a postponed booking needs a new date. */
export const REBOOKING_WINDOW_DAYS = 30;

const REMINDER_LEAD_DAYS = [7, 1];

/** The instants, in ascending order, of the e-mail reminders and local notifications for a trip. */
export function listReminderTimes(startMs: number): Date[] {
  return REMINDER_LEAD_DAYS.map((days) => new Date(startMs - days * DAY_MS));
}

/** Whether a booking with `status` discloses phone numbers and the meeting point. */
export function disclosesDetails(status: BookingStatus): boolean {
  return status === 'confirmed' || status === 'completed';
}

export function getBookingRole({ captainId }: { captainId: string }, userId: string | undefined): Role {
  return userId === captainId ? 'captain' : 'family';
}

export function isPostponed({ weather }: Pick<Booking, 'weather'>): boolean {
  return weather?.status === 'postponed';
}

export function getCaptainShareCents({ amountCents, refundCents, platformFeeCents }: Booking): number {
  return amountCents - refundCents - platformFeeCents;
}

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
