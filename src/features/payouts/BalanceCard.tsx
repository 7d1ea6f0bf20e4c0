import { formatDollars } from '@eight-bells/contract/core/money';
import type { PayoutSummary } from '@eight-bells/contract/payouts/payout';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Readout } from '../../ui/Readout';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';

/** The balance and the payout account, under a prompt when the bank details need the captain's attention. */
export function BalanceCard({ summary }: { summary: PayoutSummary }) {
  const { balanceCents, expectedCents, failedCount, account } = summary;
  const navigation = useNavigation();
  const openAccount = () => navigation.navigate('PayoutAccount');
  return (
    <Stack>
      {!account && (
        <StatusPanel
          tone="info"
          icon="account-balance"
          title={t('payouts.noAccount.title')}
          body={t('payouts.noAccount.body')}
          action={{ label: t('payouts.noAccount.action'), onPress: openAccount }}
        />
      )}
      {failedCount > 0 && (
        <StatusPanel
          tone="danger"
          title={t('payouts.failed.title', { count: failedCount })}
          body={t('payouts.failed.body')}
          action={{ label: t('payouts.failed.action'), onPress: openAccount }}
        />
      )}
      <Card>
        <Readout
          label={t('payouts.balance')}
          value={formatDollars(balanceCents)}
          detail={
            expectedCents > 0 ? t('payouts.expected', { amount: formatDollars(expectedCents) }) : undefined
          }
        />
        {account && (
          <>
            <Divider />
            <ListRow
              icon="account-balance"
              label={t('payouts.account.title')}
              detail={t('payouts.account.endingIn', { lastFour: account.lastFour })}
              onPress={openAccount}
            />
          </>
        )}
      </Card>
    </Stack>
  );
}
