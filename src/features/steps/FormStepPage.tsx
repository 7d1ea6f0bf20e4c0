import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type DefaultValues, type FieldValues, FormProvider } from 'react-hook-form';
import type { z } from 'zod';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { FormError } from '../../ui/FormError';
import { IconButton } from '../../ui/IconButton';
import { Page } from '../../ui/Page';
import { StepHeading } from './StepHeading';

export interface FormStep<Values> {
  title: string;
  intro: string;
  schema: z.ZodType<unknown, Values>;
}

interface FormStepPageProps<Values> {
  pageTitle: string;
  step: FormStep<Values>;
  stepIndex: number;
  stepCount: number;
  defaultValues: Values;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Called with the unvalidated values after each edit. */
  onChange: (values: Values) => void;
  /** Called once the values pass `step.schema`. A rejection is shown on the form. */
  onSubmit: (values: Values) => unknown;
  onPreviousStep: () => void;
  onExit: () => void;
  /** The fields, which read the step's form from `useFormContext`. */
  children: ReactNode;
}

/** One page of a multi-step form. Give it a `key` per step: each step has its own form state. */
export function FormStepPage<Values extends FieldValues>({
  pageTitle,
  step,
  stepIndex,
  stepCount,
  defaultValues,
  submitLabel,
  isSubmitDisabled,
  onChange,
  onSubmit,
  onPreviousStep,
  onExit,
  children,
}: FormStepPageProps<Values>) {
  const form = useSchemaForm(step.schema, defaultValues as DefaultValues<Values>);
  const { subscribe, formState } = form;
  const isFirstStep = stepIndex === 0;
  const onBack = isFirstStep ? undefined : onPreviousStep;

  const reportChange = useEffectEvent(onChange);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => reportChange(values) }),
    [subscribe],
  );
  useAndroidBack(!isFirstStep, onPreviousStep);

  return (
    <Page
      title={pageTitle}
      onBack={onBack}
      actions={!isFirstStep && <IconButton icon="close" label={t('ui.close')} onPress={onExit} />}
      footer={
        <>
          <FormError error={formState.errors.root} />
          <ActionButton
            label={submitLabel}
            busy={formState.isSubmitting}
            disabled={isSubmitDisabled}
            onPress={form.submit(() => onSubmit(form.getValues()))}
          />
        </>
      }
    >
      <StepHeading title={step.title} intro={step.intro} stepIndex={stepIndex} stepCount={stepCount} />
      <FormProvider {...form}>{children}</FormProvider>
    </Page>
  );
}
