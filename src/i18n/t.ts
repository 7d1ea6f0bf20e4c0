import { type Problem, readProblem } from '@eight-bells/contract/core/problem';
import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { en, errorWords } from './en';

interface Plural {
  one: string;
  other: string;
}

type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | Plural ? Key : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

type At<Tree, Key> = Key extends `${infer Head extends keyof Tree & string}.${infer Rest}`
  ? At<Tree[Head], Rest>
  : Tree[Key & keyof Tree];

type Blanks<Sentence> = Sentence extends Plural
  ? 'count' | Blanks<Sentence['other']>
  : Sentence extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Blanks<Rest>
    : never;

type ValuesFor<Names extends string> = [Names] extends [never] ? [] : [Record<Names, string | number>];

export type StringKey = KeysOf<typeof en>;

const i18n = new I18n(
  { en: { ...en, errors: errorWords } },
  { locale: getLocales()[0].languageTag, defaultLocale: 'en', enableFallback: true },
);

// One pass, so that a name or note holding "%{…}" or "$&" stays as it was typed.
i18n.interpolate = (_, sentence, values) =>
  sentence.replace(/%\{(\w+)\}/g, (_blank, name: string) => String(values[name] ?? ''));

/** The sentence under `key`. Its blanks are checked by the compiler. */
export function t<Key extends StringKey>(
  key: Key,
  ...[values]: ValuesFor<Blanks<At<typeof en, Key>>>
): string {
  return i18n.t(key, values);
}

/** Words an error code, or a field's problem such as `too_long:1000`. */
export function wordProblem(problem: Problem | string): string {
  const { code, limit } = typeof problem === 'string' ? readProblem(problem) : problem;
  return i18n.t(`errors.${code}`, { limit, defaultValue: errorWords.invalid });
}
