import type { Transfer } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import type { ComponentType } from 'react';
import { formatTimestamp } from '../ui/format';
import { Row } from '../ui/Page';
import { RecordList } from '../ui/RecordList';
import {
  ConfirmRefundDialog,
  PollButton,
  type PollRoute,
  ResendPayoutDialog,
  ResolvePaymentDialog,
  type TransferProps,
} from './TransferActions';

/** `detail` is the gateway's "status: code: message", or an uppercase error code if the request failed. */
function formatGatewayDetail(detail: string): string {
  if (!/^[a-z]/.test(detail)) return 'No clear answer';
  const text = (detail.split(': ').at(-1) ?? detail).replaceAll('_', ' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

interface Props {
  title: string;
  description: string;
  emptyText: string;
  pollRoute: PollRoute;
  pollLabel: string;
  DecisionDialog: ComponentType<TransferProps>;
}

function TransferList({ pollRoute, pollLabel, DecisionDialog, ...listProps }: Props) {
  return (
    <RecordList<Transfer>
      {...listProps}
      searchLabel="Search by name or reference"
      columns={{
        Name: ({ userName }) => <strong>{userName}</strong>,
        Amount: ({ amountCents }) => formatDollars(amountCents),
        Since: ({ startedAt }) => formatTimestamp(startedAt),
        'The gateway said': ({ gatewayDetail }) => formatGatewayDetail(gatewayDetail),
        'Next step': (transfer) => (
          <Row>
            <PollButton transfer={transfer} route={pollRoute} label={pollLabel} />
            {transfer.needsDecision && <DecisionDialog transfer={transfer} />}
          </Row>
        ),
      }}
    />
  );
}

export function PaymentList() {
  return (
    <TransferList
      title="Payments to check"
      description="The gateway has neither confirmed nor declined these. Most settle by themselves. If one is still here after 30 minutes, look it up with the card processor and record the outcome."
      emptyText="Every payment has a known outcome."
      pollRoute={consoleRoutes.checkPayment}
      pollLabel="Check again"
      DecisionDialog={ResolvePaymentDialog}
    />
  );
}

export function RefundList() {
  return (
    <TransferList
      title="Refunds still owed"
      description="The gateway has not confirmed these. A failed refund is tried four more times over about four days. If it keeps failing, pay it another way and record it here."
      emptyText="No refunds are owed."
      pollRoute={consoleRoutes.retryRefund}
      pollLabel="Try now"
      DecisionDialog={ConfirmRefundDialog}
    />
  );
}

export function PayoutList() {
  return (
    <TransferList
      title="Failed payouts"
      description="These have not reached the captain’s bank, and are never sent again by themselves. Once the captain has checked their bank details, confirm with the payout provider and send again."
      emptyText="No payouts have failed."
      pollRoute={consoleRoutes.checkPayout}
      pollLabel="Check again"
      DecisionDialog={ResendPayoutDialog}
    />
  );
}
