import type { photoErrors } from '@eight-bells/contract/photos/errors';

export const photos = {} as const;

export const photoErrorWords = {
  photo_too_large: 'This photo is larger than %{limit} MB. Please choose a smaller one.',
  photo_too_many_pixels: 'This photo is larger than %{limit} megapixels. Please choose a smaller one.',
  photo_unreadable: 'We could not open this photo. Please choose a JPEG or PNG picture.',
  photo_unknown: 'This photo is no longer available. Please add it again.',
} satisfies Record<keyof typeof photoErrors, string>;
