import type { OrderSummary } from '@eight-bells/contract/console/records';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatTimestamp } from '../ui/format';
import { RecordList, RowLink } from '../ui/RecordList';
import { StatusChip } from '../ui/StatusChip';
import { ORDER_STATUSES } from './OrderSections';

export function OrderList() {
  return (
    <RecordList<OrderSummary>
      title="Orders"
      searchLabel="Search by number or buyer"
      views={{ waiting: 'To ship', shipped: 'Shipped', all: 'All' }}
      emptyText="There are no orders in this list."
      columns={{
        Order: ({ number }) => <RowLink>Order&nbsp;{number}</RowLink>,
        Buyer: ({ buyerName }) => buyerName,
        Paid: ({ totalCents }) => formatDollars(totalCents),
        Ordered: ({ createdAt }) => formatTimestamp(createdAt),
        Status: ({ status }) => <StatusChip {...ORDER_STATUSES[status]} />,
      }}
    />
  );
}
