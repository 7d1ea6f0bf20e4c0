import type { Context } from '@eight-bells/server/core/context';
import { createGuestLink } from '@eight-bells/server/guests/guestLinks';
import { type BookingOptions, seedBooking } from './payments';

/** Creates a confirmed booking with a guest link. */
export async function seedSharedBooking(ctx: Context, options: BookingOptions = {}) {
  const booking = await seedBooking(ctx, options);
  return { ...booking, guestUrl: await createGuestLink(ctx, booking.family.id, booking.id) };
}
