import type { searchErrors } from '@eight-bells/contract/search/errors';

export const search = {} as const;

export const searchErrorWords = {} satisfies Record<keyof typeof searchErrors, string>;
