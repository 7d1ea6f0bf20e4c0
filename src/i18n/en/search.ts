import type { searchErrors } from '@eight-bells/contract/search/errors';

export const search = {
  service: { scattering: 'Ash scattering', burial: 'Full-body burial' },
  serviceMeaning: {
    scattering: 'Ashes are scattered on the water, or lowered in an urn that dissolves.',
    burial: 'The body is laid to rest in deep water, in a shroud or casket.',
  },
  boarding: { rollOn: 'Roll-on boarding', assisted: 'Assisted boarding', steps: 'Steps to board' },
  boardingMeaning: {
    rollOn: 'A guest can board in a wheelchair and stay in it.',
    assisted: 'The crew helps each guest across. A guest must stand briefly.',
    steps: 'Guests climb a few steps to get aboard.',
  },
  guests: { one: '1 guest', other: '%{count} guests' },
  capacity: { one: '1 guest', other: 'Up to %{count} guests' },
} as const;

export const searchErrorWords = {} satisfies Record<keyof typeof searchErrors, string>;
