import type { planningErrors } from '@eight-bells/contract/planning/errors';

export const planning = {} as const;

export const planningErrorWords = {
  date_not_future: 'Choose a day from tomorrow on.',
  date_too_far: 'Choose a day within the next %{limit} days.',
  start_time_passed: 'This time has passed. Choose a later time or another day.',
  start_time_skipped: 'The clocks go forward that night and skip this time. Choose another.',
  group_too_large: 'This boat takes up to %{limit} guests.',
  service_not_offered: 'This boat does not offer that service.',
  own_boat: 'This is your own boat, so you cannot request it.',
  pair_blocked: 'This cannot be sent, because one of you has blocked the other.',
  day_taken: 'That day is not available on this boat.',
  boat_unavailable: 'This boat is not taking bookings at the moment.',
  boat_no_longer_fits: 'This boat no longer takes your group or offers this service. Please ask the captain.',
  request_not_open: 'This request is no longer open.',
  request_not_booked: 'This trip is not booked, so your other requests stay open.',
  offer_expired: 'This offer has expired.',
  offer_replaced: 'This offer was replaced. The new one is in the conversation.',
  offer_withdrawn: 'This offer was withdrawn.',
  offer_declined: 'This offer was declined.',
  offer_accepted: 'This offer has already been accepted.',
  offer_held:
    'A payment for this offer is under way, so it cannot change. Please try again in a few minutes.',
  request_changed: 'The family has just changed their request. Please check it above, then send your offer.',
  too_many_offers: 'This request has had %{limit} offers. Please ask the family to send a new request.',
  too_many_replies: 'You can keep %{limit} replies. Remove one to make room.',
} satisfies Record<keyof typeof planningErrors, string>;
