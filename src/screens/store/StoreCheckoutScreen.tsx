import { CommonActions } from '@react-navigation/native';
import { StoreCheckout } from '../../features/store/StoreCheckout';
import type { ScreenProps } from '../../lib/screenParams';
import { refreshPaths } from '../../services/reads';
import { removeSubmittedItems } from '../../store/cart';

export function StoreCheckoutScreen({ navigation }: ScreenProps<'StoreCheckout'>) {
  function showConfirmation(orderId: string): void {
    // Keeps only the tabs below the confirmation, so that Back cannot return to checkout.
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'OrderConfirmation', params: { orderId } }],
      }),
    );
    removeSubmittedItems();
    void refreshPaths(['/products']);
  }
  return <StoreCheckout onPaid={showConfirmation} />;
}
