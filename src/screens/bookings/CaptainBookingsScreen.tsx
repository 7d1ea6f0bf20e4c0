import { BookingList } from '../../features/bookings/BookingList';

export function CaptainBookingsScreen() {
  return <BookingList role="captain" />;
}
