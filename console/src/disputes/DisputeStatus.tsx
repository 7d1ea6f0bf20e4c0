import type { DisputeSummary } from '@eight-bells/contract/console/records';
import { StatusChip } from '../ui/StatusChip';

const RESOLUTION_LABELS = {
  refunded: 'Refunded',
  cancelled: 'Booking canceled',
  noted: 'Closed with a note',
};

export function DisputeStatus({ dispute }: { dispute: DisputeSummary }) {
  if (!dispute.closedAt) return <StatusChip label="Open" severity="warning" />;
  return <StatusChip label={RESOLUTION_LABELS[dispute.resolution]} severity="success" />;
}
