import { HOUR_MS } from '../core/time';

const FULL_REFUND_HOURS = 168;
const HALF_REFUND_HOURS = 48;

interface RefundStep {
  untilMs: number;
  refundCents: number;
}

/** The refund for a family cancellation at or before each `untilMs`. After the last step it is zero. */
export const getRefundSteps = (amountCents: number, startMs: number): RefundStep[] => [
  { untilMs: startMs - FULL_REFUND_HOURS * HOUR_MS, refundCents: amountCents },
  { untilMs: startMs - HALF_REFUND_HOURS * HOUR_MS, refundCents: Math.round(amountCents / 2) },
];

export const calculateFamilyRefund = (amountCents: number, startMs: number, nowMs: number): number =>
  getRefundSteps(amountCents, startMs).find(({ untilMs }) => nowMs <= untilMs)?.refundCents ?? 0;
