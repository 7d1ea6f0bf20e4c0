import { IconLine } from '../../features/planning/IconLine';
import { OfferComparison } from '../../features/planning/OfferComparison';
import { useOpenOffers } from '../../features/planning/useOpenOffers';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { BlankState } from '../../ui/BlankState';
import { NotLoaded } from '../../ui/NotLoaded';
import { Page } from '../../ui/Page';

export function CompareOffersScreen({ navigation }: ScreenProps<'CompareOffers'>) {
  const { query, offers } = useOpenOffers();
  const openMessages = () => navigation.popTo('Tabs', { screen: 'Messages' });
  return (
    <Page
      title={t('planning.compare.title')}
      width={offers.length > 2 ? 'wide' : 'column'}
      onRefresh={query.refetch}
    >
      {!query.data && <NotLoaded query={query} />}
      {query.data && offers.length === 0 && (
        <BlankState
          icon="compare-arrows"
          title={t('planning.compare.emptyTitle')}
          body={t('planning.compare.emptyBody')}
          action={{ label: t('planning.compare.openMessages'), onPress: openMessages }}
        />
      )}
      {offers.length > 0 && (
        <>
          <OfferComparison offers={offers} />
          <IconLine icon="lock-outline" tone="soft" text={t('planning.nothingCharged')} />
        </>
      )}
    </Page>
  );
}
