import { STATE_NAMES } from '@eight-bells/contract/core/states';
import { formatDay } from '@eight-bells/contract/core/time';
import { GENERAL_GUIDE_CODE } from '@eight-bells/contract/guides/guide';
import { t } from '../../i18n/t';
import { NotLoadedPage } from '../../ui/NotLoadedPage';
import { Page } from '../../ui/Page';
import { StatusPanel } from '../../ui/StatusPanel';
import { GuideArticle } from './GuideArticle';
import { useGuides } from './useGuides';

interface GuidePageProps {
  stateCode: string;
  onOpenGuide: (stateCode: string) => void;
}

/** Shows the general guide if `stateCode` has no guide of its own. */
export function GuidePage({ stateCode, onOpenGuide }: GuidePageProps) {
  const query = useGuides();
  const findGuide = (code: string) => query.data?.items.find((guide) => guide.stateCode === code);
  const guide = findGuide(stateCode) ?? findGuide(GENERAL_GUIDE_CODE);
  const stateName = STATE_NAMES[stateCode];

  if (!guide) {
    return <NotLoadedPage title={stateName ?? t('guides.guide')} query={query} />;
  }
  return (
    <Page
      title={guide.title}
      subtitle={t('guides.updated', { date: formatDay(guide.updatedAt, 'long') })}
      onRefresh={query.refetch}
    >
      {stateName && guide.stateCode !== stateCode && (
        <StatusPanel tone="neutral" body={t('guides.noStateGuide', { state: stateName })} />
      )}
      <GuideArticle guide={guide} onOpenGeneralGuide={() => onOpenGuide(GENERAL_GUIDE_CODE)} />
    </Page>
  );
}
