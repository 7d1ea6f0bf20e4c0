import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormProps,
} from 'react-hook-form';
import type { z } from 'zod';
import { CallFailure } from '../services/callFailure';
import { describeFailure } from '../services/failure';
import { reportError } from '../services/runtime';

/**
 * A react-hook-form form that the schema checks. A field's message is a problem such as `too_long:1000`,
 * whether the schema or the server found it; `errors.root.message` is a sentence.
 */
export function useSchemaForm<Typed extends FieldValues, Cleaned>(
  schema: z.ZodType<Cleaned, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  { mode = 'onTouched' }: Pick<UseFormProps, 'mode'> = {},
) {
  const form = useForm<Typed, unknown, Cleaned>({ resolver: zodResolver(schema), defaultValues, mode });

  function showFailure(error: unknown): void {
    if (!(error instanceof CallFailure)) reportError(error);
    const problems = Object.entries(error instanceof CallFailure ? error.fields : {});
    const ours = problems.filter(([field]) => get(form.getValues(), field) !== undefined);
    ours.forEach(([field, message], index) =>
      form.setError(field as Path<Typed>, { type: 'server', message }, { shouldFocus: index === 0 }),
    );
    if (ours.length === 0) form.setError('root', { type: 'server', message: describeFailure(error) });
  }

  /** Makes the handler for the form's button. `send` gets the cleaned values, and may throw. */
  const submit = (send: (values: Cleaned) => unknown) => () =>
    form.handleSubmit(async (values) => {
      try {
        await send(values);
      } catch (error) {
        showFailure(error);
      }
    })();

  return { ...form, submit };
}
