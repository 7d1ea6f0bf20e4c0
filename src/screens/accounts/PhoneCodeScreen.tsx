import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { useState } from 'react';
import { z } from 'zod';
import { Agreement } from '../../features/accounts/Agreement';
import { CodeField } from '../../features/accounts/CodeField';
import { SignInPage } from '../../features/accounts/SignInPage';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { refusalCode } from '../../services/callFailure';
import { beginSession } from '../../store/signIn';
import { TextField } from '../../ui/TextField';

const withName = accountRoutes.signInByCode.body.required();
const withoutName = withName.extend({ name: z.string() });

export function PhoneCodeScreen({ route }: ScreenProps<'PhoneCode'>) {
  const { phone } = route.params;
  const [asksName, setAsksName] = useState(false);
  const request = useWrite(accountRoutes.requestSignInCode);
  const signIn = useWrite(accountRoutes.signInByCode, {
    onSuccess: beginSession,
    onError: (error) => {
      if (refusalCode(error) === 'code_expired' || refusalCode(error) === 'code_wrong') setAsksName(false);
    },
  });
  const { control, submit } = useSchemaForm(
    asksName ? withName : withoutName,
    { phone, code: '', name: '' },
    { mode: 'onSubmit' },
  );
  const send = submit(({ name, ...proof }) =>
    signIn.mutateAsync({ body: asksName ? { ...proof, name } : proof }).catch((error: unknown) => {
      if (refusalCode(error) !== 'name_needed') throw error;
      setAsksName(true);
    }),
  );

  return (
    <SignInPage
      title={t('accounts.byPhone.title')}
      heading={t(asksName ? 'accounts.byPhone.nameHeading' : 'accounts.byPhone.codeHeading')}
      body={
        asksName
          ? t('accounts.byPhone.nameBody')
          : t('accounts.code.sentTo', { recipient: formatPhone(phone) })
      }
      action={
        <SubmitButton
          control={control}
          label={t(asksName ? 'accounts.signUp.submit' : 'accounts.continue')}
          onPress={send}
        />
      }
    >
      {asksName ? (
        <>
          <TextField
            autoFocus
            control={control}
            name="name"
            label={t('accounts.field.name')}
            preset="name"
            onSubmitEditing={send}
          />
          <Agreement />
        </>
      ) : (
        <CodeField
          control={control}
          name="code"
          onResend={() => request.mutateAsync({ body: { phone } })}
          onSubmitEditing={send}
        />
      )}
    </SignInPage>
  );
}
