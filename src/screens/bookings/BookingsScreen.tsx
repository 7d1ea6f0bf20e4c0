import { BookingList } from '../../features/bookings/BookingList';

export function BookingsScreen() {
  return <BookingList role="family" />;
}
