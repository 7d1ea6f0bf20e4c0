import { formatDollars } from '@eight-bells/contract/core/money';
import type { Order } from '@eight-bells/contract/store/order';
import { t } from '../../i18n/t';
import { formatLocalDate } from '../../lib/formatLocalDate';
import { StatusPanel } from '../../ui/StatusPanel';
import { Words } from '../../ui/Words';
import { ORDER_STATUS_STYLES } from './orderStatusStyles';

function describeProgress({ status, shippedAt, deliveredAt }: Order): string | undefined {
  if (status === 'refunded') return undefined;
  if (deliveredAt) return t('store.order.deliveredBy', { date: formatLocalDate(deliveredAt) });
  if (shippedAt) return t('store.order.shippedOn', { date: formatLocalDate(shippedAt) });
  return t('store.order.preparing');
}

export function OrderStatusPanel({ order }: { order: Order }) {
  const { status, refundCents, refundOwedCents } = order;
  const refundMadeCents = refundCents - refundOwedCents;
  return (
    <StatusPanel
      {...ORDER_STATUS_STYLES[status]}
      title={t(`store.order.status.${status}`)}
      body={describeProgress(order)}
    >
      {refundMadeCents > 0 && (
        <Words>{t('store.order.refundMade', { amount: formatDollars(refundMadeCents) })}</Words>
      )}
      {refundOwedCents > 0 && (
        <Words>{t('store.order.refundOwed', { amount: formatDollars(refundOwedCents) })}</Words>
      )}
    </StatusPanel>
  );
}
