import type { storeErrors } from '@eight-bells/contract/store/errors';

export const store = {} as const;

export const storeErrorWords = {} satisfies Record<keyof typeof storeErrors, string>;
