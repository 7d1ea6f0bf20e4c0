import { bookingRoutes as routes } from '@eight-bells/contract/bookings/routes';
import { type Area, serve } from '../core/area';
import { listBookings } from './listBookings';
import { readBooking } from './readBooking';

export const bookingsArea: Area = {
  routes: [
    serve(routes.listBookings, (ctx, { viewer, query }) => listBookings(ctx, viewer.userId, query)),
    serve(routes.readBooking, (ctx, { viewer, params }) => readBooking(ctx, viewer.userId, params.id)),
  ],
};
