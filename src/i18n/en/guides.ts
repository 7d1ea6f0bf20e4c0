import type { guideErrors } from '@eight-bells/contract/guides/errors';

export const guides = {} as const;

export const guideErrorWords = {} satisfies Record<keyof typeof guideErrors, string>;
