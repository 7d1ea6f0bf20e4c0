import { z } from 'zod';
import { checklistItemText, checklistPart } from '../checklist/checklist';
import { STATE_NAMES } from '../core/states';
import { instant, serviceType } from '../core/wire';
import { line, paragraph } from '../input/text';

/** The `stateCode` of the guide that applies wherever a state has no guide of its own. */
export const GENERAL_GUIDE_CODE = 'US';

export const guideCode = z.enum([GENERAL_GUIDE_CODE, ...Object.keys(STATE_NAMES)]);

const sourceKind = z.enum(['law', 'agency', 'secondary']);

const steps = z.array(paragraph(800).min(1)).max(15);

/** The part of a guide that an operator edits. */
export const guideContent = z.object({
  title: line(80).min(1),
  summary: paragraph(600).min(1),
  minDistanceNote: paragraph(1000).min(1),
  permitSteps: steps.min(1),
  burialSteps: steps.default([]),
  travelSteps: steps.default([]),
  checklistItems: z
    .array(
      z.object({
        part: checklistPart,
        serviceType: serviceType.nullable().default(null),
        text: checklistItemText,
        detail: paragraph(400).default(''),
      }),
    )
    .max(30),
  offices: z.array(line(200).min(1)).min(1).max(6),
  sources: z
    .array(
      z.object({
        kind: sourceKind,
        title: line(200).min(1),
        url: line(500).pipe(z.httpUrl()).nullable().default(null),
      }),
    )
    .min(1)
    .max(30),
});
export type GuideContent = z.output<typeof guideContent>;
export type GuideInput = z.input<typeof guideContent>;

export const stateGuide = z.object({
  stateCode: z.string().describe('`US` identifies the general guide'),
  title: z.string(),
  summary: z.string(),
  minDistanceNote: z.string(),
  permitSteps: z.array(z.string()).describe('For an ash scattering'),
  burialSteps: z.array(z.string()).describe('For a full-body burial'),
  travelSteps: z.array(z.string()),
  dayChecklist: z.array(z.string()).describe("The guide's checklist items for the day of the trip"),
  offices: z.array(z.string()),
  sources: z.array(z.object({ kind: sourceKind, title: z.string(), url: z.string().nullable() })),
  updatedAt: instant,
});
export type StateGuide = z.infer<typeof stateGuide>;
export type GuideSource = StateGuide['sources'][number];
