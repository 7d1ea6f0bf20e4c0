import type { ErrorTable } from '../core/errors';

export const payoutErrors = {
  routing_number_invalid: [400, 'A routing number has 9 digits and a valid checksum.'],
  account_number_invalid: [400, 'An account number has 4 to 17 digits.'],
  account_number_mismatch: [400, 'The two account numbers differ.'],
  bank_account_rejected: [400, 'The payout provider rejected these bank details.'],
  payouts_unavailable: [503, 'Payouts are unavailable. Nothing was changed.'],
  payout_not_failed: [409, 'Only a failed payout can be sent again.'],
} as const satisfies ErrorTable;
