import { z } from 'zod';
import { bookingStatus } from '../bookings/booking';
import { cents, instant, pageQuery } from '../core/wire';
import { payoutAccount } from './account';

/** Why an unsent payout is not released when it falls due. */
const payoutHold = z.enum(['suspended', 'disputed', 'noAccount']);
export type PayoutHold = z.infer<typeof payoutHold>;

export const payout = z.object({
  id: z.string(),
  captainId: z.string(),
  amountCents: cents,
  feeCents: cents,
  status: z.enum(['pending', 'paid', 'failed']),
  hold: payoutHold.nullable(),
  releaseAt: instant.nullable().describe('Null until the booking is completed or canceled'),
  sentAt: instant.nullable(),
  paidAt: instant.nullable(),
  lastFour: z.string().nullable().describe('Of the account that it was sent to'),
  bookingIds: z.array(z.string()).describe('Always one id: each booking is paid out separately'),
  booking: z.object({
    id: z.string(),
    status: bookingStatus,
    date: z.string(),
    boatName: z.string(),
    familyName: z.string(),
    fareCents: cents,
    refundCents: cents.describe('The refunds deducted from this payout'),
  }),
});
export type Payout = z.infer<typeof payout>;

export const payoutListQuery = pageQuery.extend({
  period: z
    .enum(['upcoming', 'past'])
    .default('upcoming')
    .describe('`past` is paid. `upcoming` is pending or failed'),
});
export type PayoutListQuery = z.infer<typeof payoutListQuery>;

export const payoutSummary = z.object({
  balanceCents: cents.describe('Unpaid payouts of bookings that have ended'),
  expectedCents: cents.describe('Payouts of bookings that are still confirmed'),
  failedCount: z.int(),
  account: payoutAccount.nullable(),
});
export type PayoutSummary = z.infer<typeof payoutSummary>;
