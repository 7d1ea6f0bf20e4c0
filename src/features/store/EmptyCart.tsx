import { t } from '../../i18n/t';
import { BlankState } from '../../ui/BlankState';
import { useOpenStore } from './useOpenStore';

export function EmptyCart() {
  const openStore = useOpenStore();
  return (
    <BlankState
      icon="shopping-cart"
      title={t('store.cart.emptyTitle')}
      body={t('store.cart.emptyBody')}
      action={{ label: t('store.browse'), onPress: openStore }}
    />
  );
}
