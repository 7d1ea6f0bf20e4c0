import { t } from '../../i18n/t';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { ProblemReports } from '../disputes/ProblemReports';
import { DeliveryCard } from './DeliveryCard';
import { OrderStatusPanel } from './OrderStatusPanel';
import { OrderSummary } from './OrderSummary';
import { useOrder } from './useOrder';

export function OrderDetails({ orderId }: { orderId: string }) {
  const query = useOrder(orderId);
  const title = query.data
    ? t('store.order.title', { number: query.data.number })
    : t('store.order.fallbackTitle');
  return (
    <Page title={title} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(order) => (
          <>
            <OrderStatusPanel order={order} />
            <DeliveryCard order={order} />
            <OrderSummary items={order.items} />
            <ProblemReports subject="order" subjectId={order.id} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
