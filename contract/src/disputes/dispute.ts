import { z } from 'zod';
import { cents, id, instant } from '../core/wire';

export const disputeSubject = z.object({
  subject: z.enum(['booking', 'order', 'conversation']),
  subjectId: id,
});
export type DisputeSubject = z.infer<typeof disputeSubject>;

/** The operator's action on closing. `noted` means that no money moved and nothing was canceled. */
export const disputeResolution = z.enum(['refunded', 'cancelled', 'noted']);
export type DisputeResolution = z.infer<typeof disputeResolution>;

export const dispute = z.object({
  id: z.string(),
  isOwn: z.boolean(),
  /** Null unless `isOwn`: only the reporter and the operator read it. */
  description: z.string().nullable(),
  createdAt: instant,
  /** Null while the dispute is open. */
  outcome: z
    .object({ resolution: disputeResolution, refundCents: cents, note: z.string(), closedAt: instant })
    .nullable(),
});
export type Dispute = z.infer<typeof dispute>;
