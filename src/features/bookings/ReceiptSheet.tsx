import { getCaptainShareCents } from '@eight-bells/contract/bookings/rules';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay } from '@eight-bells/contract/core/time';
import { t } from '../../i18n/t';
import { Divider } from '../../ui/Divider';
import { FactRow } from '../../ui/FactRow';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { useViewerRole } from '../planning/useViewerRole';
import { formatService } from '../search/formatters';
import type { BookingSheetProps } from './sheetProps';

export function ReceiptSheet({ booking, onClose }: BookingSheetProps) {
  const isCaptain = useViewerRole(booking) === 'captain';
  const { amountCents, refundCents, refundOwedCents, platformFeeCents } = booking;
  const deductions = [
    { label: t('bookings.receipt.refunded'), cents: refundCents - refundOwedCents },
    { label: t('bookings.receipt.refundPending'), cents: refundOwedCents },
    { label: t('bookings.receipt.fee'), cents: isCaptain ? platformFeeCents : 0 },
  ].filter(({ cents }) => cents > 0);
  const totalCents = isCaptain ? getCaptainShareCents(booking) : amountCents - refundCents;
  return (
    <Sheet title={t('bookings.receipt.title')} onClose={onClose}>
      <Stack>
        <FactRow label={t('bookings.receipt.paidBy')} value={booking.family.name} />
        <FactRow label={t('bookings.receipt.paidOn')} value={formatDay(booking.createdAt, 'long')} />
        <FactRow label={t('bookings.receipt.captain')} value={booking.captain.name} />
        <FactRow label={t('bookings.receipt.boat')} value={booking.boat.name} />
        <Divider />
        <FactRow label={formatService(booking.serviceType)} value={formatDollars(amountCents)} />
        {deductions.map(({ label, cents }) => (
          <FactRow key={label} label={label} value={formatDollars(-cents)} />
        ))}
        <Divider />
        <FactRow
          strong
          label={t(isCaptain ? 'bookings.receipt.captainShare' : 'bookings.receipt.total')}
          value={formatDollars(totalCents)}
        />
      </Stack>
    </Sheet>
  );
}
