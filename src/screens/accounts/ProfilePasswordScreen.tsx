import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { NewPasswordField } from '../../features/accounts/NewPasswordField';
import { showSaved } from '../../features/accounts/showSaved';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useLeaveWhenSaved } from '../../features/accounts/useLeaveWhenSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { Page } from '../../ui/Page';
import { TextField } from '../../ui/TextField';
import { Words } from '../../ui/Words';

export function ProfilePasswordScreen() {
  const hasPassword = useUser()?.hasPassword;
  const save = useWrite(accountRoutes.changePassword);
  const { control, submit, formState } = useSchemaForm(accountRoutes.changePassword.body, {
    currentPassword: '',
    password: '',
  });
  const leave = useLeaveWhenSaved(formState.isDirty);
  const send = submit(async (body) => {
    showSaved(await save.mutateAsync({ body }), t('profile.password.saved'));
    leave();
  });
  return (
    <Page
      title={t(hasPassword ? 'profile.password.change' : 'profile.password.set')}
      footer={<SubmitButton control={control} label={t('profile.save')} onPress={send} />}
    >
      {hasPassword && (
        <TextField
          control={control}
          name="currentPassword"
          label={t('accounts.field.currentPassword')}
          hint={t('profile.password.forgotten')}
          preset="password"
        />
      )}
      <NewPasswordField
        control={control}
        name="password"
        label={t('accounts.field.newPassword')}
        onSubmitEditing={send}
      />
      <Words kind="detail" tone="soft">
        {t('accounts.reset.otherDevices')}
      </Words>
    </Page>
  );
}
