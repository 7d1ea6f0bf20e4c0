import { BookingLoader } from '../../features/bookings/BookingLoader';
import { ProposalForm } from '../../features/bookings/ProposalForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';

export function ProposeDateScreen({ route }: ScreenProps<'ProposeDate'>) {
  return (
    <BookingLoader bookingId={route.params.bookingId} title={t('bookings.propose.title')}>
      {(booking) => <ProposalForm booking={booking} />}
    </BookingLoader>
  );
}
