import { CartScreen } from '../../screens/store/CartScreen';
import { OrderConfirmationScreen } from '../../screens/store/OrderConfirmationScreen';
import { OrderDetailScreen } from '../../screens/store/OrderDetailScreen';
import { OrdersScreen } from '../../screens/store/OrdersScreen';
import { ProductDetailScreen } from '../../screens/store/ProductDetailScreen';
import { StoreCheckoutScreen } from '../../screens/store/StoreCheckoutScreen';
import { StoreScreen } from '../../screens/store/StoreScreen';
import type { Area } from '../area';

export const store: Area = {
  tabs: { Store: { component: StoreScreen } },
  screens: {
    ProductDetail: {
      component: ProductDetailScreen,
      access: 'public',
      mode: 'family',
      path: 'products/:productId',
    },
    Cart: { component: CartScreen, access: 'public', mode: 'family', path: 'cart' },
    StoreCheckout: {
      component: StoreCheckoutScreen,
      access: 'private',
      mode: 'family',
      path: 'cart/checkout',
    },
    OrderConfirmation: { component: OrderConfirmationScreen, access: 'private' },
    Orders: { component: OrdersScreen, access: 'private', mode: 'family', path: 'orders' },
    OrderDetail: { component: OrderDetailScreen, access: 'private', mode: 'family', path: 'orders/:orderId' },
  },
};
