import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { BookingListQuery } from '@eight-bells/contract/bookings/input';
import type { Page } from '@eight-bells/contract/core/wire';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { mapPage, pageByTime } from '../core/paging';
import { selectBookingRows } from './bookingRow';
import { serializeBooking } from './serializeBooking';

export async function listBookings(
  ctx: Context,
  userId: string,
  query: BookingListQuery,
): Promise<Page<Booking>> {
  const { role, period } = query;
  const rows = selectBookingRows(ctx)
    .where((eb) =>
      role
        ? eb(`bookings.${role}Id`, '=', userId)
        : eb.or({ 'bookings.familyId': userId, 'bookings.captainId': userId }),
    )
    .$if(period !== undefined, (builder) =>
      builder.where(sql<boolean>`(bookings.status = 'confirmed') = ${period === 'upcoming'}`),
    );
  const direction = period === 'upcoming' ? 'asc' : 'desc';
  const page = await pageByTime(rows, { time: 'bookings.startTime', id: 'bookings.id', direction }, query);
  const now = ctx.clock.now();
  return mapPage(page, (row) => serializeBooking(row, now));
}
