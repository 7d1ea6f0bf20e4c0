import { useEffect } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { type Action, ActionButton } from '../../ui/ActionButton';
import { FormError } from '../../ui/FormError';

/**
 * A form's submit button, below the form's root error. The error and the keyboard are never shown together,
 * because in a footer on a small phone the two would cover the focused field.
 */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...action
}: Action & { control: Control<Values, unknown, Output> }) {
  const { errors, isSubmitting } = useFormState({ control });
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const hasRootError = Boolean(errors.root) && !isSubmitting;
  useEffect(() => {
    if (hasRootError) Keyboard.dismiss();
  }, [hasRootError]);
  return (
    <>
      {!isKeyboardVisible && <FormError error={errors.root} />}
      <ActionButton {...action} busy={isSubmitting} />
    </>
  );
}
