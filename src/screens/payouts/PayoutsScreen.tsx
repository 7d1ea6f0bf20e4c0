import type { PayoutListQuery } from '@eight-bells/contract/payouts/payout';
import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { useState } from 'react';
import { CaptainStatusPanel } from '../../features/captains/CaptainStatusPanel';
import { PayoutOverview } from '../../features/payouts/PayoutOverview';
import { PayoutCard } from '../../features/payouts/PayoutCard';
import { useLayout } from '../../hooks/useLayout';
import { useRead, useReadPages } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { refreshPaths } from '../../services/reads';
import { BlankState } from '../../ui/BlankState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';
import { Segments } from '../../ui/Segments';

const PERIODS = ['upcoming', 'past'] as const;

export function PayoutsScreen() {
  const { twoPanes } = useLayout();
  const [period, setPeriod] = useState<PayoutListQuery['period']>('upcoming');
  const summary = useRead(payoutRoutes.readSummary, {});
  const payouts = useReadPages(payoutRoutes.listPayouts, { query: { period } });
  return (
    <Page title={t('shell.tabs.Payouts')} width="wide" scroll={false}>
      <PagedList
        // Pull-to-refresh and retry also reload the summary, which is under the same path.
        query={{ ...payouts, refetch: () => refreshPaths([payoutRoutes.listPayouts.path]) }}
        columns={twoPanes ? 2 : 1}
        renderItem={(payout) => <PayoutCard payout={payout} />}
        header={
          <>
            <CaptainStatusPanel />
            {summary.data && <PayoutOverview summary={summary.data} />}
            <Segments
              label={t('shell.tabs.Payouts')}
              options={PERIODS.map((value) => ({ value, label: t(`payouts.period.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
          </>
        }
        empty={
          <BlankState
            icon="payments"
            title={t(`payouts.empty.${period}.title`)}
            body={t(`payouts.empty.${period}.body`)}
          />
        }
      />
    </Page>
  );
}
