import type { payoutErrors } from '@eight-bells/contract/payouts/errors';

export const payouts = {
  balance: 'Balance owed to you',
  expected: 'Plus %{amount} from upcoming trips',
  period: { upcoming: 'Upcoming', past: 'Past' },
  booking: '%{family} · %{boat}',
  canceledBooking: 'Canceled · %{family} · %{boat}',
  fare: 'Price',
  refunded: 'Refunded to the family',
  fee: 'Eight Bells fee (10%)',
  net: 'Your payout',
  status: {
    expected: 'Booked',
    scheduled: 'Scheduled',
    held: 'On hold',
    sent: 'On its way',
    paid: 'Paid',
    failed: 'Failed',
  },
  detail: {
    expected: 'We send it 3 days after the trip is completed.',
    scheduled: 'We will send it on %{date}.',
    sent: 'Sent on %{date}. Banks can take a few business days.',
    paid: 'Paid on %{date} to the account ending in %{lastFour}.',
    failed: 'It did not reach the account ending in %{lastFour}. It is still owed to you.',
  },
  hold: {
    suspended: 'It is held while your account is suspended.',
    disputed: 'It is held while Eight Bells support looks into a reported problem.',
    noAccount: 'It is held until you add your bank details.',
  },
  empty: {
    upcoming: {
      title: 'No upcoming payouts',
      body: 'When a family books a trip, you will see its payout here. It is the price less our 10% fee, and we send it 3 days after the trip.',
    },
    past: { title: 'No past payouts', body: 'Each payout moves here once it is paid.' },
  },
  beforeDeletion: {
    title: 'We still owe you %{amount}',
    body: 'We need correct bank details to send it, and you cannot give them once your account is deleted.',
  },
  noAccount: {
    title: 'Where should we send your payouts?',
    body: 'Anything you earn is kept for you until you add a checking account.',
    action: 'Add bank details',
  },
  failed: {
    title: { one: 'A payout did not reach your bank', other: '%{count} payouts did not reach your bank' },
    body: 'Make sure your bank details are right. Eight Bells support knows, and will send the money again.',
    action: 'Check bank details',
  },
  account: {
    title: 'Bank details',
    endingIn: 'Checking account ending in %{lastFour}',
    checking: 'Checking account',
    privacy: 'It must be at a US bank. Eight Bells shows only the last four digits.',
    replaces: 'This replaces the account ending in %{lastFour}.',
    holderName: 'Name on the account',
    routingNumber: 'Routing number',
    routingHint: 'The 9 digits at the bottom left of a check.',
    accountNumber: 'Account number',
    accountNumberConfirmation: 'Account number again',
    address: 'Address',
    addressHint: 'The one that your bank has for this account.',
    save: 'Save bank details',
    saved: 'Payouts will go to the account ending in %{lastFour}.',
  },
} as const;

export const payoutErrorWords = {
  routing_number_invalid: 'Please check the routing number. It has 9 digits, and one may be mistyped.',
  account_number_invalid: 'Enter the account number, which has 4 to 17 digits.',
  account_number_mismatch: 'The two account numbers are different. Please check both.',
  bank_account_rejected: 'These bank details were not accepted. Please check both numbers.',
  payouts_unavailable: 'We cannot save bank details right now. Please try again later.',
  payout_not_failed: 'This payout has been paid, or is on its way.',
} satisfies Record<keyof typeof payoutErrors, string>;
