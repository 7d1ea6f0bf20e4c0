import type { GuideDetail } from '@eight-bells/contract/console/records';
import { guideCode, guideContent } from '@eight-bells/contract/guides/guide';
import { z } from 'zod';

export const LIST_TITLES = {
  permitSteps: 'Permit steps for ashes',
  burialSteps: 'For a full-body burial',
  travelSteps: 'Traveling with ashes',
  offices: 'Who to ask',
};
export const STEP_LISTS = ['permitSteps', 'burialSteps', 'travelSteps'] as const;
export const PART_LABELS = { before: 'Before you travel', day: 'On the day', after: 'Afterward' };
export const SOURCE_KIND_LABELS = {
  law: 'Text of the law',
  agency: 'Government page',
  secondary: 'Unofficial source',
};

/** react-hook-form's field arrays hold only objects, so the form wraps each string as `{ text }`. */
function buildListSchema(list: z.ZodArray<z.ZodString>) {
  return z
    .array(z.object({ text: list.element }))
    .transform((items) => items.map(({ text }) => text))
    .pipe(list);
}

const wrapStrings = (strings: string[]) => strings.map((text) => ({ text }));

export const guideSchema = guideContent.extend({
  stateCode: guideCode,
  permitSteps: buildListSchema(guideContent.shape.permitSteps),
  burialSteps: buildListSchema(guideContent.shape.burialSteps.unwrap()),
  travelSteps: buildListSchema(guideContent.shape.travelSteps.unwrap()),
  offices: buildListSchema(guideContent.shape.offices),
});
export type GuideFormValues = z.input<typeof guideSchema>;

export function buildFormValues(guide?: GuideDetail): GuideFormValues {
  return {
    stateCode: guide?.id ?? '',
    title: guide?.title ?? '',
    summary: guide?.summary ?? '',
    minDistanceNote: guide?.minDistanceNote ?? '',
    permitSteps: wrapStrings(guide?.permitSteps ?? ['']),
    burialSteps: wrapStrings(guide?.burialSteps ?? []),
    travelSteps: wrapStrings(guide?.travelSteps ?? []),
    offices: wrapStrings(guide?.offices ?? ['']),
    checklistItems: guide?.checklistItems ?? [],
    sources: guide?.sources ?? [{ kind: 'agency', title: '', url: null }],
  };
}
