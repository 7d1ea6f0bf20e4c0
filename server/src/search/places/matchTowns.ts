import { gazetteer, type Town } from './gazetteer';
import type { Reading } from './readPlaceText';

/** Orders towns that fit the text equally well: lowest first. Size settles what this leaves level. */
export type TieBreak = (town: Town) => number;

interface Match {
  town: Town;
  /** 0 for the exact name, 1 for its beginning, then the same two for each slip. */
  misfit: number;
  standing: number;
}

// One slip would turn a very short name into too many others.
const slipsAllowedIn = ({ length }: string) => (length < 4 ? 0 : length < 6 ? 1 : 2);

const byRank = (a: Match, b: Match) =>
  a.misfit - b.misfit || a.standing - b.standing || a.town.sizeRank - b.town.sizeRank;

function bestMatches(readings: Reading[], allowed: number, tieBreak: TieBreak, limit: number): Match[] {
  let best: Match[] = [];
  for (const { name, states } of readings) {
    gazetteer().names.search(name, Math.min(allowed, slipsAllowedIn(name)), (town, slips, whole) => {
      if (states && !states.includes(town.state)) return;
      const match = { town, misfit: slips * 2 + (whole ? 0 : 1), standing: tieBreak(town) };
      const toBeat = best.find((held) => held.town === town) ?? best[limit - 1];
      if (toBeat && byRank(match, toBeat) >= 0) return;
      best = [...best.filter((held) => held !== toBeat), match].sort(byRank);
    });
  }
  return best;
}

/** The towns that best fit any of the readings. The wider, slower searches run only when needed. */
export function matchTowns(readings: Reading[], tieBreak: TieBreak, limit: number): Match[] {
  let matches = bestMatches(readings, 0, tieBreak, limit);
  // A slip can spell some other town, so near misses fill whatever room is left.
  if (matches.length < limit) matches = bestMatches(readings, 1, tieBreak, limit);
  if (matches.length === 0) matches = bestMatches(readings, 2, tieBreak, limit);
  return matches;
}
