import { CODE_DIGITS, CODE_MINUTES } from '@eight-bells/contract/accounts/credentials';
import { useMutation } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { showFailureNotice, showNotice } from '../../ui/notice';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import type { FieldProps } from '../../ui/useField';

interface CodeFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> {
  onResend: () => Promise<unknown>;
  onSubmitEditing?: () => unknown;
}

export function CodeField<Values extends FieldValues, Output>({
  onResend,
  ...field
}: CodeFieldProps<Values, Output>) {
  const resend = useMutation({
    mutationFn: () => onResend(),
    onSuccess: () => showNotice({ tone: 'success', text: t('accounts.code.resent') }),
    onError: showFailureNotice,
  });
  return (
    <Stack gap="sm">
      <TextField
        {...field}
        autoFocus
        preset="code"
        label={t('accounts.code.label')}
        hint={t('accounts.code.hint', { digits: CODE_DIGITS, minutes: CODE_MINUTES })}
      />
      <ActionButton
        kind="quiet"
        icon="refresh"
        label={t('accounts.code.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Stack>
  );
}
