import type { Place } from '@eight-bells/contract/search/place';
import type { Census } from './census';
import { gazetteer, type Town, zipAreasBeginning } from './places/gazetteer';
import { matchTowns, type TownMatch } from './places/matchTowns';
import { parsePlaceText, type StateMatch, stripQualifiers } from './places/parsePlaceText';

/** "New York" and "Washington" also mean major cities, but "Virginia" does not mean Virginia, Minnesota. */
const MAJOR_CITY_COUNT = 100;

function listLargestTowns(stateCode: string, limit: number): Town[] {
  const largestTowns: Town[] = [];
  for (const town of gazetteer().towns) {
    if (town.state === stateCode) largestTowns.push(town);
    if (largestTowns.length === limit) break;
  }
  return largestTowns;
}

/** Home cities of boats rank first, then towns with boats in range, then the rest. */
function getTownPriority(census: Census, town: Town): number {
  if (census.homes.has(town)) return 0;
  return census.boatsNear(town) > 0 ? 1 : 2;
}

/** Lists every city of `state` that has boats, even past `limit`, after the towns that outrank the state. */
function suggestForState(census: Census, state: StateMatch, matches: TownMatch[], limit: number): Town[] {
  const outranksState = ({ town, editDistance, isWholeName }: TownMatch) => {
    if (editDistance > 0) return false;
    const isMajorCity = town.sizeRank < MAJOR_CITY_COUNT;
    if (state.kind === 'approximate') return isWholeName || isMajorCity || census.homes.has(town);
    return isWholeName && isMajorCity;
  };
  const leadingTowns = new Set([
    ...matches.filter(outranksState).map(({ town }) => town),
    ...[...census.homes].filter((town) => town.state === state.code),
  ]);
  // A state code or a partial state name can also be the prefix of a town's name.
  const prefixMatches = state.kind === 'name' ? [] : matches.filter(({ editDistance }) => editDistance === 0);
  const towns = new Set([
    ...leadingTowns,
    ...prefixMatches.map(({ town }) => town),
    ...listLargestTowns(state.code, limit),
  ]);
  return [...towns].slice(0, Math.max(limit, leadingTowns.size));
}

/** Returns the places that `text` can refer to, best match first. */
export function suggestPlaces(census: Census, text: string, limit: number): Place[] {
  const { zip, state, townQueries } = parsePlaceText(text);
  const zipAreas = zip ? zipAreasBeginning(zip, limit) : [];
  if (zipAreas.length > 0) return zipAreas;

  const matches = matchTowns(townQueries, (town) => getTownPriority(census, town), limit);
  if (state) return suggestForState(census, state, matches, limit);

  // "Moro Bay" is one edit from Morro Bay. "Boston Harbor" is two from Benton Harbor, and means Boston.
  const hasCloseMatch = matches.some(({ editDistance }) => editDistance <= 1);
  const strippedText = hasCloseMatch ? undefined : stripQualifiers(text);
  const strippedMatches = strippedText ? suggestPlaces(census, strippedText, limit) : [];
  const places = new Set([...strippedMatches, ...matches.map(({ town }) => town)]);
  return [...places].slice(0, Math.max(limit, strippedMatches.length));
}
