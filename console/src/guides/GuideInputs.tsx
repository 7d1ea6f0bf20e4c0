import { Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { ArrayInput, SelectInput, SimpleFormIterator, TextInput } from 'react-admin';
import { buildChoices, SERVICE_LABELS } from '../ui/format';
import { StringInput } from '../ui/SchemaForm';
import { Section } from '../ui/Section';
import { LIST_TITLES, PART_LABELS, SOURCE_KIND_LABELS, STEP_LISTS } from './guideForm';

// By default a row's buttons appear only on hover, where a keyboard cannot reach them.
const ITERATOR_STYLES = {
  '& .RaSimpleFormIterator-line': { flexDirection: 'column', mb: 1.5 },
  '& .RaSimpleFormIterator-action': { visibility: 'visible', alignSelf: 'end', mt: -1.5, mb: 1 },
};

function ListSection({ title, source, children }: { title: string; source: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <ArrayInput source={source} label={false}>
        <SimpleFormIterator disableClear fullWidth sx={ITERATOR_STYLES}>
          {children}
        </SimpleFormIterator>
      </ArrayInput>
    </Section>
  );
}

export function GuideInputs({ stateInput }: { stateInput: ReactNode }) {
  return (
    <Stack spacing={2}>
      <Section title="Introduction">
        <div>
          {stateInput}
          <StringInput source="title" label="Title" />
          <StringInput source="summary" label="Summary" multiline />
          <StringInput source="minDistanceNote" label="Distance from shore" multiline />
        </div>
      </Section>
      {STEP_LISTS.map((source) => (
        <ListSection key={source} title={LIST_TITLES[source]} source={source}>
          <StringInput source="text" label="Step" multiline />
        </ListSection>
      ))}
      <ListSection title="Checklist items" source="checklistItems">
        <StringInput source="text" label="Item" multiline />
        <StringInput source="detail" label="Detail (optional)" multiline />
        <SelectInput
          source="part"
          label="When"
          choices={buildChoices(PART_LABELS)}
          defaultValue="before"
          isRequired
        />
        <SelectInput
          source="serviceType"
          label="Only for (optional)"
          choices={buildChoices(SERVICE_LABELS)}
          emptyText="Both services"
        />
      </ListSection>
      <ListSection title={LIST_TITLES.offices} source="offices">
        <StringInput source="text" label="Office" multiline />
      </ListSection>
      <ListSection title="Sources" source="sources">
        <StringInput source="title" label="Source" multiline />
        <TextInput source="url" label="Web address (optional)" type="url" size="medium" />
        <SelectInput
          source="kind"
          label="Kind"
          choices={buildChoices(SOURCE_KIND_LABELS)}
          defaultValue="agency"
          isRequired
        />
      </ListSection>
    </Stack>
  );
}
