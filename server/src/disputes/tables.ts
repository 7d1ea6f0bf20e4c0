import type { DisputeResolution, DisputeSubject } from '@eight-bells/contract/disputes/dispute';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface DisputesTables {
  disputes: {
    id: Generated<string>;
    reporterId: string;
    bookingId: string | null;
    orderId: string | null;
    conversationId: string | null;
    subject: GeneratedAlways<DisputeSubject['subject']>;
    subjectId: GeneratedAlways<string>;
    description: string;
    createdAt: Date;
    closedAt: Date | null;
    resolution: Generated<DisputeResolution>;
    refundCents: Generated<number>;
    outcomeNote: Generated<string>;
  };
}

export type DisputeRow = Selectable<DisputesTables['disputes']>;
