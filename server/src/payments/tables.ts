import type { Generated } from 'kysely';

export interface PaymentsTables {
  payments: {
    id: string;
    userId: string;
    offerId: string | null;
    orderId: string | null;
    amountCents: number;
    refundCents: Generated<number>;
    status: Generated<'open' | 'paid' | 'failed'>;
    createdAt: Date;
  };
}
