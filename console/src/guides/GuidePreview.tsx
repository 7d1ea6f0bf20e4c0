import { checklistPart } from '@eight-bells/contract/checklist/checklist';
import { Box, Typography } from '@mui/material';
import { useWatch } from 'react-hook-form';
import { SERVICE_LABELS } from '../ui/format';
import { Section } from '../ui/Section';
import { type GuideFormValues, LIST_TITLES, PART_LABELS, SOURCE_KIND_LABELS, STEP_LISTS } from './guideForm';

interface ListProps {
  title: string;
  items?: { text?: string; caption?: string }[];
  isOrdered?: boolean;
}

function PreviewList({ title, items = [], isOrdered }: ListProps) {
  if (items.length === 0) return null;
  return (
    <div>
      <Typography variant="h3">{title}</Typography>
      <Box component={isOrdered ? 'ol' : 'ul'} sx={{ m: 0, pl: 3 }}>
        {items.map(({ text, caption }, index) => (
          <Typography key={index} component="li" sx={{ mt: 1 }}>
            {text}
            {caption && (
              <Typography variant="body2" color="textSecondary">
                {caption}
              </Typography>
            )}
          </Typography>
        ))}
      </Box>
    </div>
  );
}

/** Renders the form's current, unpublished values. */
export function GuidePreview() {
  const guide = useWatch<GuideFormValues>();
  const checklistItems = guide.checklistItems?.map(({ part, text, detail, serviceType }) => ({
    part,
    text,
    caption: [serviceType && `${SERVICE_LABELS[serviceType]} only.`, detail].filter(Boolean).join(' '),
  }));
  const sources = guide.sources?.map(({ title, kind }) => ({
    text: title,
    caption: kind && SOURCE_KIND_LABELS[kind],
  }));

  return (
    <Box
      tabIndex={0}
      sx={{ position: 'sticky', top: 64, maxHeight: 'calc(100vh - 152px)', overflowY: 'auto' }}
    >
      <Section title="Preview">
        <Typography variant="h1" component="p">
          {guide.title || 'Untitled guide'}
        </Typography>
        <Typography>{guide.summary}</Typography>
        <div>
          <Typography variant="h3" gutterBottom>
            Distance from shore
          </Typography>
          <Typography>{guide.minDistanceNote}</Typography>
        </div>
        {STEP_LISTS.map((name) => (
          <PreviewList key={name} isOrdered title={LIST_TITLES[name]} items={guide[name]} />
        ))}
        {checklistPart.options.map((part) => (
          <PreviewList
            key={part}
            title={`Checklist: ${PART_LABELS[part].toLowerCase()}`}
            items={checklistItems?.filter((item) => item.part === part)}
          />
        ))}
        <PreviewList title={LIST_TITLES.offices} items={guide.offices} />
        <PreviewList title="Sources" items={sources} />
      </Section>
    </Box>
  );
}
