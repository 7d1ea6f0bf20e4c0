import type { FieldValues } from 'react-hook-form';
import { CheckRow } from './CheckRow';
import { FieldAnchor } from './FieldAnchor';
import { FieldError } from './FieldError';
import { type FieldProps, useField } from './useField';

export function CheckField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { value, onChange, attach, error } = useField(control, name);
  return (
    <FieldAnchor ref={attach}>
      <CheckRow label={label} detail={hint} value={value === true} onChange={onChange} />
      <FieldError label={label} error={error} />
    </FieldAnchor>
  );
}
