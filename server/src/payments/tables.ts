import type { PaymentFailure } from '@eight-bells/contract/payments/progress';
import type { Generated, Selectable } from 'kysely';

/** The polling state that payments, refunds and payouts share. */
export interface GatewayColumns {
  gatewayDetail: Generated<string>;
  needsOperator: Generated<boolean>;
  nextCheckAt: Date | null;
}

export interface PaymentsTables {
  payments: GatewayColumns & {
    id: string;
    userId: string;
    offerId: string | null;
    orderId: string | null;
    amountCents: number;
    refundCents: Generated<number>;
    refundOwedCents: Generated<number>;
    status: Generated<'open' | 'paid' | 'failed' | 'returned'>;
    failure: PaymentFailure | null;
    chargeRequestCount: Generated<number>;
    notFoundSince: Date | null;
    holdReleasedAt: Date | null;
    createdAt: Date;
  };
  refunds: GatewayColumns & {
    id: Generated<string>;
    paymentId: string;
    amountCents: number;
    reason: string;
    gatewayId: string;
    failureCount: Generated<number>;
    createdAt: Date;
    confirmedAt: Date | null;
  };
}

export type Payment = Selectable<PaymentsTables['payments']>;
export type Refund = Selectable<PaymentsTables['refunds']>;
