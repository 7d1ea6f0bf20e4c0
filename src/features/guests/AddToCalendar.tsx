import type { Booking } from '@eight-bells/contract/bookings/booking';
import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { useMutation } from '@tanstack/react-query';
import { t } from '../../i18n/t';
import { runtime } from '../../services/runtime';
import { ListRow } from '../../ui/ListRow';
import { showFailure } from './showFailure';

/** Always downloads the file, because a cached one could put an outdated time in the calendar. */
async function shareCalendarFile(bookingId: string): Promise<void> {
  const { api, device } = runtime();
  const text = await api.call(guestRoutes.readCalendarFile, { params: { id: bookingId } });
  await device.sharing.shareFile({ name: 'eight-bells.ics', mimeType: 'text/calendar', text });
}

/** A single row, for a `RowGroup`. */
export function AddToCalendar({ booking }: { booking: Booking }) {
  const { mutate, isPending } = useMutation({ mutationFn: shareCalendarFile, onError: showFailure });
  return (
    <ListRow
      icon="event"
      label={t('guests.calendar.title')}
      detail={t(isPending ? 'ui.loading' : 'guests.calendar.detail')}
      onPress={() => !isPending && mutate(booking.id)}
    />
  );
}
