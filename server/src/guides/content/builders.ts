import type { ChecklistPart } from '@eight-bells/contract/checklist/checklist';
import type { GuideInput, GuideSource } from '@eight-bells/contract/guides/guide';
import { STANDARD_ITEMS } from '../../checklist/standardItems';

type GuideItem = GuideInput['checklistItems'][number];

export function citeLaw(title: string, url: string | null = null): GuideSource {
  return { kind: 'law', title, url };
}

export function citeAgency(title: string, url: string): GuideSource {
  return { kind: 'agency', title, url };
}

export function citeSecondary(title: string, url: string): GuideSource {
  return { kind: 'secondary', title, url };
}

export function createScatteringItem(part: ChecklistPart, text: string, detail = ''): GuideItem {
  return { part, serviceType: 'scattering', text, detail };
}

export function createBurialItem(part: ChecklistPart, text: string, detail = ''): GuideItem {
  return { part, serviceType: 'burial', text, detail };
}

export const NO_STATE_RULE_FOUND =
  'We found no state rule that requires a permit to scatter ashes at sea, or a filing afterward.';

export const UNCONFIRMED_OFFICE =
  'Your funeral director or the crematory. We could not confirm which state office answers questions about ashes.';

export const OCEAN_DISTANCE =
  'In the ocean, the federal rule requires at least 3 nautical miles from land, which is about 3.5 ordinary miles. The distance starts at the low-water mark, or at the charted line across the mouth of a bay or river.';

export const GREAT_LAKES_DISTANCE =
  'As we read it, the federal rule concerns the ocean, not the Great Lakes, so its 3 nautical miles and its 30-day report do not apply there.';

export const FEDERAL_MATERIALS_STEP =
  'Choose flowers and wreaths that break down readily in the sea. The federal permit does not cover plastic or metal ones, monuments, or the remains of a pet.';

export const FEDERAL_PREPARATION_STEP =
  'The body is prepared so that it sinks quickly and stays down. With no casket, the EPA advises a weighted shroud of natural fiber or sailcloth. The burial is reported to the EPA within 30 days.';

export const FEDERAL_SOURCES = [
  citeLaw('40 CFR 229.1, the federal permit for burial at sea'),
  citeAgency('EPA: Burial at Sea', 'https://www.epa.gov/ocean-dumping/burial-sea'),
];

export const OCEAN_DEFINITION_SOURCE = citeLaw('40 CFR 220.2(c), the definition of ocean waters');

/** The standard items for the day. A booking's checklist deduplicates them by text. */
export const BASIC_DAY_ITEMS: GuideItem[] = STANDARD_ITEMS.filter(({ part }) => part === 'day').map(
  ({ part, serviceType, text }) => ({ part, serviceType, text }),
);

const EPA_OFFICES = {
  1: 'Boston',
  2: 'New York',
  3: 'Philadelphia',
  4: 'Atlanta',
  6: 'Dallas',
  9: 'San Francisco',
  10: 'Seattle',
};

interface CoastalState extends Omit<GuideInput, 'minDistanceNote'> {
  epaRegion: keyof typeof EPA_OFFICES;
  burialSteps: string[];
  /** Follows the federal distance in `minDistanceNote`. */
  distanceNote?: string;
  /** Follows the federal depth, for a state that borders a 1,800-foot zone. */
  depthNote?: string;
}

/** Adds the federal rules to a coastal state's own. */
export function buildCoastalGuide({
  epaRegion,
  distanceNote = 'We found no state rule on distance.',
  depthNote = '',
  ...state
}: CoastalState): GuideInput {
  return {
    ...state,
    minDistanceNote: `${OCEAN_DISTANCE}\n\n${distanceNote}`,
    permitSteps: [
      ...state.permitSteps,
      FEDERAL_MATERIALS_STEP,
      'The federal permit for the ocean is already granted, so you do not apply for it. The trip is reported to the Environmental Protection Agency (EPA) within 30 days afterward. Decide with your captain which of you will file the report.',
    ],
    burialSteps: [
      ...state.burialSteps,
      `The federal rule requires at least 600 feet of water, as well as the distance from land. ${depthNote}`,
      FEDERAL_PREPARATION_STEP,
    ],
    checklistItems: [...state.checklistItems, ...BASIC_DAY_ITEMS],
    offices: [
      ...state.offices,
      `EPA Region ${epaRegion}, in ${EPA_OFFICES[epaRegion]}, about the federal report`,
    ],
    sources: [...state.sources, ...FEDERAL_SOURCES, citeLaw('40 CFR 1.7, the EPA’s regions')],
  };
}

type GreatLakesState = Pick<GuideInput, 'title' | 'summary' | 'permitSteps' | 'offices' | 'sources'> &
  Partial<Pick<GuideInput, 'burialSteps' | 'checklistItems'>>;

export function buildGreatLakesGuide({
  burialSteps = [],
  checklistItems = [],
  ...state
}: GreatLakesState): GuideInput {
  return {
    ...state,
    minDistanceNote: `We found no state rule on distance from shore.\n\n${GREAT_LAKES_DISTANCE}`,
    burialSteps: [
      'We found nothing that allows a full-body burial in the Great Lakes. For a burial in the ocean, read the guide for the state that the boat leaves from.',
      ...burialSteps,
    ],
    checklistItems: [...checklistItems, ...BASIC_DAY_ITEMS],
    sources: [...state.sources, ...FEDERAL_SOURCES, OCEAN_DEFINITION_SOURCE],
  };
}
