import type { boatErrors } from '@eight-bells/contract/boats/errors';

export const boats = {} as const;

export const boatErrorWords = {} satisfies Record<keyof typeof boatErrors, string>;
