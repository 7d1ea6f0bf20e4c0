import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { CodeField } from '../../features/accounts/CodeField';
import { NewPasswordField } from '../../features/accounts/NewPasswordField';
import { SignInPage } from '../../features/accounts/SignInPage';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { beginSession } from '../../store/signIn';
import { Words } from '../../ui/Words';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const request = useWrite(accountRoutes.requestResetCode);
  const reset = useWrite(accountRoutes.resetPassword, { onSuccess: beginSession });
  const { control, submit } = useSchemaForm(
    accountRoutes.resetPassword.body,
    { email, code: '', password: '' },
    { mode: 'onSubmit' },
  );
  const send = submit((body) => reset.mutateAsync({ body }));
  return (
    <SignInPage
      title={t('accounts.reset.title')}
      heading={t('accounts.reset.codeHeading')}
      body={t('accounts.reset.codeBody', { email })}
      action={<SubmitButton control={control} label={t('accounts.reset.submit')} onPress={send} />}
    >
      <CodeField control={control} name="code" onResend={() => request.mutateAsync({ body: { email } })} />
      <NewPasswordField
        control={control}
        name="password"
        label={t('accounts.field.newPassword')}
        onSubmitEditing={send}
      />
      <Words kind="detail" tone="soft">
        {t('accounts.reset.otherDevices')}
      </Words>
    </SignInPage>
  );
}
