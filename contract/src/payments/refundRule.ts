import { HOUR_MS } from '../core/time';

const FULL_REFUND_HOURS = 168;
const HALF_REFUND_HOURS = 48;

interface RefundStep {
  untilMs: number;
  refundCents: number;
}

/** What a family gets back by canceling at or before each moment. After the last, nothing. */
export const refundSteps = (amountCents: number, startMs: number): RefundStep[] => [
  { untilMs: startMs - FULL_REFUND_HOURS * HOUR_MS, refundCents: amountCents },
  { untilMs: startMs - HALF_REFUND_HOURS * HOUR_MS, refundCents: Math.round(amountCents / 2) },
];

export const familyRefund = (amountCents: number, startMs: number, nowMs: number): number =>
  refundSteps(amountCents, startMs).find(({ untilMs }) => nowMs <= untilMs)?.refundCents ?? 0;
