import type { RefundDeadlines } from '@eight-bells/contract/payments/refundDeadlines';
import { getRefundSteps } from '@eight-bells/contract/payments/refundRule';
import { zoned } from '../core/harborTime';

export const getRefundDeadlines = (amountCents: number, startTime: Date, zone: string): RefundDeadlines =>
  getRefundSteps(amountCents, startTime.getTime()).map(({ untilMs, refundCents }) => ({
    ...zoned('until', new Date(untilMs), zone),
    refundCents,
  }));
