import type { BookingEvent } from '@eight-bells/contract/bookings/events';
import { formatChangedFields } from '@eight-bells/contract/bookings/format';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatMoment } from '@eight-bells/contract/core/time';
import { t } from '../../i18n/t';

/** The conversation line for `event`. Both roles read the same text. */
export function formatBookingEvent(event: BookingEvent): string {
  const start = 'startTime' in event ? formatMoment(event.startTime, event.startTimeZone) : '';
  switch (event.kind) {
    case 'bookingConfirmed':
      return t('bookings.events.confirmed', { start });
    case 'bookingChanged':
      return t('bookings.events.changed', { fields: formatChangedFields(event.fields) });
    case 'weatherPosted':
      return t(`bookings.events.weather.${event.status}`);
    case 'dateProposed':
      return t(`bookings.events.proposed.${event.actor}`, { start });
    case 'dateAccepted':
      return t('bookings.events.accepted', { start });
    case 'proposalEnded':
      return t(`bookings.events.proposalEnded.${event.reason}`);
    case 'bookingCancelled': {
      const summary = t(`bookings.events.cancelled.${event.actor}`);
      if (event.refundCents === 0) return summary;
      return `${summary} ${t('bookings.events.refund', { amount: formatDollars(event.refundCents) })}`;
    }
    case 'bookingCompleted':
      return t('bookings.events.completed');
  }
}
