import { typed } from '../input/text';

/** A schema for a card or bank number. It strips spaces and dashes, and fails with `message` unless `isValid`. */
export const createDigitsSchema = (isValid: (digits: string) => boolean, message: string) =>
  typed((text) => {
    const digits = text.replace(/[\s\-‐–—]/g, '');
    return /^\d+$/.test(digits) && isValid(digits) ? digits : undefined;
  }, message);
