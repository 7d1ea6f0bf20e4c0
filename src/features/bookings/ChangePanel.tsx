import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatChangedFields } from '@eight-bells/contract/bookings/format';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { t } from '../../i18n/t';
import { showFailureNotice } from '../../ui/notice';
import { StatusPanel } from '../../ui/StatusPanel';
import { useViewerRole } from '../planning/useViewerRole';
import { useBookingWrite } from './bookingQueries';

/** Asks the family to acknowledge the captain's change, and shows the captain whether they have. */
export function ChangePanel({ booking }: { booking: Booking }) {
  const role = useViewerRole(booking);
  const acknowledge = useBookingWrite(bookingRoutes.acknowledgeChange);
  const { id, change } = booking;
  if (!change) return null;
  const fields = formatChangedFields(change.fields);

  if (role === 'captain') {
    const state = change.isAcknowledged ? 'acknowledged' : 'unacknowledged';
    return (
      <StatusPanel
        tone={change.isAcknowledged ? 'success' : 'caution'}
        icon={change.isAcknowledged ? 'done-all' : 'schedule'}
        title={t(`bookings.change.${state}`, { name: booking.family.name })}
        body={t('bookings.change.captainBody', { fields })}
      />
    );
  }
  if (change.isAcknowledged) return null;

  const acknowledgeChange = () =>
    acknowledge.mutate(
      { params: { id }, body: { changedAt: change.changedAt } },
      { onError: showFailureNotice },
    );
  return (
    <StatusPanel
      tone="caution"
      icon="edit-location-alt"
      title={t('bookings.change.familyTitle', { fields })}
      action={{
        label: t('bookings.change.acknowledge'),
        busy: acknowledge.isPending,
        onPress: acknowledgeChange,
      }}
    />
  );
}
