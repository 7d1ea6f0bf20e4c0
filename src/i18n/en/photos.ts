import type { photoErrors } from '@eight-bells/contract/photos/errors';

export const photos = {
  add: { one: 'Add a photo', other: 'Add photos' },
  replace: 'Replace',
  remove: 'Remove',
  library: {
    choose: 'Choose from your photos',
    deniedTitle: 'Eight Bells cannot see your photos',
    deniedHint: 'To add a photo, open Settings and allow Eight Bells to use Photos. Then come back here.',
  },
  camera: {
    choose: 'Take a photo',
    deniedTitle: 'Eight Bells cannot use the camera',
    deniedHint:
      'To take a photo, open Settings and allow Eight Bells to use the camera. Then come back here.',
  },
  openSettings: 'Open Settings',
  unreadable: 'We could not read that photo. Please choose another.',
  notKept: 'We could not add that photo. Check that this device has free space, and try again.',
} as const;

export const photoErrorWords = {
  photo_too_large: 'This photo is too large. The limit is %{limit} MB. Please choose a smaller one.',
  photo_too_many_pixels:
    'This photo is too large. The limit is %{limit} megapixels. Please choose a smaller one.',
  photo_edge_too_long:
    'This photo is too wide or too tall. The limit is %{limit} pixels. Please choose a smaller one.',
  photo_unreadable: photos.unreadable,
  photo_unknown: 'We could not find this photo. Please add it again.',
} satisfies Record<keyof typeof photoErrors, string>;
