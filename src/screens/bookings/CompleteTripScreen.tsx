import { BookingLoader } from '../../features/bookings/BookingLoader';
import { TripRecordForm } from '../../features/bookings/TripRecordForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';

export function CompleteTripScreen({ route }: ScreenProps<'CompleteTrip'>) {
  return (
    <BookingLoader bookingId={route.params.bookingId} title={t('bookings.record.title')}>
      {(booking) => <TripRecordForm booking={booking} />}
    </BookingLoader>
  );
}
