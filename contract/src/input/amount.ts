import { z } from 'zod';
import { formatDollars } from '../core/money';
import { problem } from '../core/problem';
import { typed } from './text';

const US_AMOUNT = /^\$? ?(?=\.?\d)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))? ?(?:\$|usd|dollars)?$/i;

/** Dollars as people type them, as cents. Pipe it into the field's wire schema. */
export const typedDollars = typed((text) => {
  const match = US_AMOUNT.exec(text);
  if (!match) return undefined;
  const [, dollars = '', fraction = ''] = match;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}, problem('amount_invalid'));

/** A count as people type it. Pipe it into the field's wire schema. */
export const typedCount = typed(
  (text) => (/^(\d{1,9}|\d{1,3}(,\d{3}){1,2})$/.test(text) ? Number(text.replaceAll(',', '')) : undefined),
  problem('not_whole_number'),
);

/** Cents within a range, whose refusals name the limit in dollars. */
export const centsBetween = (min: number, max: number) =>
  z
    .int()
    .min(min, problem('too_low', formatDollars(min)))
    .max(max, problem('too_high', formatDollars(max)));
