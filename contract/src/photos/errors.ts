import type { ErrorTable } from '../core/errors';

export const photoErrors = {
  photo_too_large: [413, 'A photo can be %{limit} MB at most.'],
  photo_too_many_pixels: [413, 'A photo can be %{limit} megapixels at most.'],
  photo_edge_too_long: [413, 'A photo can be %{limit} pixels wide or tall at most.'],
  photo_unreadable: [415, 'This is not a whole JPEG, PNG or WebP picture.'],
  photo_unknown: [400, 'This photo was not uploaded by you for this purpose.'],
} as const satisfies ErrorTable;
