import type { guestErrors } from '@eight-bells/contract/guests/errors';

export const guests = {} as const;

export const guestErrorWords = {} satisfies Record<keyof typeof guestErrors, string>;
