import type { Booking } from '@eight-bells/contract/bookings/booking';
import { t } from '../../i18n/t';
import { SheetRow } from '../../ui/SheetRow';
import { GuestLinkSheet } from './GuestLinkSheet';
import { useGuestUrl } from './useGuestUrl';

/** A single row, for a `RowGroup`. */
export function ShareWithFamily({ booking }: { booking: Booking }) {
  const url = useGuestUrl(booking.id);
  return (
    <SheetRow
      icon="group"
      label={t('guests.share.title')}
      detail={t(url ? 'guests.share.activeDetail' : 'guests.share.detail')}
      renderSheet={(closeSheet) => <GuestLinkSheet booking={booking} url={url} onClose={closeSheet} />}
    />
  );
}
