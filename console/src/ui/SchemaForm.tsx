import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button } from '@mui/material';
import type { ReactNode } from 'react';
import { Form, TextInput, type TextInputProps } from 'react-admin';
import { type FieldValues, useFormState } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../api/client';

export interface SchemaFormProps<Values> {
  schema: z.ZodType<Values, FieldValues>;
  defaultValues?: FieldValues;
  onSubmit: (values: Values) => Promise<unknown>;
  warnWhenUnsavedChanges?: boolean;
  children?: ReactNode;
}

/** Validates with `schema`, and keeps the input when `onSubmit` rejects with an `ApiError`. */
export function SchemaForm<Values extends FieldValues>({
  schema,
  onSubmit,
  children,
  ...formProps
}: SchemaFormProps<Values>) {
  async function handleSubmit(values: FieldValues) {
    try {
      await onSubmit(values as Values);
      return undefined;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { root: { serverError: error.message } };
    }
  }
  return (
    <Form
      {...formProps}
      noValidate
      disableInvalidFormNotification
      resolver={zodResolver(schema)}
      onSubmit={handleSubmit}
    >
      {children}
    </Form>
  );
}

export function FormError() {
  const message = useFormState().errors.root?.serverError?.message;
  return message ? <Alert severity="error">{message}</Alert> : null;
}

export function SubmitButton({ label }: { label: string }) {
  const { isSubmitting } = useFormState();
  return (
    <Button type="submit" variant="contained" loading={isSubmitting}>
      {label}
    </Button>
  );
}

/** A text input whose empty value is '' rather than react-admin's null. */
export function StringInput(props: TextInputProps) {
  return <TextInput size="medium" defaultValue="" parse={(value: string) => value} {...props} />;
}
