import type { BoatInput } from '@eight-bells/contract/boats/boat';
import type { Position } from '@eight-bells/contract/core/wire';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { t } from '../../i18n/t';
import { confirmDiscard } from '../../ui/confirmDiscard';
import { StatusPanel } from '../../ui/StatusPanel';
import { type FormStep, FormStepPage } from '../steps/FormStepPage';
import { BasicsFields } from './BasicsFields';
import { updateBoatDraft, useBoatDraft } from './boatDrafts';
import {
  type BoatFormValues,
  type BoatSection,
  buildListing,
  clearDistantMeetingPin,
  getPin,
  SECTION_SCHEMAS,
} from './boatForm';
import { BoatPhotosField } from './BoatPhotosField';
import { ComfortFields } from './ComfortFields';
import { DepartureFields, validateDeparture } from './DepartureFields';
import { MeetingPointFields } from './MeetingPointFields';
import { PricingFields } from './PricingFields';
import { useIsUploadingPhoto } from './usePhotoUpload';
import { WhatToBringFields } from './WhatToBringFields';

type SectionValues = BoatFormValues[BoatSection];

const SECTION_FIELDS: Record<BoatSection, ComponentType<{ draftKey: string; departurePin?: Position }>> = {
  basics: BasicsFields,
  photos: BoatPhotosField,
  comfort: ComfortFields,
  pricing: PricingFields,
  departure: DepartureFields,
  meeting: MeetingPointFields,
  packing: WhatToBringFields,
};

const buildStep = (section: BoatSection): FormStep<SectionValues> => ({
  title: t(`boats.${section}.title`),
  intro: t(`boats.${section}.intro`),
  schema: SECTION_SCHEMAS[section],
});

interface BoatEditorProps {
  title: string;
  /** Every edit is persisted under this key. The caller clears the draft. */
  draftKey: string;
  sections: readonly BoatSection[];
  initialValues: BoatFormValues;
  saveLabel: string;
  onSave: (listing: BoatInput) => Promise<void>;
}

/** Steps through `sections`, then passes the complete listing to `onSave`. */
export function BoatEditor({ title, draftKey, sections, initialValues, saveLabel, onSave }: BoatEditorProps) {
  const navigation = useNavigation();
  const isUploadingPhoto = useIsUploadingPhoto();
  const { changes, stepIndex } = useBoatDraft(draftKey);
  const section = sections[stepIndex] ?? 'basics';
  const SectionFields = SECTION_FIELDS[section];
  const isLastStep = stepIndex === sections.length - 1;
  const values = clearDistantMeetingPin({ ...initialValues, ...changes });
  const hasChangedHarbor = initialValues.departure.lat !== null && changes.departure !== undefined;

  function recordChange(sectionValues: SectionValues): void {
    const { [section]: previousValues, ...otherChanges } = changes;
    const isUnchanged = JSON.stringify(sectionValues) === JSON.stringify(initialValues[section]);
    updateBoatDraft(draftKey, {
      changes: isUnchanged ? otherChanges : { ...otherChanges, [section]: sectionValues },
    });
  }

  async function submitSection(): Promise<void> {
    if (section === 'departure') await validateDeparture(values.departure);
    if (isLastStep) await onSave(buildListing(values));
    else updateBoatDraft(draftKey, { stepIndex: stepIndex + 1 });
  }

  async function showPreviousSection(): Promise<void> {
    // An upload that finishes after its section has unmounted never reaches the draft.
    if (isUploadingPhoto && !(await confirmDiscard())) return;
    updateBoatDraft(draftKey, { stepIndex: stepIndex - 1 });
  }

  return (
    <FormStepPage
      key={section}
      pageTitle={title}
      step={buildStep(section)}
      stepIndex={stepIndex}
      stepCount={sections.length}
      defaultValues={values[section]}
      submitLabel={isLastStep ? saveLabel : t('boats.form.continue')}
      isSubmitDisabled={isUploadingPhoto}
      onChange={recordChange}
      onSubmit={submitSection}
      onPreviousStep={showPreviousSection}
      onExit={() => navigation.goBack()}
    >
      {section === 'meeting' && hasChangedHarbor && (
        <StatusPanel tone="caution" body={t('boats.meeting.harborChanged')} />
      )}
      <SectionFields draftKey={draftKey} departurePin={getPin(values.departure)} />
    </FormStepPage>
  );
}
