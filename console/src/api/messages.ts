import { type Problem, readProblem } from '@eight-bells/contract/core/problem';
import { type ErrorCode, ERRORS } from '@eight-bells/contract/errors';
import { defaultI18nProvider, type I18nProvider } from 'react-admin';

/** Replaces the API messages that are written for developers. */
const MESSAGE_OVERRIDES: Partial<Record<ErrorCode, string>> = {
  credentials_wrong: 'The email address or password is not right.',
  email_invalid: 'This is not an email address.',
  idempotency_key_reused: 'Your earlier try went through. Reload the page to see it.',
};

export function formatProblem({ code, limit = '' }: Problem): string {
  return (MESSAGE_OVERRIDES[code] ?? ERRORS[code][1]).replace('%{limit}', () => limit);
}

/** Inputs translate their validation errors, which the contract encodes like `too_long:1000`. */
export const i18nProvider: I18nProvider = {
  ...defaultI18nProvider,
  translate: (key, options) => {
    const problem = readProblem(key);
    return key.startsWith(problem.code)
      ? formatProblem(problem)
      : defaultI18nProvider.translate(key, options);
  },
};
