import { GENERAL_GUIDE_CODE, type GuideInput } from '@eight-bells/contract/guides/guide';
import { GENERAL_GUIDE } from './general';
import { GREAT_LAKES_GUIDES } from './greatLakes';
import { GULF_GUIDES } from './gulf';
import { MID_ATLANTIC_GUIDES } from './midAtlantic';
import { NEW_ENGLAND_GUIDES } from './newEngland';
import { PACIFIC_GUIDES } from './pacific';
import { SOUTHEAST_GUIDES } from './southeast';

export interface GuideEdition {
  updatedAt: Date;
  guides: Record<string, GuideInput>;
}

/** Advance `updatedAt` with every content change. Only guides whose content differs take the new date. */
export const SHIPPED_EDITION: GuideEdition = {
  updatedAt: new Date('2027-01-08T12:00:00Z'),
  guides: {
    [GENERAL_GUIDE_CODE]: GENERAL_GUIDE,
    ...NEW_ENGLAND_GUIDES,
    ...MID_ATLANTIC_GUIDES,
    ...SOUTHEAST_GUIDES,
    ...GULF_GUIDES,
    ...PACIFIC_GUIDES,
    ...GREAT_LAKES_GUIDES,
  },
};
