import type { Booking } from '@eight-bells/contract/bookings/booking';
import { useDevice } from '../../hooks/useDevice';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { showFailureNotice } from '../../ui/notice';
import { Sheet } from '../../ui/Sheet';
import { Words } from '../../ui/Words';
import { formatUpdateMessage, type UpdateStatus } from './guestMessages';
import { useGuestUrl } from './useGuestUrl';

interface TellGuestsSheetProps {
  booking: Booking;
  status: UpdateStatus;
  onDone: () => void;
  onClose: () => void;
}

/** Stays open after sharing: the user may cancel the system sheet, or send to several conversations. */
export function TellGuestsSheet({ booking, status, onDone, onClose }: TellGuestsSheetProps) {
  const { sharing } = useDevice();
  const message = formatUpdateMessage(booking, status, useGuestUrl(booking.id));
  const footer = (
    <>
      <ActionButton
        icon="share"
        label={t('guests.tell.send')}
        onPress={() => sharing.shareText(message).catch(showFailureNotice)}
      />
      <ActionButton kind="quiet" label={t('guests.tell.done')} onPress={onDone} />
    </>
  );
  return (
    <Sheet title={t('guests.tell.action')} onClose={onClose} footer={footer}>
      <Words kind="detail" tone="soft">
        {t('guests.tell.hint')}
      </Words>
      <Card>
        <Words selectable>{message}</Words>
      </Card>
    </Sheet>
  );
}
