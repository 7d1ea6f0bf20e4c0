import { CheckoutScreen } from '../../screens/payments/CheckoutScreen';
import type { Area } from '../area';

export const payments: Area = {
  screens: {
    Checkout: { component: CheckoutScreen, access: 'private', path: 'checkout/:offerId', mode: 'family' },
  },
};
