import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { SignInPage } from '../../features/accounts/SignInPage';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { TextField } from '../../ui/TextField';

export function PhoneSignInScreen({ navigation }: ScreenProps<'PhoneSignIn'>) {
  const request = useWrite(accountRoutes.requestSignInCode, {
    onSuccess: (_, { body }) => navigation.navigate('PhoneCode', body),
  });
  const { control, submit } = useSchemaForm(accountRoutes.requestSignInCode.body, { phone: '' });
  const send = submit((body) => request.mutateAsync({ body }));
  return (
    <SignInPage
      title={t('accounts.byPhone.title')}
      heading={t('accounts.byPhone.heading')}
      body={t('accounts.byPhone.body')}
      action={<SubmitButton control={control} label={t('accounts.code.textMe')} onPress={send} />}
    >
      <TextField
        control={control}
        name="phone"
        label={t('accounts.field.phone')}
        hint={t('accounts.field.phoneHint')}
        preset="phone"
        onSubmitEditing={send}
      />
    </SignInPage>
  );
}
