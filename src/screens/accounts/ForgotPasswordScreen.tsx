import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { SignInPage } from '../../features/accounts/SignInPage';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { TextField } from '../../ui/TextField';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const request = useWrite(accountRoutes.requestResetCode, {
    onSuccess: (_, { body }) => navigation.navigate('ResetPassword', body),
  });
  const { control, submit } = useSchemaForm(accountRoutes.requestResetCode.body, route.params);
  const send = submit((body) => request.mutateAsync({ body }));
  return (
    <SignInPage
      title={t('accounts.reset.title')}
      heading={t('accounts.reset.heading')}
      body={t('accounts.reset.body')}
      action={<SubmitButton control={control} label={t('accounts.code.mailMe')} onPress={send} />}
    >
      <TextField
        control={control}
        name="email"
        label={t('accounts.field.email')}
        preset="email"
        onSubmitEditing={send}
      />
    </SignInPage>
  );
}
