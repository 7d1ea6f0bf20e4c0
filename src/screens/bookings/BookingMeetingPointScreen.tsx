import { DetailsEditor } from '../../features/bookings/DetailsEditor';
import type { ScreenProps } from '../../lib/screenParams';

export function BookingMeetingPointScreen({ route }: ScreenProps<'BookingMeetingPoint'>) {
  return <DetailsEditor bookingId={route.params.bookingId} field="meeting" />;
}
