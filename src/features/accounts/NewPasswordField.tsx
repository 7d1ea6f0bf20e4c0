import { SHORTEST_PASSWORD } from '@eight-bells/contract/accounts/credentials';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n/t';
import { TextField } from '../../ui/TextField';
import type { FieldProps } from '../../ui/useField';

export function NewPasswordField<Values extends FieldValues, Output>(
  field: FieldProps<Values, Output> & { onSubmitEditing: () => unknown },
) {
  return (
    <TextField
      {...field}
      preset="newPassword"
      hint={t('accounts.field.passwordHint', { length: SHORTEST_PASSWORD })}
    />
  );
}
