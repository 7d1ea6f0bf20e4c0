import { z } from 'zod';
import { cents, instant, zoneLabel } from '../core/wire';

/** The full refund's deadline, then the half refund's. */
export const refundDeadlines = z.array(
  z.object({ until: instant, untilZone: zoneLabel, refundCents: cents }),
);
export type RefundDeadlines = z.infer<typeof refundDeadlines>;
