import { z } from 'zod';

/** How long a payment of unknown outcome keeps its hold on the purchase. */
export const HOLD_MINUTES = 30;

/** Why nothing was charged. Each value is also an error code. */
const paymentFailure = z.enum([
  'card_declined',
  'card_insufficient_funds',
  'card_expired',
  'card_details_refused',
  'card_not_supported',
  'card_needs_challenge',
  'payment_not_received',
  'payments_unavailable',
]);
export type PaymentFailure = z.infer<typeof paymentFailure>;

const paymentAttempt = z.object({
  id: z.string(),
  status: z
    .enum(['checking', 'overdue', 'paid', 'failed', 'returned'])
    .describe(
      '`overdue`: unknown, and its hold is released. `returned`: charged too late, and refunded in full',
    ),
  failure: paymentFailure.nullable(),
  purchaseId: z.string().nullable().describe('The id of the booking or order, once `status` is `paid`'),
});
export type PaymentAttempt = z.infer<typeof paymentAttempt>;

export const paymentProgress = z.object({
  acceptsCards: z.boolean().describe('False on a server with no gateway'),
  attempt: paymentAttempt.nullable(),
});
export type PaymentProgress = z.infer<typeof paymentProgress>;
