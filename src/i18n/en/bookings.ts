import type { bookingErrors } from '@eight-bells/contract/bookings/errors';

export const bookings = {} as const;

export const bookingErrorWords = {} satisfies Record<keyof typeof bookingErrors, string>;
