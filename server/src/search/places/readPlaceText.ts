import { STATE_NAMES } from '@eight-bells/contract/core/states';
import { indexNames } from './nameIndex';
import { keyOf, wordsOf } from './spelling';

/** One way to split typed text into a town's name and a state. */
export interface Reading {
  name: string;
  /** Left out where no state was typed. Half a state's name can mean several. */
  states?: string[];
}

interface PlaceText {
  /** A ZIP code, or the first digits of one. */
  zip?: string;
  /** Given where the whole text is a state. */
  state?: { code: string; spelledOut: boolean };
  readings: Reading[];
}

const LONGEST_STATE_WORDS = 3;
const SHORTEST_MISSPELLED_STATE = 5;
const COUNTRY = / (usa?|u s( a)?|united states( of america)?)$/;
const ZIP = /(?:^|(?<=\D))(\d{5})(?: ?\d{1,4})?$|^(\d{3,4})$/;
const COMPASS = new Map(Object.entries({ n: 'north', s: 'south', e: 'east', w: 'west' }));

// Newspaper abbreviations that are not simply the start of the name.
const OLD_ABBREVIATIONS = { fla: 'FL', penna: 'PA', wva: 'WV', usvi: 'VI' };

const stateNames = Object.entries(STATE_NAMES).map(([code, name]): [string, string] => [keyOf(name), code]);
const STATE_INDEX = indexNames(stateNames);
const STATE_CODES = new Map([
  ...stateNames,
  ...Object.keys(STATE_NAMES).map((code) => [code.toLowerCase(), code] as const),
  ...Object.entries(OLD_ABBREVIATIONS),
]);

function statesMeantBy(key: string): string[] {
  const exact = STATE_CODES.get(key);
  if (exact) return [exact];
  const codes: string[] = [];
  STATE_INDEX.search(key, key.length < SHORTEST_MISSPELLED_STATE ? 0 : 1, (code) => codes.push(code));
  return codes;
}

function readingsOf(words: string[]): Reading[] {
  const readings: Reading[] = words.length > 0 ? [{ name: words.join('') }] : [];
  for (let split = Math.max(1, words.length - LONGEST_STATE_WORDS); split < words.length; split++) {
    const states = statesMeantBy(words.slice(split).join(''));
    if (states.length > 0) readings.push({ name: words.slice(0, split).join(''), states });
  }
  return readings;
}

export function readPlaceText(text: string): PlaceText {
  const plain = wordsOf(text).join(' ').replace(COUNTRY, '');
  const [, wholeZip, partZip] = ZIP.exec(plain) ?? [];
  const words = plain.match(/\S+/g)?.filter((word) => !/^\d+$/.test(word)) ?? [];

  const key = words.join('');
  const code = STATE_CODES.get(key);
  const [first = '', second = ''] = words;
  const direction = second.length > 1 && COMPASS.get(first);
  return {
    zip: wholeZip ?? partZip,
    state: code ? { code, spelledOut: key.length > 2 } : undefined,
    readings: readingsOf(direction ? words.with(0, direction) : words),
  };
}
