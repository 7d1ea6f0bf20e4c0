import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatMoment } from '@eight-bells/contract/core/time';
import type { Role } from '@eight-bells/contract/core/wire';
import { t } from '../../i18n/t';
import { StatusPanel } from '../../ui/StatusPanel';
import { Words } from '../../ui/Words';
import { useViewerRole } from '../planning/useViewerRole';

function formatTitle({ cancelledBy }: Booking, role: Role): string {
  if (!cancelledBy) return t('bookings.cancelled.refundedBySupport');
  return cancelledBy === role
    ? t('bookings.cancelled.byViewer')
    : t(`bookings.events.cancelled.${cancelledBy}`);
}

function formatRefundStatus({ refundCents, refundOwedCents }: Booking, role: Role): string {
  if (refundCents === 0) return t('bookings.cancelled.noRefund');
  if (refundOwedCents > 0)
    return t(`bookings.cancelled.refundPending.${role}`, { amount: formatDollars(refundOwedCents) });
  return t(`bookings.cancelled.refundSent.${role}`, { amount: formatDollars(refundCents) });
}

export function CancellationPanel({ booking }: { booking: Booking }) {
  const role = useViewerRole(booking);
  const { cancelledAt, cancelledAtZone } = booking;
  return (
    <StatusPanel
      tone="neutral"
      icon="event-busy"
      title={formatTitle(booking, role)}
      body={formatRefundStatus(booking, role)}
    >
      {cancelledAt && (
        <Words kind="detail" tone="soft">
          {formatMoment(cancelledAt, cancelledAtZone ?? '')}
        </Words>
      )}
    </StatusPanel>
  );
}
