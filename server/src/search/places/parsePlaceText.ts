import { STATE_NAMES } from '@eight-bells/contract/core/states';
import { indexNames } from './nameIndex';
import { buildNameKey, tokenizeName } from './spelling';

/** One way to split the input into a town name and a state. */
export interface TownQuery {
  name: string;
  /** Undefined when the input names no state. A partial state name can match several. */
  states?: string[];
}

export interface StateMatch {
  code: string;
  /** `approximate` is an unambiguous prefix of the state's name, or the name with one typo. */
  kind: 'name' | 'code' | 'approximate';
}

interface ParsedPlaceText {
  /** A ZIP code or a prefix of one. */
  zip?: string;
  /** Defined when the whole input is a state. */
  state?: StateMatch;
  townQueries: TownQuery[];
}

const MAX_STATE_WORD_COUNT = 3;
const MIN_STATE_PREFIX_LENGTH = 4;
const MIN_MISSPELLED_STATE_LENGTH = 5;
const COUNTRY_SUFFIX = / (usa?|u s( a)?|united states( of america)?)$/;
const ZIP_SUFFIX = /(?:^|(?<=\D))(\d{5})(?: ?\d{1,4})?$|^(\d{3,4})$/;
const LEADING_QUALIFIERS =
  /^((boats?|near|in|at|off|around|from|the|(port|city|state|coast) of|southern|northern) )+/;
const TRAILING_QUALIFIERS = /( (area|bay|coast|harbou?r|marina|pier|port|state))+$/;
const DIRECTIONS = new Map(Object.entries({ n: 'north', s: 'south', e: 'east', w: 'west' }));

// Aliases that are not a prefix of the state's name.
const STATE_ALIASES = {
  fla: 'FL',
  penna: 'PA',
  wva: 'WV',
  usvi: 'VI',
  socal: 'CA',
  norcal: 'CA',
  jersey: 'NJ',
  washingtonstate: 'WA',
};

const stateNames = Object.entries(STATE_NAMES).map(([code, name]): [string, string] => [
  buildNameKey(name),
  code,
]);
const STATE_INDEX = indexNames(stateNames);
const STATE_CODES = new Map([
  ...stateNames,
  ...Object.keys(STATE_NAMES).map((code) => [code.toLowerCase(), code] as const),
  ...Object.entries(STATE_ALIASES),
]);

function findStateCandidates(key: string) {
  const candidates: { code: string; editDistance: number; isWholeName: boolean }[] = [];
  const maxEditDistance = key.length < MIN_MISSPELLED_STATE_LENGTH ? 0 : 1;
  STATE_INDEX.search(key, maxEditDistance, (code, editDistance, isWholeName) =>
    candidates.push({ code, editDistance, isWholeName }),
  );
  return candidates;
}

function matchState(key: string): StateMatch | undefined {
  const exactCode = STATE_CODES.get(key);
  if (exactCode) return { code: exactCode, kind: key.length > 2 ? 'name' : 'code' };
  if (key.length < MIN_STATE_PREFIX_LENGTH) return undefined;

  const candidates = findStateCandidates(key).filter(
    (match) => match.isWholeName || match.editDistance === 0,
  );
  const [code, otherCode] = new Set(candidates.map((match) => match.code));
  return code && !otherCode ? { code, kind: 'approximate' } : undefined;
}

function buildTownQueries(words: string[]): TownQuery[] {
  const queries: TownQuery[] = words.length > 0 ? [{ name: words.join('') }] : [];
  for (
    let splitIndex = Math.max(1, words.length - MAX_STATE_WORD_COUNT);
    splitIndex < words.length;
    splitIndex++
  ) {
    const stateKey = words.slice(splitIndex).join('');
    const exactCode = STATE_CODES.get(stateKey);
    const states = exactCode ? [exactCode] : findStateCandidates(stateKey).map(({ code }) => code);
    if (states.length > 0) queries.push({ name: words.slice(0, splitIndex).join(''), states });
  }
  return queries;
}

export function parsePlaceText(text: string): ParsedPlaceText {
  const normalized = tokenizeName(text).join(' ').replace(COUNTRY_SUFFIX, '');
  const [, fullZip, zipPrefix] = ZIP_SUFFIX.exec(normalized) ?? [];
  const typedWords = normalized.match(/\S+/g)?.filter((word) => !/^\d+$/.test(word)) ?? [];

  // "N Myrtle Beach" starts with a direction, but "N.Y.C." and "W. Va." do not.
  const [firstWord = '', secondWord = ''] = typedWords;
  const direction =
    secondWord.length > 1 && !STATE_CODES.has(typedWords.join('')) && DIRECTIONS.get(firstWord);
  const words = direction ? typedWords.with(0, direction) : typedWords;

  return {
    zip: fullZip ?? zipPrefix,
    state: matchState(words.join('')),
    townQueries: buildTownQueries(words),
  };
}

/** Returns "boston" for "near Boston Harbor", or undefined when `text` has no such qualifier. */
export function stripQualifiers(text: string): string | undefined {
  const normalized = tokenizeName(text).join(' ');
  const stripped = normalized.replace(LEADING_QUALIFIERS, '').replace(TRAILING_QUALIFIERS, '');
  return stripped === normalized ? undefined : stripped;
}
