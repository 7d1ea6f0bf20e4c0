import type { Verification } from '@eight-bells/contract/captains/profile';
import type { CaptainSummary } from '@eight-bells/contract/console/records';
import { Row } from '../ui/Page';
import { type Status, StatusChip } from '../ui/StatusChip';

const STATUSES: Record<Verification, Status> = {
  pending: { label: 'To review', severity: 'warning' },
  verified: { label: 'Verified', severity: 'success' },
  rejected: { label: 'Rejected', severity: 'error' },
  expired: { label: 'Insurance expired', severity: 'error' },
};

export function CaptainStatus({ captain }: { captain: CaptainSummary }) {
  return (
    <Row>
      <StatusChip {...STATUSES[captain.verification]} />
      {captain.isRenewal && captain.awaitsReview && (
        <StatusChip label="Renewal to review" severity="warning" />
      )}
      {captain.suspended && <StatusChip label="Suspended" severity="error" />}
    </Row>
  );
}
