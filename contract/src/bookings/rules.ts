import { DAY_MS } from '../core/time';
import type { Booking, BookingStatus } from './booking';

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

export function isPostponed({ weather }: Pick<Booking, 'weather'>): boolean {
  return weather?.status === 'postponed';
}

export function getCaptainShareCents({ amountCents, refundCents, platformFeeCents }: Booking): number {
  return amountCents - refundCents - platformFeeCents;
}
