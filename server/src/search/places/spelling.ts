/** Splits `text` into lowercase words without accents or punctuation, in US spelling. */
export const tokenizeName = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'‘’ʻʼ`]/gu, '')
    .toLowerCase()
    .replaceAll('harbour', 'harbor')
    .match(/[\p{L}\d]+/gu) ?? [];

/** A key has no spaces, so "Lajolla" matches La Jolla. */
export const buildNameKey = (text: string): string => tokenizeName(text).join('');

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['point', 'pt'],
]);
const EXPANSIONS = new Map([...ABBREVIATIONS].map(([word, abbreviation]) => [abbreviation, word]));

/** Returns the abbreviated and the expanded key, so that a prefix of "Saint" matches St. Petersburg. */
export function buildIndexKeys(name: string): Set<string> {
  const words = tokenizeName(name);
  return new Set(
    [ABBREVIATIONS, EXPANSIONS].map((forms) => words.map((word) => forms.get(word) ?? word).join('')),
  );
}
