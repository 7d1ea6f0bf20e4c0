import { storeRoutes } from '@eight-bells/contract/store/routes';
import { useRead } from '../../hooks/useRead';

export const useOrder = (orderId: string) =>
  useRead(storeRoutes.readOrder, { params: { id: orderId } }, { saved: 'recent' });
