import type { photoErrors } from '@eight-bells/contract/photos/errors';

export const photos = {} as const;

export const photoErrorWords = {} satisfies Record<keyof typeof photoErrors, string>;
