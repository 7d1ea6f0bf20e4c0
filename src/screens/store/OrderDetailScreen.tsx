import { OrderDetails } from '../../features/store/OrderDetails';
import type { ScreenProps } from '../../lib/screenParams';

export const OrderDetailScreen = ({ route }: ScreenProps<'OrderDetail'>) => (
  <OrderDetails orderId={route.params.orderId} />
);
