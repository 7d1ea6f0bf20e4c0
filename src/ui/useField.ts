import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { wordProblem } from '../i18n/t';
import type { FieldWording } from './FieldFrame';

/** `Output` is what the form's schema makes of the typed `Values`. */
export interface FieldProps<Values extends FieldValues, Output> extends FieldWording {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds a control to its form, and words the field's problem. */
export function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const value: unknown = field.value;
  return {
    value,
    onChange: (next: unknown) => field.onChange(next),
    onBlur: field.onBlur,
    attach: field.ref,
    error: fieldState.error && wordProblem(fieldState.error.message ?? ''),
  };
}
