import { defineRoutes } from '../core/route';
import { idParams, pageOf } from '../core/wire';
import { booking } from './booking';
import { bookingListQuery } from './input';

export const bookingRoutes = defineRoutes({
  listBookings: {
    method: 'GET',
    path: '/bookings',
    summary: "The caller's bookings",
    access: 'user',
    query: bookingListQuery,
    response: pageOf(booking),
  },
  readBooking: {
    method: 'GET',
    path: '/bookings/:id',
    summary: 'A booking',
    access: 'party',
    params: idParams,
    response: booking,
  },
});
