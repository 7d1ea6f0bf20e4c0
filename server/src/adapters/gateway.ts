import { hash, randomBytes } from 'node:crypto';
import type { PostalAddress } from '@eight-bells/contract/input/address';
import type { Card } from '@eight-bells/contract/payments/card';
import type { PaymentFailure } from '@eight-bells/contract/payments/progress';

/** The state of a charge, refund or payout at the gateway. */
export interface GatewayResult {
  /**
   * - `succeeded`, `failed`: final.
   * - `pending`: recorded and not final. `needsReview`: the same, but only an operator can resolve it.
   * - `notFound`: the id has no record, though a request with that id may be in flight.
   * - `rejected`: this request had no effect. Another request with the same id may have had one.
   * - `unknown`: no usable response.
   */
  status: 'succeeded' | 'failed' | 'pending' | 'needsReview' | 'notFound' | 'rejected' | 'unknown';
  /** The gateway's own status or error code, for the operator. Contains no card or bank number. */
  detail: string;
  /** Set on a `failed` or `rejected` charge. */
  failure?: PaymentFailure;
}

export interface Transfer {
  id: string;
  amountCents: number;
}

interface BankAccount {
  captainId: string;
  holderName: string;
  routingNumber: string;
  accountNumber: string;
}

export interface Payee {
  captainId: string;
  payoutAccountId: string;
  holderName: string;
  address: PostalAddress;
}

/** No method throws, and each `create` is idempotent by `id`. Never call one inside a database transaction. */
export interface Gateway {
  createCharge: (payment: Transfer, card: Card) => Promise<GatewayResult>;
  getCharge: (payment: Transfer) => Promise<GatewayResult>;
  createRefund: (refund: Transfer, paymentId: string) => Promise<GatewayResult>;
  getRefund: (id: string) => Promise<GatewayResult>;
  /** Returns the account's id in the gateway's vault, or the reason for the failure. */
  storeBankAccount: (account: BankAccount) => Promise<{ id: string } | 'invalid' | 'unavailable'>;
  createPayout: (payout: Transfer, payee: Payee) => Promise<GatewayResult>;
  getPayout: (id: string) => Promise<GatewayResult>;
}

/** Hyperswitch requires exactly 30 characters. Commit the id before the request that uses it. */
export const generateGatewayId = (prefix: 'pay' | 'ref'): string =>
  `${prefix}_${randomBytes(13).toString('hex')}`;

/** Deterministic, so that a database restored from before a payout was sent cannot send it a second time. */
export const derivePayoutGatewayId = (payoutId: string, retryCount: number): string =>
  `out_${hash('sha256', `${payoutId} ${retryCount}`).slice(0, 26)}`;
