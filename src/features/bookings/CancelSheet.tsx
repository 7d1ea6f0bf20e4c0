import type { Booking } from '@eight-bells/contract/bookings/booking';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { calculateRefundCents } from '@eight-bells/contract/bookings/cancellation';
import { formatDollars } from '@eight-bells/contract/core/money';
import type { Role } from '@eight-bells/contract/core/wire';
import { useState } from 'react';
import { t } from '../../i18n/t';
import { refusalCode } from '../../services/callFailure';
import { runtime } from '../../services/runtime';
import { serverNow } from '../../services/serverClock';
import { NoteSheet } from '../../ui/NoteSheet';
import { Readout } from '../../ui/Readout';
import { Words } from '../../ui/Words';
import { useViewerRole } from '../planning/useViewerRole';
import { useBookingWrite } from './bookingQueries';
import type { BookingSheetProps } from './sheetProps';

function describeRefund(booking: Booking, refundCents: number): string {
  if (booking.refundCents + refundCents === booking.amountCents) return t('bookings.cancel.fullRefund');
  const amount = formatDollars(booking.amountCents);
  return t(refundCents === 0 ? 'bookings.cancel.noRefund' : 'bookings.cancel.partialRefund', { amount });
}

const quoteRefund = (booking: Booking, role: Role) => calculateRefundCents(booking, role, serverNow());

/** Shows the refund first. The amount changes only after the server refuses it, so the user confirms again. */
export function CancelSheet({ booking, onClose }: BookingSheetProps) {
  const role = useViewerRole(booking);
  const cancel = useBookingWrite(bookingRoutes.cancelBooking);
  const [expectedRefundCents, setExpectedRefundCents] = useState(() => quoteRefund(booking, role));
  const params = { id: booking.id };

  async function submitCancellation(note: string): Promise<void> {
    try {
      await cancel.mutateAsync({ params, body: { expectedRefundCents, note } });
    } catch (error) {
      if (refusalCode(error) === 'refund_changed') {
        const latest = await runtime().api.call(bookingRoutes.readBooking, { params });
        setExpectedRefundCents(quoteRefund(latest, role));
      }
      throw error;
    }
  }

  return (
    <NoteSheet
      title={t('bookings.cancel.title')}
      noteLabel={t(`bookings.noteLabel.${role}`)}
      confirmLabel={t('bookings.cancel.confirm')}
      cancelLabel={t('bookings.cancel.keep')}
      danger
      onConfirm={submitCancellation}
      onClose={onClose}
    >
      <Readout
        label={t(`bookings.cancel.refundLabel.${role}`)}
        value={formatDollars(expectedRefundCents)}
        detail={describeRefund(booking, expectedRefundCents)}
      />
      <Words>{t('bookings.cancel.alternative')}</Words>
    </NoteSheet>
  );
}
