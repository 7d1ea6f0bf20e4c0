import type { ErrorTable } from '../core/errors';

export const paymentErrors = {
  card_number_invalid: [400, 'This is not a card number.'],
  card_expiry_invalid: [400, 'Give the month and year, like 03/29.'],
  card_code_invalid: [400, 'The security code has 3 or 4 digits.'],

  card_declined: [402, 'The card was declined.'],
  card_insufficient_funds: [402, 'The card was declined for insufficient funds.'],
  card_expired: [402, 'The card has expired.'],
  card_details_refused: [402, 'The card’s number, security code or ZIP code was refused.'],
  card_not_supported: [402, 'This kind of card is not accepted.'],
  card_needs_challenge: [402, 'The card’s bank asks for a check that checkout does not offer.'],
  payment_not_received: [409, 'The payment never reached the gateway. Nothing was charged.'],
  payments_unavailable: [503, 'Payments are unavailable. Nothing was charged.'],

  payment_checking: [202, 'The outcome of the payment is not known yet.'],
  payment_returned: [409, 'The payment was confirmed too late, and is refunded in full.'],
  payment_settled: [409, 'The outcome of this payment is already known.'],
  refund_exceeds_charge: [409, 'At most %{limit} is left to refund.'],
  refund_in_progress: [409, 'The refund is confirmed or pending at the gateway.'],
} as const satisfies ErrorTable;
