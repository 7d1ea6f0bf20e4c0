export const HIDDEN_CONTACT = '[shared after booking]';

export interface Contacts {
  /** US numbers in E.164. */
  phones: readonly string[];
  emails: readonly string[];
}

const DIGIT_WORDS = ['zero|oh?', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

// What `foldCharacter` returns for a letter or a number that has no ASCII form.
const OTHER_LETTER = 'é';
const OTHER_NUMBER = '½';
const ALPHANUMERIC = String.raw`a-z\d${OTHER_LETTER}${OTHER_NUMBER}`;

// Never a letter or a digit, so a pattern built with it has one way to match and cannot backtrack far.
const PUNCTUATION = `[^${ALPHANUMERIC}]*`;
const PUNCTUATION_WORD = '(?:at|dot|dash|hyphen|underscore|plus)';
const SPOKEN_PUNCTUATION = `${PUNCTUATION}(?:${PUNCTUATION_WORD}${PUNCTUATION})?`;

/** Maps a code point to one Latin-1 character, because patterns with Unicode classes take far longer to compile. */
function foldCharacter(character: string): string {
  if (character <= '~') return character.toLowerCase();
  if (!/[\p{L}\p{N}]/u.test(character)) return '~';
  const normalized = character.normalize('NFKC').toLowerCase();
  if (/^[a-z\d]$/.test(normalized)) return normalized;
  return /\p{L}/u.test(character) ? OTHER_LETTER : OTHER_NUMBER;
}

function replaceMatches(text: string, pattern: string): string {
  const characters = Array.from(text);
  const foldedText = characters.map(foldCharacter).join('');
  for (const match of foldedText.matchAll(new RegExp(pattern, 'g'))) {
    characters.fill('', match.index, match.index + match[0].length);
    characters[match.index] = HIDDEN_CONTACT;
  }
  return characters.join('');
}

const buildDigitsPattern = (digits: string) =>
  Array.from(digits, (digit) => `(?:${digit}|${DIGIT_WORDS[Number(digit)]})`).join(SPOKEN_PUNCTUATION);

function buildPhonePatterns(phone: string): string[] {
  const fullNumber = String.raw`(?:\+ ?1[ .-]?|(?<![${ALPHANUMERIC}])1[.-]?)?\(?${buildDigitsPattern(phone.slice(-10))}`;
  const local = buildDigitsPattern(phone.slice(-7));
  // Seven digits can be dialed too. After another area code they are someone else's, and after "$" a price.
  const areaCode = String.raw`(?<![$\d],?)1?[2-9](?:${PUNCTUATION}\d){2}${PUNCTUATION}`;
  return [
    fullNumber,
    String.raw`(?=${local})(?<![$\d${OTHER_NUMBER}]|${areaCode})${local}(?![\d${OTHER_NUMBER}])`,
  ];
}

const splitEmail = (email: string): string[] => email.toLowerCase().match(/[a-z\d]+/g) ?? [];

function buildEmailPattern(email: string): string {
  const address = splitEmail(email)
    .map((word) => Array.from(word).join(PUNCTUATION))
    .join(SPOKEN_PUNCTUATION);
  return String.raw`(?<![a-z\d])${address}(?![a-z\d])`;
}

const mayContainEmail = (alphanumericText: string, email: string) =>
  splitEmail(email).every((word) => alphanumericText.includes(word));

const ANY_SEVEN_DIGITS = new RegExp(String.raw`(?:(?:\d|${DIGIT_WORDS.join('|')})${PUNCTUATION_WORD}?){7}`);

function mayContainPhone(alphanumericText: string, phone: string): boolean {
  if (!ANY_SEVEN_DIGITS.test(alphanumericText)) return false;
  const digits = Array.from(phone.slice(-7), (digit) => `(?:${digit}|${DIGIT_WORDS[Number(digit)]})`);
  return new RegExp(digits.join(`${PUNCTUATION_WORD}?`)).test(alphanumericText);
}

/** Replaces these numbers and addresses however they are punctuated or spelled out, and leaves all others. */
export function hideContactDetails(text: string, { phones, emails }: Contacts): string {
  // Compiling a pattern costs more than this check, so patterns are built only for contacts that can match.
  const alphanumericText = text
    .replace(/[^\p{L}\p{N}]/gu, '')
    .normalize('NFKC')
    .toLowerCase();
  // Addresses go first, since one may have a phone number in it.
  const patterns = [
    ...emails.filter((email) => mayContainEmail(alphanumericText, email)).map(buildEmailPattern),
    ...phones.filter((phone) => mayContainPhone(alphanumericText, phone)).flatMap(buildPhonePatterns),
  ];
  return patterns.reduce(replaceMatches, text);
}
