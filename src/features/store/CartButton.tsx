import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { useCartItems } from '../../store/cart';
import { IconButton } from '../../ui/IconButton';

export function CartButton({ kind }: { kind: 'plain' | 'outlined' }) {
  const navigation = useNavigation();
  const unitCount = useCartItems().reduce((total, { qty }) => total + qty, 0);
  return (
    <IconButton
      kind={kind}
      icon="shopping-cart"
      label={t('store.cart.title')}
      count={unitCount}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
