import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { SignInPage } from '../../features/accounts/SignInPage';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { beginSession } from '../../store/signIn';
import { ActionButton } from '../../ui/ActionButton';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { TextLink } from '../../ui/TextLink';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const signIn = useWrite(accountRoutes.signIn, { onSuccess: beginSession });
  const { control, submit, getValues } = useSchemaForm(
    accountRoutes.signIn.body,
    { email: '', password: '' },
    { mode: 'onSubmit' },
  );
  const submitCredentials = submit((body) => signIn.mutateAsync({ body }));
  return (
    <SignInPage
      title={t('accounts.signIn.title')}
      heading={t('accounts.signIn.heading')}
      body={t('accounts.signIn.body')}
      aside={
        <TextLink
          centered
          label={t('accounts.signIn.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }
      action={
        <SubmitButton control={control} label={t('accounts.signIn.title')} onPress={submitCredentials} />
      }
      secondaryAction={
        <ActionButton
          kind="secondary"
          icon="smartphone"
          label={t('accounts.signIn.byPhone')}
          onPress={() => navigation.navigate('PhoneSignIn')}
        />
      }
    >
      <TextField
        control={control}
        name="email"
        label={t('accounts.field.email')}
        preset="email"
        textContentType="username"
      />
      <Stack gap="xs">
        <TextField
          control={control}
          name="password"
          label={t('accounts.field.password')}
          preset="password"
          onSubmitEditing={submitCredentials}
        />
        <TextLink
          label={t('accounts.signIn.forgot')}
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        />
      </Stack>
    </SignInPage>
  );
}
