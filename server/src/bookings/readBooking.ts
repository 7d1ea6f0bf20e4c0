import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { getBookingRow } from './bookingRow';
import { serializeBooking } from './serializeBooking';

/** Performs no access check: for jobs, the guest page and the console. */
export async function loadBooking(ctx: Context, bookingId: string): Promise<Booking> {
  return serializeBooking(await getBookingRow(ctx, bookingId), ctx.clock.now());
}

/** Refuses with `not_found` unless `userId` is the booking's family or captain. */
export async function readBooking(ctx: Context, userId: string, bookingId: string): Promise<Booking> {
  const booking = await loadBooking(ctx, bookingId);
  return userId === booking.familyId || userId === booking.captainId ? booking : refuse('not_found');
}

/** Refuses with `not_found` unless `familyId` is the booking's family. */
export async function requireFamilyBooking(
  ctx: Context,
  familyId: string,
  bookingId: string,
): Promise<Booking> {
  const booking = await loadBooking(ctx, bookingId);
  return booking.familyId === familyId ? booking : refuse('not_found');
}
