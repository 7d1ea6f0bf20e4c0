import { formatDollars } from '@eight-bells/contract/core/money';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import type { PaymentState } from './usePayment';

interface PayButtonProps {
  payment: PaymentState;
  amountCents: number;
  onPress: () => unknown;
}

export function PayButton({ payment, amountCents, onPress }: PayButtonProps) {
  const isOnline = useIsOnline();
  return (
    <Stack gap="sm">
      {!isOnline && (
        <Words kind="detail" tone="soft" centered>
          {t('payments.needsConnection')}
        </Words>
      )}
      <ActionButton
        label={t('payments.pay', { amount: formatDollars(amountCents) })}
        busy={payment.isSubmitting}
        disabled={!isOnline}
        onPress={onPress}
      />
    </Stack>
  );
}
