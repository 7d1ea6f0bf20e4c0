import { ShortlistCards } from '../../features/search/ShortlistCards';
import { useShortlist } from '../../features/search/shortlistStore';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { BlankState } from '../../ui/BlankState';
import { Page } from '../../ui/Page';

export function ShortlistScreen({ navigation }: ScreenProps<'Shortlist'>) {
  const entries = useShortlist();
  return (
    <Page title={t('search.shortlist.title')} width="wide">
      {entries.length > 0 ? (
        <ShortlistCards entries={entries} />
      ) : (
        <BlankState
          icon="bookmark-border"
          title={t('search.shortlist.emptyTitle')}
          body={t('search.shortlist.emptyBody')}
          action={{ label: t('search.title'), onPress: () => navigation.popTo('Tabs', { screen: 'Find' }) }}
        />
      )}
    </Page>
  );
}
