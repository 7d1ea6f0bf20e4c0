import { z } from 'zod';
import { problem } from '../core/problem';
import { STATE_NAMES } from '../core/states';
import { line, typed } from './text';

const lettersOf = (text: string) => text.toUpperCase().replace(/[\s.,'‘’ʻ]/g, '');

const STATE_CODES = new Map(
  Object.entries(STATE_NAMES).flatMap(([code, name]) => [
    [code, code] as const,
    [lettersOf(name), code] as const,
  ]),
);

/** A state's name or code, as its code. */
export const stateCode = typed((text) => STATE_CODES.get(lettersOf(text)), problem('state_invalid'));

export const zipCode = typed((text) => {
  const [, five, four] = /^(\d{5})(?:[\s\-–]*(\d{4}))?$/.exec(text) ?? [];
  return four ? `${five}-${four}` : five;
}, problem('zip_invalid'));

export const postalAddress = z.object({
  line1: line(100).min(1),
  line2: line(50).default(''),
  city: line(50).min(1),
  state: stateCode,
  zip: zipCode,
});
export type PostalAddress = z.infer<typeof postalAddress>;
