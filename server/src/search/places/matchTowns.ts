import { gazetteer, type Town } from './gazetteer';
import type { TownQuery } from './parsePlaceText';

/** Ranks towns that match the text equally well, lowest first. Population breaks the remaining ties. */
type GetPriority = (town: Town) => number;

export interface TownMatch {
  town: Town;
  editDistance: number;
  /** False when the text matches only a prefix of the name. */
  isWholeName: boolean;
  priority: number;
}

// A single edit turns a very short name into too many other names.
function getEditDistanceLimit(name: string): number {
  if (name.length < 4) return 0;
  return name.length < 6 ? 1 : 2;
}

const compareMatches = (a: TownMatch, b: TownMatch) =>
  a.editDistance - b.editDistance ||
  Number(b.isWholeName) - Number(a.isWholeName) ||
  a.priority - b.priority ||
  a.town.sizeRank - b.town.sizeRank;

function findBestMatches(
  queries: TownQuery[],
  maxEditDistance: number,
  getPriority: GetPriority,
  limit: number,
) {
  let bestMatches: TownMatch[] = [];
  for (const { name, states } of queries) {
    const allowedEdits = Math.min(maxEditDistance, getEditDistanceLimit(name));
    gazetteer().names.search(name, allowedEdits, (town, editDistance, isWholeName) => {
      if (states && !states.includes(town.state)) return;
      const match = { town, editDistance, isWholeName, priority: getPriority(town) };
      const replaced = bestMatches.find((other) => other.town === town) ?? bestMatches[limit - 1];
      if (replaced && compareMatches(match, replaced) >= 0) return;
      bestMatches = [...bestMatches.filter((other) => other !== replaced), match].sort(compareMatches);
    });
  }
  return bestMatches;
}

/** Returns the `limit` best matches for any of `queries`. The slower fuzzy passes run only when needed. */
export function matchTowns(queries: TownQuery[], getPriority: GetPriority, limit: number): TownMatch[] {
  let matches = findBestMatches(queries, 0, getPriority, limit);
  // A typo can spell another town's name exactly, so fuzzy matches fill the remaining slots.
  if (matches.length < limit) matches = findBestMatches(queries, 1, getPriority, limit);
  if (matches.length === 0) matches = findBestMatches(queries, 2, getPriority, limit);
  return matches;
}
