import type { captainErrors } from '@eight-bells/contract/captains/errors';

export const captains = {} as const;

export const captainErrorWords = {} satisfies Record<keyof typeof captainErrors, string>;
