import { formatDay } from '@eight-bells/contract/core/time';
import type { Alert } from '../alerts/alertUser';

// Each of these decides whether a captain can work, so each is mailed even with alerts switched off.
const aboutStanding = (subject: string, ...paragraphs: string[]): Alert => ({
  subject,
  paragraphs,
  sms: `${subject}.`,
  path: '/captain/status',
  essential: true,
});

const BOOKINGS_STAY = 'Your bookings and conversations are still in the app.';

export const verifiedAlert = (policyExpiry: string, isSuspended: boolean) =>
  aboutStanding(
    'Your license and insurance are verified',
    `We have checked your license and your insurance, which runs through ${formatDay(policyExpiry, 'long')}.`,
    isSuspended
      ? 'Your boats stay hidden while your listings are suspended.'
      : 'Families can find your active boats and send you requests.',
  );

export const rejectedAlert = (reason: string, listedThrough: string | null) =>
  aboutStanding(
    'We could not verify your license and insurance',
    `Eight Bells support gave this reason:\n${reason}`,
    listedThrough
      ? `Your current policy stays verified through ${formatDay(listedThrough, 'long')}.`
      : 'Your boats stay hidden for now.',
    'You can correct the details in the app and send them again.',
  );

export const suspendedAlert = (reason: string) =>
  aboutStanding(
    'Your listings are suspended',
    `Eight Bells support gave this reason:\n${reason}`,
    `Your boats are hidden, and you cannot send offers. ${BOOKINGS_STAY}`,
  );

export const reinstatedAlert = () =>
  aboutStanding(
    'Your suspension has ended',
    'While your license and insurance are verified, families can find your active boats again.',
  );

export const policyEndingAlert = (policyExpiry: string) =>
  aboutStanding(
    `Your insurance ends on ${formatDay(policyExpiry, 'long')}`,
    'After that day your boats are hidden, and you cannot send offers.',
    'Send your new policy in the app. Your current one keeps your boats listed while we review it.',
  );

export const policyEndedAlert = (policyExpiry: string, awaitsReview: boolean) =>
  aboutStanding(
    'Your insurance has expired',
    `Your policy ran through ${formatDay(policyExpiry, 'long')}. Your boats are hidden, and you cannot send offers. ${BOOKINGS_STAY}`,
    awaitsReview
      ? 'We are reviewing the new policy that you sent.'
      : 'Send your new policy in the app to be listed again.',
  );
