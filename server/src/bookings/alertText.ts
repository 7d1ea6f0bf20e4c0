import type { Booking, CancellationActor, WeatherStatus } from '@eight-bells/contract/bookings/booking';
import type { BookingEvent } from '@eight-bells/contract/bookings/events';
import { formatChangedFields } from '@eight-bells/contract/bookings/format';
import { getCaptainShareCents, isPostponed } from '@eight-bells/contract/bookings/rules';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay, formatMoment } from '@eight-bells/contract/core/time';
import type { Role } from '@eight-bells/contract/core/wire';
import type { Alert } from '../alerts/alertUser';
import {
  formatPayment,
  formatRefundDeadlines,
  formatSchedule,
  formatTripDetails,
  formatTripRecord,
} from './mailSections';

export type AlertText = Pick<Alert, 'subject' | 'paragraphs' | 'sms'>;

const CANCELLATION_SUMMARIES: Record<CancellationActor, string> = {
  family: 'The family canceled this booking.',
  captain: 'The captain canceled this booking.',
  operator: 'Eight Bells support canceled this booking.',
  system: 'No new date was agreed after the trip was postponed, so this booking is canceled.',
};

const formatStart = ({ startTime, startTimeZone }: Pick<Booking, 'startTime' | 'startTimeZone'>) =>
  formatMoment(startTime, startTimeZone);

/** `subject` is also the SMS text, so it must be short ASCII and contain no user input. */
function buildAlertText(subject: string, paragraphs: string[]): AlertText {
  return { subject, paragraphs: paragraphs.filter(Boolean), sms: `${subject}.` };
}

export function formatConfirmation(booking: Booking, recipient: Role): AlertText {
  const summary =
    recipient === 'family'
      ? `Your trip on ${booking.boat.name} is booked.`
      : `${booking.family.name} accepted your offer and booked ${booking.boat.name}.`;
  return buildAlertText(`Booking confirmed: ${formatStart(booking)}`, [
    summary,
    ...formatTripDetails(booking, recipient),
    formatPayment(booking, recipient),
    formatRefundDeadlines(booking),
    'The attached file adds the trip to your calendar.',
  ]);
}

export function formatReminder(booking: Booking, recipient: Role): AlertText {
  const paragraphs = [`Here are the details of your trip on ${booking.boat.name}.`];
  if (booking.weather?.status === 'watching') paragraphs.push('The captain is watching the weather.');
  if (booking.proposal) paragraphs.push('A new date is proposed. This one stands until it is accepted.');
  return {
    subject: `Reminder: your trip on ${formatStart(booking)}`,
    paragraphs: [...paragraphs, ...formatTripDetails(booking, recipient)],
  };
}

function formatWeatherAlert(booking: Booking, status: WeatherStatus): AlertText {
  const captainName = booking.captain.name;
  switch (status) {
    case 'goingAhead':
      return buildAlertText('Your trip is going ahead', [
        `${captainName} has checked the weather, and the trip is going ahead.`,
        formatSchedule(booking),
      ]);
    case 'watching':
      return buildAlertText('Your captain is watching the weather', [
        `${captainName} is watching the weather. The plan has not changed.`,
        formatSchedule(booking),
      ]);
    case 'postponed':
      return buildAlertText(`Your trip on ${formatDay(booking.date, 'short')} is postponed`, [
        `${captainName} postponed the trip planned for ${formatStart(booking)}.`,
        'You can agree on a new date at no charge, or cancel for a full refund.',
        booking.rebookBy
          ? `If no new date is agreed by ${formatDay(booking.rebookBy, 'long')}, we will refund you in full.`
          : '',
      ]);
  }
}

function formatCancellationAlert(
  booking: Booking,
  actor: CancellationActor,
  refundCents: number,
  recipient: Role,
): AlertText {
  const captainShareCents = getCaptainShareCents(booking);
  const refundTarget = recipient === 'family' ? 'your card' : 'the family';
  return buildAlertText(`Booking canceled: ${formatStart(booking)}`, [
    actor === recipient ? 'You canceled this booking.' : CANCELLATION_SUMMARIES[actor],
    `The trip on ${booking.boat.name} was planned for ${formatStart(booking)}.`,
    refundCents > 0
      ? `${formatDollars(refundCents)} is on its way back to ${refundTarget}.`
      : 'There is no refund for this cancellation.',
    recipient === 'captain' && captainShareCents > 0
      ? `Your payout from the rest is ${formatDollars(captainShareCents)}.`
      : '',
  ]);
}

/** `booking` is the state after `event`. */
export function formatEventAlert(booking: Booking, event: BookingEvent, recipient: Role): AlertText {
  switch (event.kind) {
    case 'bookingConfirmed':
      return formatConfirmation(booking, recipient);
    case 'bookingChanged':
      return buildAlertText('Your captain changed the details of your trip', [
        `${booking.captain.name} changed ${formatChangedFields(event.fields)}. Please confirm in the app that you have seen this.`,
        ...formatTripDetails(booking, recipient),
      ]);
    case 'weatherPosted':
      return formatWeatherAlert(booking, event.status);
    case 'dateProposed':
      return buildAlertText(`New date proposed: ${formatStart(event)}`, [
        `${booking[event.actor].name} proposes ${formatStart(event)}, at the same price. You can accept or decline in the app.`,
        isPostponed(booking) ? '' : `Until you accept, the trip stays on ${formatStart(booking)}.`,
      ]);
    case 'dateAccepted':
      return buildAlertText(`Your trip is now on ${formatStart(event)}`, [
        'The new date is agreed. The attached file updates your calendar.',
        ...formatTripDetails(booking, recipient),
        formatRefundDeadlines(booking),
      ]);
    case 'proposalEnded':
      return buildAlertText(`The proposed date was ${event.reason}`, [
        `The new date proposed for the trip on ${booking.boat.name} was ${event.reason}.`,
        isPostponed(booking) ? 'The trip is still postponed.' : `The trip stays on ${formatStart(booking)}.`,
      ]);
    case 'bookingCancelled':
      return formatCancellationAlert(booking, event.actor, event.refundCents, recipient);
    case 'bookingCompleted':
      return {
        subject: 'The record of your trip',
        paragraphs: [`Your trip on ${booking.boat.name} is completed.`, formatTripRecord(booking)],
      };
  }
}
