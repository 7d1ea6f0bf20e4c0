import type { paymentErrors } from '@eight-bells/contract/payments/errors';

export const payments = {} as const;

export const paymentErrorWords = {
  card_number_invalid: 'Please check the card number. A digit may be missing or mistyped.',
  card_expiry_invalid: 'Enter the month and year, such as 03/29.',
  card_code_invalid: 'Enter the 3 or 4 digits printed on the card.',

  card_declined: 'Your bank declined this card. Try another card, or call the number on its back.',
  card_insufficient_funds:
    'Your bank declined this card because it does not cover the amount. Try another card.',
  card_expired: 'This card has expired. Check the date, or try another card.',
  card_details_refused:
    'Your bank did not accept these details. Check the number, security code and ZIP code.',
  card_not_supported: 'We cannot accept this card. Please try another.',
  card_needs_challenge:
    'Your bank asks for an extra check that we cannot show here. Please try another card.',
  payment_not_received: 'The payment did not reach your bank. You can try again.',
  payments_unavailable: 'We cannot take payments just now. Please try again later.',

  payment_checking: 'We are still checking this payment with your bank.',
  payment_returned: 'Your bank confirmed this payment too late, so we are refunding it in full.',
  payment_settled: 'The outcome of this payment is already known.',
  refund_exceeds_charge: 'At most %{limit} is left to refund.',
  refund_in_progress: 'This refund has been made, or is on its way.',
} satisfies Record<keyof typeof paymentErrors, string>;
