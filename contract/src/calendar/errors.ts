import type { ErrorTable } from '../core/errors';

export const calendarErrors = {
  calendar_day_booked: [409, 'A booked day cannot be blocked.'],
  calendar_day_held: [409, 'A family is paying for this day, so it cannot be blocked.'],
  calendar_day_has_offers: [409, 'Open offers for this day: %{limit}. Send withdrawOffers to block it.'],
  calendar_day_passed: [409, 'This day has passed.'],
} as const satisfies ErrorTable;
