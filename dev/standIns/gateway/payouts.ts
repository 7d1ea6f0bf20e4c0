import { randomBytes } from 'node:crypto';
import { z } from 'zod';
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
import { TEST_BANK } from './testNumbers';

const nonEmptyString = z.string().min(1);
const customerRequest = z.object({ customer_id: nonEmptyString.max(64) });

export function createCustomer({ ledger, body }: GatewayRequest): GatewayResponse {
  const { customer_id: id } = customerRequest.parse(body);
  if (ledger.getEntry(id)) return buildErrorResponse(400, 'IR_12', 'A customer with this id already exists');
  ledger.saveEntry({ kind: 'customer', id, status: 'active', amount: 0 });
  return { httpStatus: 200, body: { customer_id: id } };
}

const accountRequest = customerRequest.extend({
  payment_method: z.literal('bank_transfer'),
  bank_transfer_data: z.object({
    bank_routing_number: z.string().length(9),
    bank_account_number: nonEmptyString,
  }),
});

export function createAccount({ ledger, body }: GatewayRequest): GatewayResponse {
  const { customer_id: parentId, bank_transfer_data: bank } = accountRequest.parse(body);
  if (!ledger.getEntry(parentId)) return NOT_FOUND;
  const id = `pm_${randomBytes(10).toString('hex')}`;
  const status = bank.bank_account_number === TEST_BANK.closedAccountNumber ? 'closed' : 'active';
  ledger.saveEntry({ kind: 'account', id, parentId, status, amount: 0 });
  return { httpStatus: 200, body: { payment_method_id: id, customer_id: parentId } };
}

const payoutRequest = z.object({
  payout_id: gatewayId,
  amount: z.int().positive(),
  payout_method_id: nonEmptyString,
  customer: z.object({ id: nonEmptyString }),
  confirm: z.literal(true),
  auto_fulfill: z.boolean().default(false),
  billing: z.object({
    address: z.object({
      first_name: nonEmptyString,
      last_name: nonEmptyString,
      line1: nonEmptyString,
      city: nonEmptyString,
      zip: nonEmptyString,
    }),
  }),
});

export function createPayout({ ledger, body, overrides }: GatewayRequest): GatewayResponse {
  const { payout_id: id, amount, payout_method_id: parentId, ...request } = payoutRequest.parse(body);
  if (ledger.getEntry(id)) return DUPLICATE_ID;
  const account = ledger.getEntry(parentId);
  if (account?.parentId !== request.customer.id) return NOT_FOUND;

  const result =
    account.status === 'closed'
      ? { status: 'failed', errorCode: 'R02', errorMessage: 'Account closed' }
      : { status: request.auto_fulfill ? 'success' : 'requires_fulfillment' };
  return buildEntryResponse(
    ledger.saveEntry({ kind: 'payout', id, parentId, amount, ...result, ...overrides }),
  );
}

export function fulfillPayout({ ledger, id }: GatewayRequest): GatewayResponse {
  const payout = ledger.getEntry(id);
  if (!payout) return NOT_FOUND;
  if (payout.status !== 'requires_fulfillment') return INVALID_STATUS;
  return buildEntryResponse(ledger.saveEntry({ ...payout, status: 'success' }));
}
