import type { accountErrors } from '@eight-bells/contract/accounts/errors';

export const accounts = {} as const;

export const accountErrorWords = {} satisfies Record<keyof typeof accountErrors, string>;
