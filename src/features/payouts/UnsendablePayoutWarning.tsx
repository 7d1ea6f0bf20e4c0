import { formatDollars } from '@eight-bells/contract/core/money';
import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { useNavigation } from '@react-navigation/native';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { useIsCaptain } from '../../store/mode';
import { StatusPanel } from '../../ui/StatusPanel';

/** For account deletion. Renders nothing unless the captain's balance lacks a working bank account. */
export function UnsendablePayoutWarning() {
  const navigation = useNavigation();
  const { data: summary } = useRead(payoutRoutes.readSummary, {}, { enabled: useIsCaptain() });
  if (!summary || summary.balanceCents === 0) return null;
  if (summary.account && summary.failedCount === 0) return null;
  return (
    <StatusPanel
      tone="caution"
      icon="account-balance"
      title={t('payouts.beforeDeletion.title', { amount: formatDollars(summary.balanceCents) })}
      body={t('payouts.beforeDeletion.body')}
      action={{
        label: t(summary.account ? 'payouts.failed.action' : 'payouts.noAccount.action'),
        onPress: () => navigation.navigate('PayoutAccount'),
      }}
    />
  );
}
