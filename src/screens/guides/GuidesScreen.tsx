import { GENERAL_GUIDE_CODE } from '@eight-bells/contract/guides/guide';
import { useNavigation } from '@react-navigation/native';
import { GuideList } from '../../features/guides/GuideList';
import { GuidePage } from '../../features/guides/GuidePage';
import { useGuides } from '../../features/guides/useGuides';
import { useLayout } from '../../hooks/useLayout';
import { usePanes } from '../../hooks/usePanes';
import { t } from '../../i18n/t';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { TwoPanes } from '../../ui/TwoPanes';

export function GuidesScreen() {
  const navigation = useNavigation();
  const query = useGuides();
  const { twoPanes } = useLayout();
  const panes = usePanes((stateCode: string) => navigation.navigate('GuideDetail', { stateCode }));
  const detailCode = panes.selected ?? GENERAL_GUIDE_CODE;

  return (
    <TwoPanes
      list={
        <Page title={t('shell.tabs.Guides')} onRefresh={query.refetch}>
          <Loaded query={query}>
            {({ items }) => (
              <GuideList
                guides={items}
                selectedCode={twoPanes ? detailCode : undefined}
                onOpen={panes.open}
              />
            )}
          </Loaded>
        </Page>
      }
      detail={query.data && <GuidePage key={detailCode} stateCode={detailCode} onOpenGuide={panes.open} />}
    />
  );
}
