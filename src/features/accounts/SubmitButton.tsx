import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { type Action, ActionButton } from '../../ui/ActionButton';
import { FormError } from '../../ui/FormError';

/** A form's main button, under the reason that its last try failed. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...action
}: Action & { control: Control<Values, unknown, Output> }) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError error={errors.root} />
      <ActionButton {...action} busy={isSubmitting} />
    </>
  );
}
