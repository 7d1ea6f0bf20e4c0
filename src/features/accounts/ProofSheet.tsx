import { oneTimeCode } from '@eight-bells/contract/accounts/credentials';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { Sheet } from '../../ui/Sheet';
import { Words } from '../../ui/Words';
import { CodeField } from './CodeField';
import { CONTACT_KINDS, type ContactKind } from './contactKinds';
import { showSaved } from './showSaved';
import { SubmitButton } from './SubmitButton';

const codeForm = z.object({ code: oneTimeCode });

interface ProofSheetProps {
  kind: ContactKind;
  /** The address or number that a code has just gone to. */
  to: string;
  onResend: () => Promise<unknown>;
  onProved?: () => void;
  onClose: () => void;
}

export function ProofSheet({ kind, to, onResend, onProved, onClose }: ProofSheetProps) {
  const { format, prove } = CONTACT_KINDS[kind];
  const { control, submit } = useSchemaForm(codeForm, { code: '' }, { mode: 'onSubmit' });
  const send = submit(async ({ code }) => {
    showSaved(await prove(to, code), t(`accounts.prove.${kind}.done`));
    onClose();
    onProved?.();
  });
  return (
    <Sheet
      title={t(`accounts.prove.${kind}.title`)}
      onClose={onClose}
      footer={<SubmitButton control={control} label={t('accounts.prove.submit')} onPress={send} />}
    >
      <Words>{t('accounts.code.sentTo', { recipient: format(to) })}</Words>
      <CodeField control={control} name="code" onResend={onResend} onSubmitEditing={send} />
    </Sheet>
  );
}
