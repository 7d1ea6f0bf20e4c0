import { formatPhone } from '@eight-bells/contract/input/contact';
import { useState } from 'react';
import { PapersEditor, type PapersStepName } from '../../features/captains/PapersEditor';
import { EMPTY_PAPERS_VALUES } from '../../features/captains/papersForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { useIsCaptain } from '../../store/mode';
import { useUser } from '../../store/session';
import { CaptainStatusScreen } from './CaptainStatusScreen';

const PAPERS_STEP_NAMES: PapersStepName[] = ['contact', 'license', 'insurance', 'review'];

export function CaptainOnboardingScreen({ navigation }: ScreenProps<'CaptainOnboarding'>) {
  const user = useUser();
  const isCaptain = useIsCaptain();
  // Submitting the papers grants the role, which must not end the flow before its last step.
  const [wasCaptainOnMount] = useState(isCaptain);
  const phone = formatPhone(user?.phone ?? '');

  if (wasCaptainOnMount) return <CaptainStatusScreen />;
  return (
    <PapersEditor
      title={t('captains.onboardingTitle')}
      stepNames={PAPERS_STEP_NAMES}
      initialValues={{ ...EMPTY_PAPERS_VALUES, phone }}
      fixedValues={user?.phoneProved ? { phone } : undefined}
      onSubmitted={() => navigation.replace('CaptainStatus')}
    />
  );
}
