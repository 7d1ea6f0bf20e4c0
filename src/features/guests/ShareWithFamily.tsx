import type { Booking } from '@eight-bells/contract/bookings/booking';
import { useState } from 'react';
import { t } from '../../i18n/t';
import { ListRow } from '../../ui/ListRow';
import { GuestLinkSheet } from './GuestLinkSheet';
import { useGuestUrl } from './useGuestUrl';

/** A single row, for a `RowGroup`. */
export function ShareWithFamily({ booking }: { booking: Booking }) {
  const url = useGuestUrl(booking.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="group"
        label={t('guests.share.title')}
        detail={t(url ? 'guests.share.activeDetail' : 'guests.share.detail')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <GuestLinkSheet booking={booking} url={url} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
