import { z } from 'zod';
import type { Ledger, LedgerEntry } from './ledger';

export interface GatewayResponse {
  httpStatus: number;
  body: object;
}

export interface GatewayRequest {
  ledger: Ledger;
  /** The path parameter, or an empty string. */
  id: string;
  body: unknown;
  /** Fields that an injected fault overrides in the new ledger entry. */
  overrides?: Partial<LedgerEntry>;
}

export const gatewayId = z.string().regex(/^[\w-]{30}$/);

export const buildErrorResponse = (httpStatus: number, code: string, message: string): GatewayResponse => ({
  httpStatus,
  body: { error: { type: code === 'HE_03' ? 'blocked' : 'invalid_request', code, message } },
});

export const DUPLICATE_ID = buildErrorResponse(400, 'HE_01', 'The id already exists');
export const NOT_FOUND = buildErrorResponse(404, 'HE_02', 'The record does not exist');
export const INVALID_STATUS = buildErrorResponse(
  400,
  'IR_14',
  "The record's status does not allow this operation",
);

export const buildEntryResponse = (entry: LedgerEntry): GatewayResponse => ({
  httpStatus: 200,
  body: {
    [`${entry.kind}_id`]: entry.id,
    status: entry.status,
    amount: entry.amount,
    currency: 'USD',
    ...(entry.kind === 'payment' && { amount_received: entry.status === 'succeeded' ? entry.amount : null }),
    error_code: entry.errorCode ?? null,
    error_message: entry.errorMessage ?? null,
  },
});

export function retrieveEntry({ ledger, id }: GatewayRequest): GatewayResponse {
  const entry = ledger.getEntry(id);
  if (!entry) return NOT_FOUND;
  const isDue = entry.status === 'processing' && Date.now() >= (entry.succeedsAtMs ?? Infinity);
  return buildEntryResponse(isDue ? ledger.saveEntry({ ...entry, status: 'succeeded' }) : entry);
}
