import { DAY_MS } from '../core/time';
import type { Booking } from './booking';

/** Days after its planned start within which a postponed booking needs a new date. */
export const REBOOKING_WINDOW_DAYS = 30;

const REMINDER_LEAD_DAYS = [7, 1];

/** The instants, in ascending order, of the e-mail reminders and local notifications for a trip. */
export function listReminderTimes(startMs: number): Date[] {
  return REMINDER_LEAD_DAYS.map((days) => new Date(startMs - days * DAY_MS));
}

/**
 * Whether the booking discloses phone numbers and the meeting point. `status` cannot decide this, because
 * `refunded` follows either a cancellation or a completed trip.
 */
export function disclosesDetails({ cancelledAt }: { cancelledAt: Date | string | null }): boolean {
  return cancelledAt === null;
}

export function isPostponed({ weather }: Pick<Booking, 'weather'>): boolean {
  return weather?.status === 'postponed';
}

export function getCaptainShareCents({ amountCents, refundCents, platformFeeCents }: Booking): number {
  return amountCents - refundCents - platformFeeCents;
}
