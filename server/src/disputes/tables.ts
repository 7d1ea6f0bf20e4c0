import type { Generated } from 'kysely';

export interface DisputesTables {
  disputes: {
    id: Generated<string>;
    reporterId: string;
    bookingId: string | null;
    orderId: string | null;
    conversationId: string | null;
    description: string;
    createdAt: Date;
    closedAt: Date | null;
  };
}
