export const HIDDEN_CONTACT = '[shared after booking]';

export interface Contacts {
  /** US numbers in E.164. */
  phones: readonly string[];
  emails: readonly string[];
}

const DIGIT_WORDS = ['zero|oh?', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const FULL_WIDTH_SHIFT = 0xfee0;

// Never a letter or a digit, so a pattern built with it has one way to match and cannot backtrack far.
const PUNCTUATION = String.raw`[^\p{L}\p{N}]*`;
const SPOKEN_PUNCTUATION = `${PUNCTUATION}(?:(?:at|dot|dash|hyphen|underscore|plus)${PUNCTUATION})?`;

const buildCharacterPattern = (character: string) =>
  `[${character}${String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_SHIFT)}]`;

const buildDigitsPattern = (digits: string) =>
  Array.from(digits, (digit) => `(?:${buildCharacterPattern(digit)}|${DIGIT_WORDS[Number(digit)]})`).join(
    SPOKEN_PUNCTUATION,
  );

function buildPhonePatterns(phone: string): string[] {
  const fullNumber = String.raw`(?:\+ ?1[ .-]?|(?<![\p{L}\p{N}])1[.-]?)?\(?${buildDigitsPattern(phone.slice(-10))}`;
  const local = buildDigitsPattern(phone.slice(-7));
  // Seven digits can be dialed too. After another area code they are someone else's, and after "$" a price.
  const areaCode = String.raw`(?<![$\d],?)1?[2-9](?:${PUNCTUATION}\d){2}${PUNCTUATION}`;
  return [fullNumber, String.raw`(?=${local})(?<![$\p{N}]|${areaCode})${local}(?!\p{N})`];
}

function buildEmailPattern(email: string): string {
  const words = email.match(/[a-z\d]+/gi) ?? [];
  const address = words
    .map((word) => Array.from(word, buildCharacterPattern).join(PUNCTUATION))
    .join(SPOKEN_PUNCTUATION);
  return String.raw`(?<![a-z\d])${address}(?![a-z\d])`;
}

/** Replaces these numbers and addresses however they are punctuated or spelled out, and leaves all others. */
export function hideContactDetails(text: string, { phones, emails }: Contacts): string {
  // Addresses go first, since one may have a phone number in it.
  return [...emails.map(buildEmailPattern), ...phones.flatMap(buildPhonePatterns)].reduce(
    (result, pattern) => result.replace(new RegExp(pattern, 'giu'), HIDDEN_CONTACT),
    text,
  );
}
