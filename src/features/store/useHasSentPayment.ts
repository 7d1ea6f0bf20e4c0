import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { useRead } from '../../hooks/useRead';
import { usePendingKey } from '../../store/idempotencyKeys';

/** Whether a checkout that ended with an unknown outcome is still being checked, or has since succeeded. */
export function useHasSentPayment(): boolean {
  const idempotencyKey = usePendingKey(storeRoutes.createOrder, {});
  const progress = useRead(
    paymentRoutes.readProgress,
    { query: { idempotencyKey } },
    { enabled: idempotencyKey !== undefined },
  );
  const status = progress.data?.attempt?.status;
  return status === 'checking' || status === 'overdue' || status === 'paid';
}
