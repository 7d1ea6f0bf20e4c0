import { PapersEditor, type PapersStepName } from '../../features/captains/PapersEditor';
import { buildResubmissionValues } from '../../features/captains/papersForm';
import { useCaptainProfile } from '../../features/captains/useCaptainProfile';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { showNotice } from '../../ui/notice';
import { NotLoadedPage } from '../../ui/NotLoadedPage';

const STEP_NAMES: PapersStepName[] = ['license', 'insurance', 'review'];

/** A captain's resubmission or renewal. */
export function CaptainPapersScreen({ navigation }: ScreenProps<'CaptainPapers'>) {
  const query = useCaptainProfile();

  function handleSubmitted(): void {
    showNotice({ tone: 'success', text: t('captains.review.sent') });
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!query.data) {
    return <NotLoadedPage title={t('captains.title')} query={query} />;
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
