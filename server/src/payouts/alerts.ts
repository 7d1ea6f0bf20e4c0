import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay } from '@eight-bells/contract/core/time';
import type { Alert } from '../alerts/alertUser';
import type { PayoutRow } from './payoutRows';

export const buildPaidAlert = ({ amountCents, date, lastFour }: PayoutRow): Alert => ({
  subject: `Your payout of ${formatDollars(amountCents)} has been paid`,
  paragraphs: [
    `We paid ${formatDollars(amountCents)} to your account ending in ${lastFour}, for the booking on ${formatDay(date)}.`,
  ],
  path: '/payouts',
});

export const buildFailedAlert = ({ amountCents, date }: PayoutRow): Alert => ({
  subject: 'A payout did not reach your bank',
  paragraphs: [
    `Your payout of ${formatDollars(amountCents)} for the booking on ${formatDay(date)} did not go through. It is still owed to you.`,
    'Please check your bank details in the app. Eight Bells support will then send it again.',
  ],
  sms: 'A payout did not reach your bank. Please check your details.',
  path: '/payouts',
  essential: true,
});

export const buildAccountChangedAlert = (lastFour: string): Alert => ({
  subject: 'Your bank details were changed',
  paragraphs: [
    `Your payouts now go to the account ending in ${lastFour}.`,
    'If you did not make this change, change your password and correct the bank details in the app.',
  ],
  path: '/payouts',
  essential: true,
});
