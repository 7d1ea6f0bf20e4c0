import type { paymentErrors } from '@eight-bells/contract/payments/errors';

export const payments = {
  pay: 'Confirm and pay %{amount}',
  needsConnection: 'Paying needs a connection.',
  checkout: {
    title: 'Checkout',
    captain: 'Captain %{name}',
    departure: '%{harbor}, %{city}',
    total: 'Total',
    cancellation: 'If plans change',
    openConversation: 'Back to the conversation',
    alreadyBooked: {
      title: 'You already have a booking',
      body: 'You are booked on %{boat} for %{date}. Paying here adds a second trip and does not cancel that one.',
      action: 'See that booking',
    },
  },
  card: {
    title: 'Your card',
    notStored: 'It is charged once, when you confirm. We do not keep its number.',
    number: 'Card number',
    expiry: 'Expiration',
    expiryFormat: 'MM/YY',
    cvc: 'Security code',
    cvcFormat: '3 or 4 digits',
    name: 'Name on card',
    zip: 'Billing ZIP code',
  },
  address: {
    line1: 'Street address',
    line2: 'Apartment or suite',
    city: 'City',
    state: 'State',
    zip: 'ZIP code',
  },
  status: {
    notCharged: 'Nothing was charged',
    checking: {
      title: 'Checking with your bank',
      body: 'Your bank has not answered yet. Please do not pay again. You can wait here or close the app, and we will let you know.',
    },
    overdue: {
      title: 'Still checking with your bank',
      body: 'We could not hold this for you any longer. Please do not pay again. If your card was charged, we will confirm it or refund you in full. Eight Bells support has been told.',
    },
    returned: {
      title: 'Your payment is being refunded',
      body: 'Your bank confirmed it too late for us to use it. The full amount goes back to your card.',
    },
    unavailable: {
      title: 'Payments are unavailable',
      body: 'We cannot take card payments right now. Nothing was charged. Please try again later.',
    },
    unconfirmed: {
      title: 'We could not confirm your payment',
      body: 'It is safe to try again. You will not be charged twice.',
    },
  },
} as const;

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
  payments_unavailable: 'We cannot take payments right now. Please try again later.',

  payment_checking: 'We are still checking this payment with your bank.',
  payment_returned: 'Your bank confirmed this payment too late, so we are refunding it in full.',
  payment_settled: 'The outcome of this payment is already known.',
  refund_exceeds_charge: 'At most %{limit} is left to refund.',
  refund_in_progress: 'This refund has been made, or is on its way.',
} satisfies Record<keyof typeof paymentErrors, string>;
