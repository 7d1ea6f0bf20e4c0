import { DetailsEditor } from '../../features/bookings/DetailsEditor';
import type { ScreenProps } from '../../lib/screenParams';

export function BookingWhatToBringScreen({ route }: ScreenProps<'BookingWhatToBring'>) {
  return <DetailsEditor bookingId={route.params.bookingId} field="whatToBring" />;
}
