/** The words of a name without their case, accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'‘’ʻʼ`]/gu, '')
    .toLowerCase()
    .match(/[\p{L}\d]+/gu) ?? [];

/** Spaces play no part in a match, so "Lajolla" is La Jolla. */
export const keyOf = (text: string): string => wordsOf(text).join('');

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['point', 'pt'],
]);
const LONG_FORMS = new Map([...SHORT_FORMS].map(([long, short]) => [short, long]));

/** A name is filed both ways, so that half of "Saint" already finds St. Petersburg. */
export function keysOf(name: string): Set<string> {
  const words = wordsOf(name);
  return new Set(
    [SHORT_FORMS, LONG_FORMS].map((forms) => words.map((word) => forms.get(word) ?? word).join('')),
  );
}
