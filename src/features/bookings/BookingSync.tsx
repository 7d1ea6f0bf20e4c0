import { skipToken, useQuery } from '@tanstack/react-query';
import { useUser } from '../../store/session';
import { BOOKINGS_QUERY_KEY } from './bookingQueries';
import { syncBookings } from './syncBookings';

/** Runs the sync as a query under `/bookings`, so it repeats on focus, on reconnection and after every change. */
export function BookingSync() {
  const user = useUser();
  useQuery({
    queryKey: [...BOOKINGS_QUERY_KEY, { sync: true }],
    queryFn: user ? ({ signal }) => syncBookings(user, signal) : skipToken,
  });
  return null;
}
