import { z } from 'zod';
import { existingPassword } from '../accounts/credentials';
import { cents, pageQuery } from '../core/wire';
import { centsBetween } from '../input/amount';
import { emailAddress } from '../input/contact';
import { line, note } from '../input/text';

const MAX_REFUND_CENTS = 1_000_000_000;

export const operatorCredentials = z.object({ email: emailAddress, password: existingPassword });
export type OperatorCredentials = z.infer<typeof operatorCredentials>;

export const searchQuery = pageQuery.extend({ q: line(200).default('') });
export type SearchQuery = z.infer<typeof searchQuery>;

export const captainsQuery = searchQuery.extend({
  view: z.enum(['waiting', 'suspended', 'all']).default('all'),
});
export type CaptainsQuery = z.infer<typeof captainsQuery>;

export const ordersQuery = searchQuery.extend({ view: z.enum(['waiting', 'shipped', 'all']).default('all') });
export type OrdersQuery = z.infer<typeof ordersQuery>;

export const queueQuery = searchQuery.extend({ view: z.enum(['waiting', 'all']).default('all') });
export type QueueQuery = z.infer<typeof queueQuery>;

export const reasonInput = z.object({ reason: note.min(1) });

export const refundInput = z.object({
  amountCents: centsBetween(1, MAX_REFUND_CENTS),
  previousRefundCents: cents.describe('The refund total that the operator saw. A stale value is refused'),
});
export type RefundInput = z.infer<typeof refundInput>;

export const noteInput = z.object({ note: note.min(1) });

export const cancellationInput = refundInput.extend({
  amountCents: centsBetween(0, MAX_REFUND_CENTS),
  ...noteInput.shape,
});
export type CancellationInput = z.infer<typeof cancellationInput>;

export const settlementInput = z.discriminatedUnion('resolution', [
  noteInput.extend({ resolution: z.literal('noted') }),
  noteInput.extend({ resolution: z.literal('refunded'), ...refundInput.shape }),
  cancellationInput.extend({ resolution: z.literal('cancelled') }),
]);
export type SettlementInput = z.infer<typeof settlementInput>;
