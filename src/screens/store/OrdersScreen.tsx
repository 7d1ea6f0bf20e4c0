import { storeRoutes } from '@eight-bells/contract/store/routes';
import { OrderCard } from '../../features/store/OrderCard';
import { OrderDetails } from '../../features/store/OrderDetails';
import { useOpenStore } from '../../features/store/useOpenStore';
import { useLayout } from '../../hooks/useLayout';
import { usePanes } from '../../hooks/usePanes';
import { useReadPages } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { BlankState } from '../../ui/BlankState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';
import { TwoPanes } from '../../ui/TwoPanes';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const orders = useReadPages(storeRoutes.listOrders, { query: {} }, { saved: 'recent' });
  const panes = usePanes((orderId) => navigation.navigate('OrderDetail', { orderId }));
  const { twoPanes } = useLayout();
  const openStore = useOpenStore();
  const selectedId = panes.selected ?? orders.items[0]?.id;

  const list = (
    <Page title={t('store.orders.title')} scroll={false}>
      <PagedList
        query={orders}
        renderItem={(order) => (
          <OrderCard
            order={order}
            selected={twoPanes && order.id === selectedId}
            onPress={() => panes.open(order.id)}
          />
        )}
        empty={
          <BlankState
            icon="receipt-long"
            title={t('store.orders.emptyTitle')}
            body={t('store.orders.emptyBody')}
            action={{ label: t('store.browse'), onPress: openStore }}
          />
        }
      />
    </Page>
  );
  if (!selectedId) return list;
  return <TwoPanes list={list} detail={<OrderDetails key={selectedId} orderId={selectedId} />} />;
}
