import { CartChangesPanel } from '../../features/store/CartChangesPanel';
import { CartItemCard } from '../../features/store/CartItemCard';
import { EmptyCart } from '../../features/store/EmptyCart';
import { TotalRow } from '../../features/store/TotalRow';
import { useCartChanges } from '../../features/store/useCartChanges';
import { useHasSentPayment } from '../../features/store/useHasSentPayment';
import { useOpenStore } from '../../features/store/useOpenStore';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { useCartItems } from '../../store/cart';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';

export function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const items = useCartItems();
  const { products, changes, acceptChanges } = useCartChanges(items);
  const hasSentPayment = useHasSentPayment();
  const openStore = useOpenStore();
  // A sent payment may itself have reserved the last unit.
  const needsUpdate = changes.length > 0 && !hasSentPayment;

  if (items.length === 0) {
    return (
      <Page title={t('store.cart.title')}>
        <EmptyCart />
      </Page>
    );
  }
  return (
    <Page
      title={t('store.cart.title')}
      footer={
        <ActionButton
          label={t(hasSentPayment ? 'store.cart.seePayment' : 'store.cart.checkOut')}
          disabled={needsUpdate}
          onPress={() => navigation.navigate('StoreCheckout')}
        />
      }
    >
      {hasSentPayment && (
        <StatusPanel
          tone="info"
          title={t('store.cart.paymentSentTitle')}
          body={t('store.cart.paymentSentBody')}
        />
      )}
      {needsUpdate && (
        <CartChangesPanel title={t('store.changes.title')} changes={changes} onAccept={acceptChanges} />
      )}
      <Stack>
        {items.map((item) => (
          <CartItemCard
            key={item.productId}
            item={item}
            maxQty={products?.find(({ id }) => id === item.productId)?.maxQty}
          />
        ))}
        <Card>
          <TotalRow items={items} />
        </Card>
        <ActionButton kind="quiet" label={t('store.cart.keepLooking')} onPress={openStore} />
      </Stack>
    </Page>
  );
}
