import { z } from 'zod';
import type { LedgerEntry } from './ledger';
import {
  type GatewayResponse,
  type GatewayRequest,
  gatewayId,
  DUPLICATE_ID,
  NOT_FOUND,
  buildEntryResponse,
  buildErrorResponse,
  INVALID_STATUS,
} from './protocol';
import { TEST_CARDS } from './testNumbers';

const SLOW_CARD_DELAY_MS = 20_000;
const MAX_REFUNDS_PER_PAYMENT = 10;

// The numbers that Hyperswitch's own test connector approves.
const APPROVED_CARDS = [
  TEST_CARDS.approved,
  '4111111111111111',
  '5555555555554444',
  '378282246310005',
  '6011111111111117',
  '38000000000006',
];
const DECLINE_MESSAGES: Record<string, string> = {
  [TEST_CARDS.declined]: 'Card declined',
  '5105105105105100': 'Card declined',
  [TEST_CARDS.insufficientFunds]: 'Insufficient funds',
  [TEST_CARDS.lost]: 'Lost card',
  [TEST_CARDS.stolen]: 'Stolen card',
};
const UNCANCELABLE_STATUSES = [
  'succeeded',
  'failed',
  'cancelled',
  'processing',
  'requires_merchant_action',
  'review',
];

const paymentRequest = z.object({
  payment_id: gatewayId,
  amount: z.int().positive(),
  currency: z.literal('USD'),
  confirm: z.literal(true),
  payment_method_data: z.object({
    card: z.strictObject({
      card_number: z.string().regex(/^\d{12,19}$/),
      card_exp_month: z.string().regex(/^(0[1-9]|1[0-2])$/),
      card_exp_year: z.string().regex(/^\d{4}$/),
      card_holder_name: z.string(),
      card_cvc: z.string().regex(/^\d{3,4}$/),
    }),
  }),
});

function getCardResult(number: string): Pick<LedgerEntry, 'status'> & Partial<LedgerEntry> {
  if (APPROVED_CARDS.includes(number)) return { status: 'succeeded' };
  if (number === TEST_CARDS.challenged) return { status: 'requires_customer_action' };
  if (number === TEST_CARDS.slow)
    return { status: 'processing', succeedsAtMs: Date.now() + SLOW_CARD_DELAY_MS };
  return {
    status: 'failed',
    errorCode: 'DC_08',
    errorMessage: DECLINE_MESSAGES[number] ?? 'Card not supported',
  };
}

export function createCharge({ ledger, body, overrides }: GatewayRequest): GatewayResponse {
  const { payment_id: id, amount, payment_method_data: data } = paymentRequest.parse(body);
  const { card_number: number, card_exp_month: month, card_exp_year: year } = data.card;
  if (Date.UTC(Number(year), Number(month)) <= Date.now())
    return buildErrorResponse(400, 'IR_16', 'Card Expired');
  if (ledger.getEntry(id)) return DUPLICATE_ID;

  const entry = ledger.saveEntry({ kind: 'payment', id, amount, ...getCardResult(number), ...overrides });
  return number === TEST_CARDS.blocked
    ? buildErrorResponse(200, 'HE_03', 'The payment is blocked')
    : buildEntryResponse(entry);
}

export function cancelCharge({ ledger, id }: GatewayRequest): GatewayResponse {
  const payment = ledger.getEntry(id);
  if (!payment) return NOT_FOUND;
  if (UNCANCELABLE_STATUSES.includes(payment.status)) return INVALID_STATUS;
  return buildEntryResponse(ledger.saveEntry({ ...payment, status: 'cancelled' }));
}

const refundRequest = z.strictObject({
  payment_id: gatewayId,
  refund_id: gatewayId,
  amount: z.int().positive(),
  refund_type: z.literal('instant'),
});

export function createRefund({ ledger, body, overrides }: GatewayRequest): GatewayResponse {
  const { payment_id: parentId, refund_id: id, amount } = refundRequest.parse(body);
  const payment = ledger.getEntry(parentId);
  if (!payment) return NOT_FOUND;
  if (payment.status !== 'succeeded') return INVALID_STATUS;
  // As in Hyperswitch, the amount is checked before the id.
  if (ledger.sumRefunds(parentId, ['succeeded', 'pending', 'review']) + amount > payment.amount) {
    return buildErrorResponse(400, 'IR_13', 'The refund amount exceeds the amount captured');
  }
  if (
    ledger.listEntries('refund').filter((entry) => entry.parentId === parentId).length >=
    MAX_REFUNDS_PER_PAYMENT
  ) {
    return buildErrorResponse(400, 'IR_12', 'The payment has the maximum number of refunds');
  }
  if (ledger.getEntry(id)) return DUPLICATE_ID;
  return buildEntryResponse(
    ledger.saveEntry({ kind: 'refund', id, parentId, amount, status: 'succeeded', ...overrides }),
  );
}
