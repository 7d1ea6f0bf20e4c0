import type { Place } from '@eight-bells/contract/search/place';
import type { Census } from './census';
import { gazetteer, type Town, zipAreasBeginning } from './places/gazetteer';
import { matchTowns } from './places/matchTowns';
import { readPlaceText } from './places/readPlaceText';

/** New York and Washington are well-known cities too. Virginia, Minnesota is not what "Virginia" means. */
const WELL_KNOWN_TOWNS = 100;

function largestTownsOf(state: string, limit: number): Town[] {
  const largest: Town[] = [];
  for (const town of gazetteer().towns) {
    if (town.state === state && largest.push(town) === limit) break;
  }
  return largest;
}

/** What typed text could mean, best first. A bare state lists all its cities with boats, even past `limit`. */
export function suggestPlaces(census: Census, text: string, limit: number): Place[] {
  const { zip, state, readings } = readPlaceText(text);
  const zipAreas = zip ? zipAreasBeginning(zip, limit) : [];
  if (zipAreas.length > 0) return zipAreas;

  const boatsLead = (town: Town) => (census.homes.has(town) ? 0 : census.boatsNear(town) > 0 ? 1 : 2);
  const matches = matchTowns(readings, boatsLead, limit);
  const towns = matches.map(({ town }) => town);
  if (!state) return towns;

  const namesakes = matches.filter(({ town, misfit }) => misfit === 0 && town.sizeRank < WELL_KNOWN_TOWNS);
  const leading = new Set([
    ...namesakes.map(({ town }) => town),
    ...[...census.homes].filter((town) => town.state === state.code),
  ]);
  // Two letters may as well be the start of a name.
  const others = state.spelledOut ? largestTownsOf(state.code, limit) : towns;
  return [...new Set([...leading, ...others])].slice(0, Math.max(limit, leading.size));
}
