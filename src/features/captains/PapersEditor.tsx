import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { t } from '../../i18n/t';
import { FormStepPage } from '../steps/FormStepPage';
import { clearPapersDraft, updateDraftValues, usePapersDraft } from './papersDraft';
import { ContactFields, InsuranceFields, LicenseFields } from './PapersFields';
import { papersForm, type PapersFormValues } from './papersForm';
import { PapersSummary } from './PapersSummary';
import { submitPapers } from './submitPapers';

const STEP_SCHEMAS = {
  contact: papersForm.pick({ phone: true }),
  license: papersForm.pick({ licenceNumber: true, licencePhotoUrl: true }),
  insurance: papersForm.pick({ insurer: true, policyNumber: true, policyExpiry: true, certificateUrl: true }),
  review: z.object({}),
};

export type PapersStepName = keyof typeof STEP_SCHEMAS;

/** A step's form holds only its own fields, so a server error on any other field shows above its button. */
const pickStepValues = (values: PapersFormValues, stepName: PapersStepName): Partial<PapersFormValues> =>
  Object.fromEntries(Object.entries(values).filter(([name]) => name in STEP_SCHEMAS[stepName].shape));

interface PapersEditorProps {
  title: string;
  stepNames: readonly PapersStepName[];
  /** The total shown by the step meter, where the caller adds steps after `stepNames`. */
  stepCount?: number;
  initialValues: PapersFormValues;
  /** Values that take precedence over the draft's. */
  fixedValues?: Partial<PapersFormValues>;
  onSubmitted: () => void;
}

/** Steps through the license and insurance form, persisting each edit to the draft, and submits it. */
export function PapersEditor({
  title,
  stepNames,
  stepCount = stepNames.length,
  initialValues,
  fixedValues,
  onSubmitted,
}: PapersEditorProps) {
  const navigation = useNavigation();
  const { values: draftValues, stepIndex } = usePapersDraft();
  const values = { ...initialValues, ...draftValues, ...fixedValues };
  const stepName = stepNames[stepIndex] ?? 'review';
  const isReviewStep = stepName === 'review';

  function advanceStep(stepValues: Partial<PapersFormValues>): void {
    // Unedited values are stored too, because `initialValues` may change before the draft is submitted.
    updateDraftValues(stepValues);
    usePapersDraft.setState({ stepIndex: stepIndex + 1 });
  }

  async function submitDraft(): Promise<void> {
    await submitPapers(values);
    onSubmitted();
    clearPapersDraft();
  }

  return (
    <FormStepPage<Partial<PapersFormValues>>
      key={stepName}
      pageTitle={title}
      step={{
        schema: STEP_SCHEMAS[stepName],
        title: t(`captains.${stepName}.title`),
        intro: t(`captains.${stepName}.intro`),
      }}
      stepIndex={stepIndex}
      stepCount={stepCount}
      defaultValues={pickStepValues(values, stepName)}
      submitLabel={t(isReviewStep ? 'captains.review.send' : 'captains.continue')}
      onChange={updateDraftValues}
      onSubmit={isReviewStep ? submitDraft : advanceStep}
      onPreviousStep={() => usePapersDraft.setState({ stepIndex: stepIndex - 1 })}
      onExit={() => navigation.goBack()}
    >
      {stepName === 'contact' && <ContactFields />}
      {stepName === 'license' && <LicenseFields />}
      {stepName === 'insurance' && <InsuranceFields />}
      {isReviewStep && <PapersSummary papers={values} />}
    </FormStepPage>
  );
}
