import { formatPhone } from '@eight-bells/contract/input/contact';
import { useState } from 'react';
import { PapersEditor, type PapersStepName } from '../../features/captains/PapersEditor';
import { EMPTY_PAPERS_VALUES } from '../../features/captains/papersForm';
import { PayoutAccountForm } from '../../features/payouts/PayoutAccountForm';
import { StepHeading } from '../../features/steps/StepHeading';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { useIsCaptain } from '../../store/mode';
import { useUser } from '../../store/session';
import { CaptainStatusScreen } from './CaptainStatusScreen';

const PAPERS_STEP_NAMES: PapersStepName[] = ['contact', 'license', 'insurance', 'review'];
/** The payout account comes last, because its route needs the captain role. */
const STEP_COUNT = PAPERS_STEP_NAMES.length + 1;

export function CaptainOnboardingScreen({ navigation }: ScreenProps<'CaptainOnboarding'>) {
  const user = useUser();
  const isCaptain = useIsCaptain();
  // Submitting the papers grants the role, which must not end the flow before its last step.
  const [wasCaptainOnMount] = useState(isCaptain);
  const [arePapersSubmitted, setArePapersSubmitted] = useState(false);
  const openStatus = () => navigation.replace('CaptainStatus');
  const phone = formatPhone(user?.phone ?? '');

  if (wasCaptainOnMount) return <CaptainStatusScreen />;
  if (arePapersSubmitted) {
    return (
      <PayoutAccountForm
        title={t('captains.onboardingTitle')}
        header={
          <StepHeading
            title={t('captains.payout.title')}
            intro={t('captains.payout.intro')}
            stepIndex={STEP_COUNT - 1}
            stepCount={STEP_COUNT}
          />
        }
        secondaryAction={{ label: t('captains.payout.skip'), onPress: openStatus }}
        onSaved={openStatus}
      />
    );
  }
  return (
    <PapersEditor
      title={t('captains.onboardingTitle')}
      stepNames={PAPERS_STEP_NAMES}
      stepCount={STEP_COUNT}
      initialValues={{ ...EMPTY_PAPERS_VALUES, phone }}
      fixedValues={user?.phoneProved ? { phone } : undefined}
      onSubmitted={() => setArePapersSubmitted(true)}
    />
  );
}
