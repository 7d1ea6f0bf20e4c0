import { formatDollars } from '@eight-bells/contract/core/money';
import type { PayoutSummary } from '@eight-bells/contract/payouts/payout';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Readout } from '../../ui/Readout';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';
import { TwoColumns } from '../../ui/TwoColumns';

/** The balance and the payout account, with a prompt when the bank details need the captain's attention. */
export function PayoutOverview({ summary }: { summary: PayoutSummary }) {
  const { balanceCents, expectedCents, failedCount, account } = summary;
  const { twoPanes } = useLayout();
  const navigation = useNavigation();
  const openAccount = () => navigation.navigate('PayoutAccount');

  const balanceCard = (
    <Card style={styles.card}>
      <Readout
        label={t('payouts.balance')}
        value={formatDollars(balanceCents)}
        detail={
          expectedCents > 0 ? t('payouts.expected', { amount: formatDollars(expectedCents) }) : undefined
        }
      />
    </Card>
  );
  const accountCard = account ? (
    <Card style={[styles.card, styles.rowCard]}>
      <ListRow
        icon="account-balance"
        label={t('payouts.account.title')}
        detail={t('payouts.account.endingIn', { lastFour: account.lastFour })}
        onPress={openAccount}
      />
    </Card>
  ) : (
    <StatusPanel
      tone="info"
      icon="account-balance"
      title={t('payouts.noAccount.title')}
      body={t('payouts.noAccount.body')}
      action={{ label: t('payouts.noAccount.action'), onPress: openAccount }}
    />
  );

  return (
    <Stack>
      {failedCount > 0 && (
        <StatusPanel
          tone="danger"
          title={t('payouts.failed.title', { count: failedCount })}
          body={t('payouts.failed.body')}
          action={{ label: t('payouts.failed.action'), onPress: openAccount }}
        />
      )}
      <TwoColumns isSideBySide={twoPanes} gap="md" left={balanceCard} right={accountCard} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  rowCard: { paddingVertical: space.xs },
});
