import { PapersEditor, type PapersStepName } from '../../features/captains/PapersEditor';
import { buildResubmissionValues } from '../../features/captains/papersForm';
import { useCaptainProfile } from '../../features/captains/useCaptainProfile';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { showNotice } from '../../ui/notice';
import { NotLoaded } from '../../ui/NotLoaded';
import { Page } from '../../ui/Page';

const STEP_NAMES: PapersStepName[] = ['license', 'insurance', 'review'];

/** A captain's resubmission or renewal. */
export function CaptainPapersScreen({ navigation }: ScreenProps<'CaptainPapers'>) {
  const query = useCaptainProfile();

  function handleSubmitted(): void {
    showNotice({ tone: 'success', text: t('captains.review.sent') });
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!query.data) {
    return (
      <Page title={t('captains.title')}>
        <NotLoaded query={query} />
      </Page>
    );
  }
  return (
    <PapersEditor
      title={t('captains.title')}
      stepNames={STEP_NAMES}
      initialValues={buildResubmissionValues(query.data)}
      onSubmitted={handleSubmitted}
    />
  );
}
