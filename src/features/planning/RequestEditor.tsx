import { LIMITS } from '@eight-bells/contract/core/limits';
import { formatDay } from '@eight-bells/contract/core/time';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import type { RequestFields } from '@eight-bells/contract/planning/request';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { CheckField } from '../../ui/CheckField';
import { ChoiceField } from '../../ui/ChoiceField';
import { FormError } from '../../ui/FormError';
import { Page } from '../../ui/Page';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { Words } from '../../ui/Words';
import { buildServiceOptions } from '../search/serviceOptions';
import { BoatDayField } from './BoatDayField';
import { IconLine } from './IconLine';
import { buildRequestSchema, type RequestFormValues } from './requestFormValues';

interface RequestEditorProps {
  title: string;
  submitLabel: string;
  draftKey: string;
  boat: { id: string; capacity: number; serviceTypes: ServiceType[] };
  defaultValues: RequestFormValues;
  /** A prefilled date that was dropped because the boat is not available on it. */
  unavailableDate?: string;
  /** Call `markSaved` before navigating away. A thrown error is shown in the form. */
  onSubmit: (fields: RequestFields, markSaved: () => void) => Promise<void>;
  /** Rendered above the fields. */
  children: ReactNode;
}

export function RequestEditor(props: RequestEditorProps) {
  const { title, submitLabel, draftKey, boat, defaultValues, unavailableDate, onSubmit, children } = props;
  const form = useSchemaForm(buildRequestSchema(boat.capacity), defaultValues, { mode: 'onChange' });
  const { control, submit, formState } = form;
  const clearDraft = useFormDraft(draftKey, form);
  const allowLeaving = useLeaveGuard(formState.isDirty, clearDraft);
  const date = useWatch({ control, name: 'date' });
  const hasGroupSizeError = formState.errors.groupSize !== undefined;

  const dateHint =
    unavailableDate && !date
      ? t('planning.form.dateUnavailable', { date: formatDay(unavailableDate, 'long') })
      : undefined;
  function markSaved(): void {
    clearDraft();
    allowLeaving();
  }

  const footer = (
    <>
      <FormError error={formState.errors.root} />
      {hasGroupSizeError && (
        <Words kind="detail" tone="soft" centered>
          {t('planning.form.checkGroupSize')}
        </Words>
      )}
      <ActionButton
        label={submitLabel}
        busy={formState.isSubmitting}
        disabled={hasGroupSizeError}
        onPress={submit((fields) => onSubmit(fields, markSaved))}
      />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      <Stack>{children}</Stack>
      <Stack gap="lg">
        <SectionTitle title={t('planning.form.tripSection')} />
        <Stack gap="none">
          <BoatDayField
            control={control}
            name="date"
            boatId={boat.id}
            label={t('planning.field.date')}
            hint={dateHint}
          />
          <CheckField control={control} name="flexibleDates" label={t('planning.form.flexibleDates')} />
        </Stack>
        <TextField
          control={control}
          name="groupSize"
          label={t('planning.field.groupSize')}
          hint={t('planning.form.groupSizeHint')}
          preset="count"
        />
        <ChoiceField
          control={control}
          name="serviceType"
          label={t('planning.field.service')}
          options={buildServiceOptions(boat.serviceTypes)}
        />
      </Stack>
      <Stack gap="lg">
        <SectionTitle title={t('planning.form.detailsSection')} />
        <TextField
          control={control}
          name="inMemoryOf"
          label={t('planning.form.inMemoryOf')}
          preset="title"
          optional
        />
        <TextField
          control={control}
          name="mobilityNeeds"
          label={t('planning.field.mobilityNeeds')}
          hint={t('planning.form.mobilityNeedsHint')}
          multiline
          optional
        />
        <TextField
          control={control}
          name="wishes"
          label={t('planning.field.wishes')}
          hint={t('planning.form.wishesHint')}
          preset="multiline"
          limit={LIMITS.wishesLength}
          optional
        />
        <IconLine icon="lock-outline" tone="soft" text={t('planning.nothingCharged')} />
      </Stack>
    </Page>
  );
}
