import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { showSaved } from '../../features/accounts/showSaved';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useLeaveWhenSaved } from '../../features/accounts/useLeaveWhenSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { Page } from '../../ui/Page';
import { TextField } from '../../ui/TextField';

const nameForm = accountRoutes.updateMe.body.pick({ name: true }).required();

export function ProfileNameScreen() {
  const save = useWrite(accountRoutes.updateMe);
  const { control, submit, formState } = useSchemaForm(nameForm, { name: useUser()?.name });
  const leave = useLeaveWhenSaved(formState.isDirty);
  const send = submit(async (body) => {
    showSaved(await save.mutateAsync({ body }), t('profile.details.nameSaved'));
    leave();
  });
  return (
    <Page
      title={t('profile.details.name')}
      footer={<SubmitButton control={control} label={t('profile.save')} onPress={send} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('accounts.field.name')}
        hint={t('profile.details.nameHint')}
        preset="name"
        onSubmitEditing={send}
      />
    </Page>
  );
}
