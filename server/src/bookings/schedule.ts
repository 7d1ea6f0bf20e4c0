import { REBOOKING_WINDOW_DAYS } from '@eight-bells/contract/bookings/rules';
import { DAY_MS, MINUTE_MS } from '@eight-bells/contract/core/time';

export function getReturnTime({ startTime, durationMin }: { startTime: Date; durationMin: number }): Date {
  return new Date(startTime.getTime() + durationMin * MINUTE_MS);
}

export function getArrivalTime(startTime: Date, arriveEarlyMin: number): Date {
  return new Date(startTime.getTime() - arriveEarlyMin * MINUTE_MS);
}

export function getRebookingDeadline(startTime: Date): Date {
  return new Date(startTime.getTime() + REBOOKING_WINDOW_DAYS * DAY_MS);
}
