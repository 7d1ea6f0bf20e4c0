import type { Booking } from '@eight-bells/contract/bookings/booking';
import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { t } from '../../i18n/t';
import { runtime } from '../../services/runtime';
import { ListRow } from '../../ui/ListRow';
import { showFailureNotice } from '../../ui/notice';

/** Opens the file in the browser, which hands it to the calendar app. A share sheet does not list that app. */
async function openCalendarFile(bookingId: string): Promise<void> {
  const { url } = await runtime().api.call(guestRoutes.createCalendarLink, { params: { id: bookingId } });
  await openURL(url);
}

/** A single row, for a `RowGroup`. */
export function AddToCalendar({ booking }: { booking: Booking }) {
  const { mutate, isPending } = useMutation({ mutationFn: openCalendarFile, onError: showFailureNotice });
  return (
    <ListRow
      icon="event"
      label={t('guests.calendar.title')}
      detail={t(isPending ? 'ui.loading' : 'guests.calendar.detail')}
      onPress={() => !isPending && mutate(booking.id)}
    />
  );
}
