import { listReminderTimes, REBOOKING_WINDOW_DAYS } from '@eight-bells/contract/bookings/rules';
import { DAY_MS, MINUTE_MS } from '@eight-bells/contract/core/time';

const PAYOUT_DELAY_DAYS = 3;

export function getReturnTime({ startTime, durationMin }: { startTime: Date; durationMin: number }): Date {
  return new Date(startTime.getTime() + durationMin * MINUTE_MS);
}

export function getArrivalTime(startTime: Date, arriveEarlyMin: number): Date {
  return new Date(startTime.getTime() - arriveEarlyMin * MINUTE_MS);
}

export function getRebookingDeadline(startTime: Date): Date {
  return new Date(startTime.getTime() + REBOOKING_WINDOW_DAYS * DAY_MS);
}

export function getPayoutReleaseTime(earnedAt: Date): Date {
  return new Date(earnedAt.getTime() + PAYOUT_DELAY_DAYS * DAY_MS);
}

export function getNextReminderTime(startTime: Date, now: Date): Date | null {
  return listReminderTimes(startTime.getTime()).find((time) => time > now) ?? null;
}
