import { z } from 'zod';
import { problem } from '../core/problem';
import { typed } from '../input/text';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 200;

// Keyboards differ in how they encode an accented letter.
const passwordText = z.string().normalize('NFKC').max(LONGEST_PASSWORD);

export const existingPassword = passwordText.min(1);
export const newPassword = passwordText.min(SHORTEST_PASSWORD);

/** Left out or empty where the account has no password, or the change does not call for it. */
export const currentPassword = passwordText.optional();

export const oneTimeCode = typed(
  (text) => {
    const digits = text.replace(/[\s.-]/g, '');
    return /^\d+$/.test(digits) && digits.length === CODE_DIGITS ? digits : undefined;
  },
  problem('code_invalid', CODE_DIGITS),
);
