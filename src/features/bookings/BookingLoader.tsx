import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { ReactNode } from 'react';
import { NotLoadedPage } from '../../ui/NotLoadedPage';
import { useBooking } from './bookingQueries';

export type BookingQuery = ReturnType<typeof useBooking>;

interface BookingLoaderProps {
  bookingId: string;
  /** The page title for the loading, error and offline states. */
  title: string;
  children: (booking: Booking, query: BookingQuery) => ReactNode;
}

export function BookingLoader({ bookingId, title, children }: BookingLoaderProps) {
  const query = useBooking(bookingId);
  if (query.data) return children(query.data, query);
  return <NotLoadedPage title={title} query={query} />;
}
