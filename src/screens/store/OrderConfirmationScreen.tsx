import { ProveEmailPrompt } from '../../features/accounts/ProveEmailPrompt';
import { DeliveryCard } from '../../features/store/DeliveryCard';
import { OrderSummary } from '../../features/store/OrderSummary';
import { useOrder } from '../../features/store/useOrder';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { useUser } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { StatusPanel } from '../../ui/StatusPanel';
import { Words } from '../../ui/Words';

export function OrderConfirmationScreen({ navigation, route }: ScreenProps<'OrderConfirmation'>) {
  const query = useOrder(route.params.orderId);
  const user = useUser();
  return (
    <Page
      title={t('store.confirmation.title')}
      subtitle={query.data && t('store.order.title', { number: query.data.number })}
      footer={<ActionButton label={t('store.orders.open')} onPress={() => navigation.replace('Orders')} />}
    >
      <StatusPanel tone="success" title={t('store.confirmation.heading')} body={t('store.confirmation.body')}>
        {user?.email && user.emailProved ? (
          <Words>{t('store.confirmation.receipt', { email: user.email })}</Words>
        ) : null}
      </StatusPanel>
      <ProveEmailPrompt />
      <Loaded query={query}>
        {(order) => (
          <>
            <OrderSummary items={order.items} />
            <DeliveryCard order={order} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
