import type { calendarErrors } from '@eight-bells/contract/calendar/errors';

export const calendar = {
  title: 'Calendar',
  hint: 'Tap a day to block it, and again to open it. A blocked day is closed on all your boats.',
  notLoadedHint: 'This month did not load, so its days are crossed out for now.',
  status: { blocked: 'Blocked', held: 'Being paid for', booked: 'Booked' },
  today: 'Today',
  openOffers: { one: '1 open offer', other: '%{count} open offers' },
  allBookings: 'All bookings',
  dayByDay: 'Day by day',
  saving: 'Saving',
  heldDetail: 'A family is paying for this day now.',
  offersDetail: 'The day is still open. The first family to pay books it.',
  emptyTitle: 'Nothing planned this month',
  emptyBody: 'Your bookings and the days you block will appear here.',
  unblock: 'Unblock',
  unblockDay: 'Unblock %{day}',
  nowBlocked: '%{day} is blocked.',
  nowOpen: '%{day} is open again.',
  withdraw: {
    title: 'Block %{day}?',
    body: {
      one: 'You have an open offer for this day. Blocking it withdraws the offer, and the family is told.',
      other:
        'You have %{count} open offers for this day. Blocking it withdraws them, and the families are told.',
    },
    confirm: { one: 'Block and withdraw the offer', other: 'Block and withdraw the offers' },
    keep: 'Keep the day open',
  },
} as const;

export const calendarErrorWords = {
  calendar_day_booked: 'This day is booked, so it cannot be blocked.',
  calendar_day_held: 'A family is paying for this day now, so it cannot be blocked.',
  calendar_day_has_offers: 'This day has open offers. Blocking it would withdraw them.',
  calendar_day_passed: 'This day has already passed. Please choose a later one.',
} satisfies Record<keyof typeof calendarErrors, string>;
