import type { RefundDeadlines } from '@eight-bells/contract/payments/refundDeadlines';
import { refundSteps } from '@eight-bells/contract/payments/refundRule';
import { zoned } from '../core/harborTime';

export const refundDeadlinesOf = (amountCents: number, startTime: Date, zone: string): RefundDeadlines =>
  refundSteps(amountCents, startTime.getTime()).map(({ untilMs, refundCents }) => ({
    ...zoned('until', new Date(untilMs), zone),
    refundCents,
  }));
