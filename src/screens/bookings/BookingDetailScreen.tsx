import { BookingDetail } from '../../features/bookings/BookingDetail';
import type { ScreenProps } from '../../lib/screenParams';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  return <BookingDetail bookingId={route.params.bookingId} />;
}
