import { MAX_CART_ITEMS } from '@eight-bells/contract/store/order';
import type { Product } from '@eight-bells/contract/store/product';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { addCartItem, useCartItems } from '../../store/cart';
import { ActionButton } from '../../ui/ActionButton';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

export function AddToCartButton({ product }: { product: Product }) {
  const navigation = useNavigation();
  const items = useCartItems();
  const cartItem = items.find(({ productId }) => productId === product.id);
  const openCart = () => navigation.navigate('Cart');

  if (cartItem || items.length >= MAX_CART_ITEMS) {
    return (
      <Stack gap="sm">
        <Words kind="detail" tone="soft" centered>
          {cartItem ? t('store.product.inCart', { qty: cartItem.qty }) : t('store.product.cartFull')}
        </Words>
        <ActionButton label={t('store.product.viewCart')} onPress={openCart} />
      </Stack>
    );
  }
  return (
    <ActionButton
      label={t(product.inStock ? 'store.product.add' : 'store.soldOut')}
      disabled={!product.inStock}
      onPress={() => {
        addCartItem(product);
        openCart();
      }}
    />
  );
}
