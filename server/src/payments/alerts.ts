import { formatDollars } from '@eight-bells/contract/core/money';
import { HOLD_MINUTES } from '@eight-bells/contract/payments/progress';
import type { Alert } from '../alerts/alertUser';
import type { Payment } from './tables';

export const buildOverdueAlert = ({ amountCents, offerId }: Payment, path: string): Alert => ({
  subject: 'We are still checking your payment',
  paragraphs: [
    `After ${HOLD_MINUTES} minutes, your bank has not told us whether your payment of ${formatDollars(amountCents)} went through. Please do not pay again. We will write as soon as we know.`,
    offerId
      ? 'The day is no longer held for you. If the payment went through and the offer is still open, we will confirm your booking. Otherwise any charge is refunded in full.'
      : 'If the payment went through and we can still fill your order, we will confirm it. Otherwise any charge is refunded in full.',
  ],
  sms: 'We are still checking your payment with your bank.',
  path,
  essential: true,
});

export const buildFailedAlert = ({ amountCents }: Payment, path: string): Alert => ({
  subject: 'Your payment did not go through',
  paragraphs: [
    `Your payment of ${formatDollars(amountCents)} did not go through, and you were not charged. You can try again in the app.`,
  ],
  sms: 'Your payment did not go through.',
  path,
  essential: true,
});

export const buildReturnedAlert = ({ amountCents, offerId }: Payment, path: string): Alert => ({
  subject: 'We are refunding your payment',
  paragraphs: [
    `Your bank confirmed your payment of ${formatDollars(amountCents)} too late for us to use it for your ${offerId ? 'booking' : 'order'}. We are sorry.`,
    'We are refunding it in full to the same card.',
  ],
  sms: 'Your payment came too late and is being refunded.',
  path,
  essential: true,
});
