import { z } from 'zod';
import { problem } from '../core/problem';
import { postalAddress } from '../input/address';
import { personName } from '../input/text';
import { createDigitsSchema } from '../payments/digits';

const ABA_CHECKSUM_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

function isValidRoutingNumber(digits: string): boolean {
  const checksum = ABA_CHECKSUM_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  return digits.length === ABA_CHECKSUM_WEIGHTS.length && checksum > 0 && checksum % 10 === 0;
}

const accountNumber = createDigitsSchema(
  ({ length }) => length >= 4 && length <= 17,
  problem('account_number_invalid'),
);

export const payoutAccountInput = z.object({
  holderName: personName,
  routingNumber: createDigitsSchema(isValidRoutingNumber, problem('routing_number_invalid')),
  accountNumber,
  address: postalAddress,
});
export type PayoutAccountInput = z.output<typeof payoutAccountInput>;

/** An account number has no checksum, so the form asks for it twice. */
export const payoutAccountForm = payoutAccountInput
  .extend({ accountNumberConfirmation: accountNumber })
  .refine((fields) => fields.accountNumber === fields.accountNumberConfirmation, {
    path: ['accountNumberConfirmation'],
    error: problem('account_number_mismatch'),
  });

export const payoutAccount = z.object({
  holderName: z.string(),
  lastFour: z.string(),
  address: z.object({
    line1: z.string(),
    line2: z.string(),
    city: z.string(),
    state: z.string(),
    zip: z.string(),
  }),
});
export type PayoutAccount = z.infer<typeof payoutAccount>;
