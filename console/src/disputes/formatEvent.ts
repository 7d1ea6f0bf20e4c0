import { formatChangedFields } from '@eight-bells/contract/bookings/format';
import type { ConversationEvent } from '@eight-bells/contract/conversations/message';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay, formatMoment } from '@eight-bells/contract/core/time';
import { SERVICE_LABELS } from '../ui/format';

const ENDING_LABELS = {
  declined: 'The captain declined the request',
  withdrawn: 'The family withdrew the request',
  bookedElsewhere: 'The family booked another boat',
  datePassed: 'The requested date passed',
  bookingCanceled: 'The request closed with the booking',
  boatRemoved: 'The boat was removed',
  accountDeleted: 'An account was deleted',
  blocked: 'One side blocked the other',
  offerDeclined: 'The family declined the offer',
  offerWithdrawn: 'The captain withdrew the offer',
  offerExpired: 'The offer expired',
  requestChanged: 'The offer ended because the request changed',
  dayTaken: 'The offer ended because the day was taken',
};

const WEATHER_LABELS = { goingAhead: 'going ahead', watching: 'being watched', postponed: 'postponed' };
const ACTOR_LABELS = {
  family: 'by the family',
  captain: 'by the captain',
  operator: 'by support',
  system: 'automatically',
};

/** Describes `event` for a reader who is not a participant. */
export function formatEvent(event: ConversationEvent): string {
  switch (event.kind) {
    case 'requestSent':
      return `${SERVICE_LABELS[event.serviceType]} requested for ${formatDay(event.date, 'long')}, group of ${event.groupSize}`;
    case 'requestChanged':
      return 'The family changed the request';
    case 'requestEnded':
    case 'offerEnded':
      return ENDING_LABELS[event.reason];
    case 'bookingConfirmed':
      return `Booked for ${formatMoment(event.startTime, event.startTimeZone)}`;
    case 'bookingChanged':
      return `The captain changed ${formatChangedFields(event.fields)}`;
    case 'weatherPosted':
      return `Weather update: ${WEATHER_LABELS[event.status]}`;
    case 'dateProposed':
      return `New date proposed: ${formatMoment(event.startTime, event.startTimeZone)}`;
    case 'dateAccepted':
      return `New date agreed: ${formatMoment(event.startTime, event.startTimeZone)}`;
    case 'proposalEnded':
      return `The proposed date was ${event.reason}`;
    case 'bookingCancelled':
      return `Canceled ${ACTOR_LABELS[event.actor]}, with ${formatDollars(event.refundCents)} refunded`;
    case 'bookingCompleted':
      return 'The trip was completed';
  }
}
