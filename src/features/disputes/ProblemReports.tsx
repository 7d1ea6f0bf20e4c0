import type { DisputeSubject } from '@eight-bells/contract/disputes/dispute';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { Stack } from '../../ui/Stack';
import { DisputePanel } from './DisputePanel';
import { useDisputes } from './useDisputes';

/** A record's disputes with their outcomes, and the button that opens the `ReportProblem` screen. */
export function ProblemReports({ subject, subjectId }: DisputeSubject) {
  const navigation = useNavigation();
  const { disputes, canReport } = useDisputes({ subject, subjectId });
  return (
    <Stack>
      {disputes.map((dispute) => (
        <DisputePanel key={dispute.id} dispute={dispute} subject={subject} />
      ))}
      {canReport && (
        <ActionButton
          kind="quiet"
          icon="outlined-flag"
          label={t('disputes.title')}
          onPress={() => navigation.navigate('ReportProblem', { subject, subjectId })}
        />
      )}
    </Stack>
  );
}
