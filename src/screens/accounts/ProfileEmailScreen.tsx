import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { useState } from 'react';
import { PresentContact } from '../../features/accounts/PresentContact';
import { ProofSheet } from '../../features/accounts/ProofSheet';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useLeaveWhenSaved } from '../../features/accounts/useLeaveWhenSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { Page } from '../../ui/Page';
import { TextField } from '../../ui/TextField';

export function ProfileEmailScreen() {
  const user = useUser();
  const [sent, setSent] = useState<{ email: string; currentPassword?: string }>();
  const request = useWrite(accountRoutes.requestEmailCode, { onSuccess: (_, { body }) => setSent(body) });
  const { control, submit, formState } = useSchemaForm(accountRoutes.requestEmailCode.body, {
    email: '',
    currentPassword: '',
  });
  const leave = useLeaveWhenSaved(formState.isDirty);
  const send = submit((body) => request.mutateAsync({ body }));
  return (
    <Page
      title={t('accounts.field.email')}
      footer={<SubmitButton control={control} label={t('accounts.continue')} onPress={send} />}
    >
      <PresentContact kind="email" />
      <TextField
        control={control}
        name="email"
        label={t(user?.email ? 'profile.email.next' : 'accounts.field.email')}
        hint={t('profile.email.why')}
        preset="email"
        {...(!user?.hasPassword && { onSubmitEditing: () => void send() })}
      />
      {user?.hasPassword && (
        <TextField
          control={control}
          name="currentPassword"
          label={t('accounts.field.currentPassword')}
          preset="password"
          onSubmitEditing={send}
        />
      )}
      {sent && (
        <ProofSheet
          kind="email"
          to={sent.email}
          onResend={() => request.mutateAsync({ body: sent })}
          onProved={leave}
          onClose={() => setSent(undefined)}
        />
      )}
    </Page>
  );
}
