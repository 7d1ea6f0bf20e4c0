import type { BookingSummary } from '@eight-bells/contract/console/records';
import { type Status, StatusChip } from '../ui/StatusChip';

const STATUSES: Record<NonNullable<BookingSummary['status' | 'risk']>, Status> = {
  confirmed: { label: 'Confirmed', severity: 'success' },
  completed: { label: 'Completed', severity: 'success' },
  cancelled: { label: 'Canceled', severity: 'info' },
  refunded: { label: 'Refunded', severity: 'info' },
  suspended: { label: 'Captain suspended', severity: 'error' },
  uninsured: { label: 'Insurance expired', severity: 'error' },
};

export function BookingStatus({ booking }: { booking: BookingSummary }) {
  return <StatusChip {...STATUSES[booking.risk ?? booking.status]} />;
}
