import type { Booking } from '@eight-bells/contract/bookings/booking';
import { getTripStatus } from '@eight-bells/contract/guests/tripSummary';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n/t';
import { savedStore } from '../../store/savedStore';
import { StatusPanel } from '../../ui/StatusPanel';
import { TellGuestsSheet } from './TellGuestsSheet';

/** The latest revision of each booking for which the user has closed the prompt. */
const useDismissedRevisions = savedStore<{ byBookingId: Record<string, number> }>(
  { name: 'guestPrompts', scope: 'personal', version: 1 },
  () => ({ byBookingId: {} }),
);

function dismissPrompt({ id, revision }: Booking): void {
  useDismissedRevisions.setState(({ byBookingId }) => ({ byBookingId: { ...byBookingId, [id]: revision } }));
}

/** Renders nothing unless `booking` has changed since the prompt was last closed. */
export function TellGuestsPrompt({ booking }: { booking: Booking }) {
  const now = useNow();
  const dismissedRevision = useDismissedRevisions(({ byBookingId }) => byBookingId[booking.id] ?? 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const status = getTripStatus(booking, now);
  const hasEnded = status !== 'postponed' && now.getTime() > Date.parse(booking.returnTime);
  if (booking.revision <= dismissedRevision || hasEnded) return null;
  if (status === 'completed' || status === 'expired') return null;

  function handleDone() {
    setIsSheetOpen(false);
    dismissPrompt(booking);
  }

  return (
    <StatusPanel
      tone="info"
      icon="group"
      title={t('guests.tell.title')}
      action={{ label: t('guests.tell.action'), onPress: () => setIsSheetOpen(true) }}
      onDismiss={() => dismissPrompt(booking)}
    >
      {isSheetOpen && (
        <TellGuestsSheet
          booking={booking}
          status={status}
          onDone={handleDone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StatusPanel>
  );
}
