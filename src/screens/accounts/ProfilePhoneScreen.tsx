import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { useState } from 'react';
import { PresentContact } from '../../features/accounts/PresentContact';
import { ProofSheet } from '../../features/accounts/ProofSheet';
import { showSaved } from '../../features/accounts/showSaved';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { useLeaveWhenSaved } from '../../features/accounts/useLeaveWhenSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { refusalCode } from '../../services/callFailure';
import { useUser } from '../../store/session';
import { Page } from '../../ui/Page';
import { TextField } from '../../ui/TextField';
import { Words } from '../../ui/Words';

export function ProfilePhoneScreen() {
  const user = useUser();
  const [sent, setSent] = useState<{ phone: string }>();
  const request = useWrite(accountRoutes.requestPhoneCode, { onSuccess: (_, { body }) => setSent(body) });
  const saveUnproved = useWrite(accountRoutes.updateMe);
  const { control, submit, formState } = useSchemaForm(accountRoutes.requestPhoneCode.body, { phone: '' });
  const leave = useLeaveWhenSaved(formState.isDirty);
  const send = submit((body) =>
    request.mutateAsync({ body }).catch(async (error: unknown) => {
      // A server that sends no texts can prove no number, yet people must be able to call each other.
      if (refusalCode(error) !== 'texts_unavailable' || user?.phoneProved) throw error;
      showSaved(await saveUnproved.mutateAsync({ body }), t('profile.phone.savedForCalls'));
      leave();
    }),
  );
  return (
    <Page
      title={t('accounts.field.phone')}
      footer={<SubmitButton control={control} label={t('accounts.continue')} onPress={send} />}
    >
      <PresentContact kind="phone" />
      <TextField
        control={control}
        name="phone"
        label={t(user?.phone ? 'profile.phone.next' : 'accounts.field.phone')}
        hint={t('profile.phone.hint')}
        preset="phone"
        onSubmitEditing={send}
      />
      <Words kind="detail" tone="soft">
        {t('profile.phone.why')}
      </Words>
      {sent && (
        <ProofSheet
          kind="phone"
          to={sent.phone}
          onResend={() => request.mutateAsync({ body: sent })}
          onProved={leave}
          onClose={() => setSent(undefined)}
        />
      )}
    </Page>
  );
}
