import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { Agreement } from '../../features/accounts/Agreement';
import { NewPasswordField } from '../../features/accounts/NewPasswordField';
import { SignInPage } from '../../features/accounts/SignInPage';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { beginSession } from '../../store/signIn';
import { TextField } from '../../ui/TextField';
import { TextLink } from '../../ui/TextLink';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const signUp = useWrite(accountRoutes.signUp, { onSuccess: beginSession });
  const { control, submit } = useSchemaForm(accountRoutes.signUp.body, { name: '', email: '', password: '' });
  const send = submit((body) => signUp.mutateAsync({ body }));
  return (
    <SignInPage
      title={t('accounts.signUp.title')}
      heading={t('accounts.signUp.heading')}
      body={t('accounts.signUp.body')}
      aside={
        <TextLink centered label={t('accounts.signUp.signIn')} onPress={() => navigation.popTo('SignIn')} />
      }
      action={<SubmitButton control={control} label={t('accounts.signUp.submit')} onPress={send} />}
    >
      <TextField control={control} name="name" label={t('accounts.field.name')} preset="name" />
      <TextField
        control={control}
        name="email"
        label={t('accounts.field.email')}
        preset="email"
        textContentType="username"
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('accounts.field.password')}
        onSubmitEditing={send}
      />
      <Agreement />
    </SignInPage>
  );
}
