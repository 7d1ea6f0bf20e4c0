import type { Position } from '@eight-bells/contract/core/wire';
import { milesBetween } from '@eight-bells/contract/search/distance';
import type { Town } from './gazetteer';
import { matchTowns } from './matchTowns';
import { readPlaceText } from './readPlaceText';

/** The town that a name most likely means. Of several with one name, the nearest to `near`, or the largest. */
export const findPlace = (text: string, near?: Position): Town | undefined =>
  matchTowns(readPlaceText(text).readings, (town) => (near ? milesBetween(near, town) : 0), 1)[0]?.town;
