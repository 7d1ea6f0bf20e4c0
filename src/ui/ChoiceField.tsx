import type { FieldValues } from 'react-hook-form';
import { type Choice, ChoiceGroup } from './ChoiceGroup';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...wording
}: FieldProps<Values, Output> & { options: readonly Choice<unknown>[] }) {
  const { value, onChange, attach, error } = useField(control, name);
  return (
    <FieldFrame {...wording} ref={attach} error={error}>
      <ChoiceGroup label={wording.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
