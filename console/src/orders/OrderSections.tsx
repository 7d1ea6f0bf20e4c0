import type { OrderDetail } from '@eight-bells/contract/console/records';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatShippingAddress, type OrderStatus } from '@eight-bells/contract/store/order';
import { Typography } from '@mui/material';
import { formatContact, formatTimestamp } from '../ui/format';
import { Columns, Row } from '../ui/Page';
import { formatRefunded } from '../ui/RefundFields';
import { Details, Section } from '../ui/Section';
import type { Status } from '../ui/StatusChip';
import { Thumbnail } from '../ui/Thumbnail';

export const ORDER_STATUSES: Record<OrderStatus, Status> = {
  paid: { label: 'To ship', severity: 'warning' },
  shipped: { label: 'Shipped', severity: 'info' },
  delivered: { label: 'Delivered', severity: 'success' },
  refunded: { label: 'Refunded', severity: 'info' },
};

export function OrderSections({ order }: { order: OrderDetail }) {
  return (
    <Columns>
      <Section title="Items">
        {order.items.map(({ productId, photoUrl, qty, name, priceCents }) => (
          <Row key={productId}>
            <Thumbnail url={photoUrl} />
            <Typography sx={{ flex: 1 }}>
              {qty} × {name}
            </Typography>
            <Typography>{formatDollars(qty * priceCents)}</Typography>
          </Row>
        ))}
        <Details
          values={{
            Ordered: formatTimestamp(order.createdAt),
            Paid: formatDollars(order.totalCents),
            Refunded: formatRefunded(order),
          }}
        />
      </Section>
      <Section title="Shipping">
        <Details
          values={{
            'Ship to': order.shippingAddress
              ? formatShippingAddress(order.shippingAddress)
              : 'Removed with the account',
            Buyer: formatContact(order.buyer),
            Carrier: order.carrier,
            'Tracking number': order.trackingNumber,
            Shipped: order.shippedAt && formatTimestamp(order.shippedAt),
            Delivered: order.deliveredAt && formatTimestamp(order.deliveredAt),
          }}
        />
      </Section>
    </Columns>
  );
}
