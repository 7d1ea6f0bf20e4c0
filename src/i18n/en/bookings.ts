import type { bookingErrors } from '@eight-bells/contract/bookings/errors';

export const bookings = {
  events: {
    confirmed: 'Booked for %{start}.',
    changed: 'The captain changed %{fields}.',
    weather: {
      goingAhead: 'Weather: the trip is going ahead.',
      watching: 'The captain is watching the weather.',
      postponed: 'The captain postponed the trip.',
    },
    proposed: {
      family: 'The family proposed a new date: %{start}.',
      captain: 'The captain proposed a new date: %{start}.',
    },
    accepted: 'The trip is now on %{start}.',
    proposalEnded: {
      declined: 'The proposed date was declined.',
      withdrawn: 'The proposed date was withdrawn.',
    },
    cancelled: {
      family: 'The family canceled the booking.',
      captain: 'The captain canceled the booking.',
      operator: 'Eight Bells support canceled the booking.',
      system: 'No new date was agreed, so the booking was canceled.',
    },
    refund: 'The refund is %{amount}.',
    completed: 'The trip is completed.',
  },
} as const;

export const bookingErrorWords = {} satisfies Record<keyof typeof bookingErrors, string>;
