import { z } from 'zod';
import { LIMITS } from '../core/limits';
import { problem } from '../core/problem';

// PostgreSQL stores neither NUL nor half a surrogate pair. Tabs and line breaks are ordinary typing.
const UNSTORABLE = /[\0-\x08\x0e-\x1f\x7f\ud800-\udfff]/u;

const isStorable = (text: string) => !UNSTORABLE.test(text);

/** Counts code points, so that an emoji is one character in the app, the server and PostgreSQL. */
export const countCharacters = (text: string): number => Array.from(text).length;

const bounded = (text: z.ZodString, max: number) =>
  text
    .trim()
    .refine(isStorable, problem('control_characters'))
    .refine((value) => value.length <= max || countCharacters(value) <= max, problem('too_long', max))
    .meta({ maxLength: max });

/** Free text that keeps its line breaks. May be empty: add `.min(1)` to require it. */
export const paragraph = (max: number) =>
  bounded(
    z.string().overwrite((value) => value.replace(/\r\n?|[\v\f]/g, '\n')),
    max,
  );

/** One line: pasted line breaks and runs of spaces become one space. May be empty. */
export const line = (max: number) =>
  bounded(
    z.string().overwrite((value) => value.replace(/\s+/g, ' ')),
    max,
  );

export const personName = line(LIMITS.nameLength).min(1);

export const note = paragraph(LIMITS.noteLength);

/** Text that `read` turns into a clean value, or that is refused with `refusal` when it cannot. */
export const typed = <Value>(read: (text: string) => Value | undefined, refusal: string) =>
  z
    .string()
    // Contacts apps wrap copied values in invisible direction marks.
    .overwrite((text) => text.normalize('NFKC').replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''))
    .trim()
    .min(1)
    .max(254)
    .refine(isStorable, problem('control_characters'))
    .transform((text, context) => {
      const value = read(text);
      if (value !== undefined) return value;
      context.addIssue(refusal);
      return z.NEVER;
    });
