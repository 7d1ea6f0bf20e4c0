import type { Position } from '@eight-bells/contract/core/wire';
import { milesBetween } from '@eight-bells/contract/search/distance';
import type { Town } from './gazetteer';
import { matchTowns } from './matchTowns';
import { parsePlaceText } from './parsePlaceText';

/** Returns the best match for `text`. Among towns of one name: the nearest to `near`, or else the largest. */
export const findPlace = (text: string, near?: Position): Town | undefined =>
  matchTowns(parsePlaceText(text).townQueries, (town) => (near ? milesBetween(near, town) : 0), 1)[0]?.town;
