import type { GuideDetail, GuideSummary } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { STATE_NAMES } from '@eight-bells/contract/core/states';
import { SelectInput, useGetList, useNotify, useRedirect } from 'react-admin';
import type { z } from 'zod';
import { useAction } from '../api/hooks';
import { buildChoices } from '../ui/format';
import { LoadState } from '../ui/LoadState';
import { Columns, Page } from '../ui/Page';
import { RecordLoader } from '../ui/RecordLoader';
import { SaveBar } from '../ui/SaveBar';
import { SchemaForm } from '../ui/SchemaForm';
import { buildFormValues, guideSchema } from './guideForm';
import { GuideInputs } from './GuideInputs';
import { GuidePreview } from './GuidePreview';

/** Offers only the states without a guide, because publishing replaces an existing one. */
function StateInput() {
  const {
    data: guides,
    error,
    refetch,
  } = useGetList<GuideSummary>('guides', { pagination: { page: 1, perPage: LIMITS.pageSize } });
  if (!guides) return <LoadState error={error} refetch={refetch} />;
  const choices = buildChoices(STATE_NAMES).filter((state) => !guides.some(({ id }) => id === state.id));
  return <SelectInput source="stateCode" label="State" choices={choices} isRequired />;
}

function GuideForm({ guide }: { guide?: GuideDetail }) {
  const publishGuide = useAction(consoleRoutes.publishGuide);
  const notify = useNotify();
  const redirect = useRedirect();

  async function handleSubmit({ stateCode, ...body }: z.output<typeof guideSchema>) {
    await publishGuide({ params: { id: stateCode }, body });
    notify('The guide is published.', { type: 'success' });
    redirect('list', 'guides');
  }

  return (
    <Page title={guide?.title ?? 'Add a guide'}>
      <SchemaForm
        warnWhenUnsavedChanges
        schema={guideSchema}
        defaultValues={buildFormValues(guide)}
        onSubmit={handleSubmit}
      >
        <Columns>
          <GuideInputs stateInput={!guide && <StateInput />} />
          <GuidePreview />
        </Columns>
        <SaveBar label="Publish" hint="Families see your changes only after you publish." />
      </SchemaForm>
    </Page>
  );
}

export function GuideCreate() {
  return <GuideForm />;
}

export function GuideEdit() {
  return (
    <RecordLoader<GuideDetail> listLabel="Guides">{(guide) => <GuideForm guide={guide} />}</RecordLoader>
  );
}
