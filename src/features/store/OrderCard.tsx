import { formatDollars } from '@eight-bells/contract/core/money';
import type { Order } from '@eight-bells/contract/store/order';
import { t } from '../../i18n/t';
import { formatLocalDate } from '../../lib/formatLocalDate';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Words } from '../../ui/Words';
import { Thumbnail } from '../photos/Thumbnail';
import { ORDER_STATUS_STYLES } from './orderStatusStyles';

interface OrderCardProps {
  order: Order;
  selected: boolean;
  onPress: () => void;
}

export function OrderCard({ order, ...cardProps }: OrderCardProps) {
  return (
    <Card {...cardProps}>
      <Row wrap spread>
        <Words kind="strong">{t('store.order.title', { number: order.number })}</Words>
        <Tag {...ORDER_STATUS_STYLES[order.status]} label={t(`store.order.status.${order.status}`)} />
      </Row>
      <Row gap="md">
        <Thumbnail photoUrl={order.items[0]?.photoUrl} />
        <Stack gap="hair" grow>
          <Words numberOfLines={3}>{order.items.map(({ name }) => name).join(', ')}</Words>
          <Words kind="detail" tone="soft">
            {formatLocalDate(order.createdAt)} · {formatDollars(order.totalCents)}
          </Words>
        </Stack>
      </Row>
      {order.status === 'shipped' && (
        <Words kind="detail" tone="soft">
          {t('ui.field.named', {
            label: order.carrier || t('store.order.tracking'),
            value: order.trackingNumber,
          })}
        </Words>
      )}
    </Card>
  );
}
