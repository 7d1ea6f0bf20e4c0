import type { AuditAction, AuditEntry } from '@eight-bells/contract/console/audit';
import { Typography } from '@mui/material';
import { Link } from 'react-admin';
import { formatTimestamp } from '../ui/format';
import { RecordList } from '../ui/RecordList';

const ACTIONS: Record<AuditAction, [label: string, recordPath?: string]> = {
  signIn: ['Signed in'],
  signOut: ['Signed out'],
  viewDocument: ['Viewed a captain’s papers', '/captains/:id/show'],
  verifyCaptain: ['Verified a captain', '/captains/:id/show'],
  rejectCaptain: ['Rejected papers', '/captains/:id/show'],
  suspendCaptain: ['Suspended a captain', '/captains/:id/show'],
  reinstateCaptain: ['Reinstated a captain', '/captains/:id/show'],
  publishGuide: ['Published a guide', '/guides/:id'],
  uploadPhoto: ['Uploaded a product photo'],
  createProduct: ['Added a product', '/products/:id'],
  updateProduct: ['Edited a product', '/products/:id'],
  shipOrder: ['Marked an order shipped', '/orders/:id/show'],
  deliverOrder: ['Marked an order delivered', '/orders/:id/show'],
  refundOrder: ['Refunded an order', '/orders/:id/show'],
  refundBooking: ['Refunded a booking', '/bookings/:id/show'],
  cancelBooking: ['Canceled a booking', '/bookings/:id/show'],
  viewConversation: ['Read a conversation', '/disputes/:id/show'],
  viewConversationPhoto: ['Viewed a conversation’s photo', '/disputes/:id/show'],
  settleDispute: ['Settled a dispute', '/disputes/:id/show'],
  checkPayment: ['Checked a payment'],
  resolvePayment: ['Recorded a payment’s outcome'],
  retryRefund: ['Tried a refund again'],
  confirmRefund: ['Recorded a refund as paid'],
  checkPayout: ['Checked a payout'],
  resendPayout: ['Sent a payout again'],
};

function renderAction({ action, recordId }: AuditEntry) {
  const [label, recordPath] = ACTIONS[action];
  return recordPath && recordId ? <Link to={recordPath.replace(':id', recordId)}>{label}</Link> : label;
}

export function AuditList() {
  return (
    <RecordList<AuditEntry>
      title="Audit log"
      description="Everything an operator has done, and every look at a conversation or document."
      searchLabel="Search by person or details"
      emptyText="Nothing has been recorded yet."
      columns={{
        When: ({ createdAt }) => formatTimestamp(createdAt),
        Operator: ({ operatorEmail }) => operatorEmail,
        Action: (entry) => (
          <>
            {renderAction(entry)}
            <Typography
              variant="body2"
              color="textSecondary"
              sx={{ maxWidth: 420, overflowWrap: 'anywhere' }}
            >
              {entry.detail}
            </Typography>
          </>
        ),
        Concerning: ({ userName }) => userName,
      }}
    />
  );
}
