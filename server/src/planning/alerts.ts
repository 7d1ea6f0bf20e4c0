import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay, formatDuration, formatMoment } from '@eight-bells/contract/core/time';
import type { Offer } from '@eight-bells/contract/planning/offer';
import type { Alert } from '../alerts/alertUser';
import type { RequestRow } from './rows';

const SERVICE_NAMES = { scattering: 'an ash scattering', burial: 'a full-body burial' };
const NOTHING_CHARGED = 'Nothing is charged until you accept it.';

export const buildConversationPath = ({ conversationId }: { conversationId: string }) =>
  `/conversations/${conversationId}`;

const describeRequest = ({ family, serviceType, boat, date, groupSize }: RequestRow) =>
  `${family.name} asked for ${SERVICE_NAMES[serviceType]} aboard ${boat.name} on ${formatDay(date)}, ` +
  `for ${groupSize} ${groupSize === 1 ? 'guest' : 'guests'}.`;

const describeOffer = ({ captain, amountCents, boat, startTime, startTimeZone, durationMin }: Offer) =>
  `${captain.name} offered ${formatDollars(amountCents)} for a trip aboard ${boat.name} on ` +
  `${formatMoment(startTime, startTimeZone, 'full')}, lasting ${formatDuration(durationMin)}.`;

const describeExpiry = ({ expiresAt, expiresAtZone }: Offer) =>
  `The offer is open until ${formatMoment(expiresAt, expiresAtZone, 'full')}.`;

export const buildNewRequestAlert = (request: RequestRow): Alert => ({
  subject: `New request for ${formatDay(request.date, 'long')}`,
  paragraphs: [
    describeRequest(request),
    request.flexibleDates ? 'Their dates are flexible.' : '',
    request.mobilityNeeds && `Mobility needs:\n${request.mobilityNeeds}`,
    request.wishes && `Their wishes:\n${request.wishes}`,
    'You can ask a question, send an offer or decline in the app.',
  ].filter(Boolean),
  sms: `You have a new request for ${formatDay(request.date, 'short')}.`,
  path: buildConversationPath(request),
});

export function buildNewOfferAlert(offer: Offer): Alert {
  const offerLabel = offer.previous ? 'a revised offer' : 'an offer';
  return {
    subject: `${offer.captain.name} has sent you ${offerLabel}`,
    paragraphs: [
      describeOffer(offer),
      offer.date === offer.requestedDate ? '' : `You had asked for ${formatDay(offer.requestedDate)}.`,
      offer.inclusions && `It includes:\n${offer.inclusions}`,
      `${describeExpiry(offer)} ${NOTHING_CHARGED}`,
    ].filter(Boolean),
    sms: `A captain has sent you ${offerLabel}.`,
    path: buildConversationPath(offer),
  };
}

export const buildReplyReminderAlert = (request: RequestRow): Alert => ({
  subject: 'A family is waiting for your reply',
  paragraphs: [
    describeRequest(request),
    'They have not heard from you yet. A short reply helps them plan, even if the answer is no.',
  ],
  sms: 'A family is waiting for your reply.',
  path: buildConversationPath(request),
});

export const buildOtherBoatsAlert = ({ id, captain, date }: RequestRow): Alert => ({
  subject: 'You may want to ask another captain',
  paragraphs: [
    `${captain.name} has not yet answered your request for ${formatDay(date)}. We have sent a reminder.`,
    'Your request stays open. You can send the same one to other boats nearby, with nothing to type again.',
  ],
  sms: 'No reply yet. See other boats nearby.',
  path: `/requests/${id}/other-boats`,
});

export const buildExpiryReminderAlert = (offer: Offer): Alert => ({
  subject: `Your offer from ${offer.captain.name} is open until ${formatDay(offer.expiresAt, 'long')}`,
  paragraphs: [
    describeOffer(offer),
    `${describeExpiry(offer)} ${NOTHING_CHARGED}`,
    'If you need more time, you can ask the captain to send it again.',
  ],
  sms: 'One of your offers ends within a day.',
  path: buildConversationPath(offer),
});
