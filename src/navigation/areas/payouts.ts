import { PayoutAccountScreen } from '../../screens/payouts/PayoutAccountScreen';
import { PayoutsScreen } from '../../screens/payouts/PayoutsScreen';
import type { Area } from '../area';

export const payouts: Area = {
  tabs: { Payouts: { component: PayoutsScreen } },
  screens: {
    PayoutAccount: {
      component: PayoutAccountScreen,
      access: 'private',
      path: 'payouts/account',
      mode: 'captain',
    },
  },
};
