import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { t } from '../../i18n/t';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { FieldPair } from './FieldPair';

export const EMPTY_ADDRESS = { line1: '', line2: '', city: '', state: '', zip: '' };

interface AddressFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The path of a `postalAddress` in the form's schema. */
  name: FieldPath<Values>;
}

export function AddressFields<Values extends FieldValues, Output>({
  control,
  name,
}: AddressFieldsProps<Values, Output>) {
  const bindField = (field: keyof typeof EMPTY_ADDRESS) => ({
    control,
    name: `${name}.${field}` as FieldPath<Values>,
    label: t(`payments.address.${field}`),
  });
  return (
    <Stack gap="lg">
      <TextField {...bindField('line1')} preset="addressLine1" />
      <TextField {...bindField('line2')} preset="addressLine2" optional />
      <TextField {...bindField('city')} preset="city" />
      <FieldPair>
        <TextField {...bindField('state')} preset="state" />
        <TextField {...bindField('zip')} preset="zip" />
      </FieldPair>
    </Stack>
  );
}
