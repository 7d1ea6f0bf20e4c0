import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { PayoutAccountForm } from '../../features/payouts/PayoutAccountForm';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { NotLoadedPage } from '../../ui/NotLoadedPage';

export function PayoutAccountScreen({ navigation }: ScreenProps<'PayoutAccount'>) {
  const summary = useRead(payoutRoutes.readSummary, {});
  if (!summary.data) {
    return <NotLoadedPage title={t('payouts.account.title')} query={summary} />;
  }
  return <PayoutAccountForm currentAccount={summary.data.account} onSaved={() => navigation.goBack()} />;
}
