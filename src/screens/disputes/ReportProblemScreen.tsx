import { LIMITS } from '@eight-bells/contract/core/limits';
import { disputeRoutes } from '@eight-bells/contract/disputes/routes';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useLeaveWhenSaved } from '../../features/accounts/useLeaveWhenSaved';
import { DisputePanel } from '../../features/disputes/DisputePanel';
import { useDisputes } from '../../features/disputes/useDisputes';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { showNotice } from '../../ui/notice';
import { Page } from '../../ui/Page';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { Words } from '../../ui/Words';

const reportSchema = disputeRoutes.create.body.pick({ description: true });

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>) {
  const { subject, subjectId } = route.params;
  const { disputes, canReport } = useDisputes(route.params);
  const createDispute = useWrite(disputeRoutes.create, { refreshes: ['/disputes'] });
  const { control, submit, formState } = useSchemaForm(reportSchema, { description: '' });
  const leaveScreen = useLeaveWhenSaved(formState.isDirty);
  const sendReport = submit(async ({ description }) => {
    await createDispute.mutateAsync({ body: { subject, subjectId, description } });
    showNotice({ tone: 'success', text: t('disputes.sent') });
    leaveScreen();
  });
  // A dispute that loads after typing began must not unmount the typed text.
  const isFormVisible = canReport || formState.isDirty;

  return (
    <Page
      title={t('disputes.title')}
      footer={
        isFormVisible && <SubmitButton control={control} label={t('disputes.submit')} onPress={sendReport} />
      }
    >
      {disputes.map((dispute) => (
        <DisputePanel key={dispute.id} dispute={dispute} subject={subject} />
      ))}
      {isFormVisible && (
        <>
          <Stack gap="sm">
            <SectionTitle title={t('disputes.heading')} />
            <Words tone="soft">{t(`disputes.intro.${subject}`)}</Words>
          </Stack>
          <TextField
            control={control}
            name="description"
            label={t('disputes.description')}
            hint={t('disputes.descriptionHint')}
            preset="multiline"
            limit={LIMITS.noteLength}
          />
        </>
      )}
    </Page>
  );
}
