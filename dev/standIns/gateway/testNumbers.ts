export const TEST_CARDS = {
  approved: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  lost: '4000000000009987',
  stolen: '4000000000009979',
  challenged: '4000003800000446',
  blocked: '4100000000000019',
  /** Stays `processing` for 20 seconds, then succeeds. */
  slow: '4000000000000259',
};

export const TEST_BANK = {
  routingNumber: '110000000',
  accountNumber: '000123456789',
  /** Every payout to this account fails. */
  closedAccountNumber: '000111111113',
};
