import type { Papers, Verification } from '@eight-bells/contract/captains/profile';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface CaptainsTables {
  captains: Papers & {
    userId: string;
    verification: Generated<Verification>;
    renewal: JSONColumnType<Papers | null, string | null | undefined, string | null>;
    rejectionReason: string | null;
    awaitsReview: GeneratedAlways<boolean>;
    submissionId: Generated<string>;
    submittedAt: Date;
    suspendedAt: Date | null;
    suspensionReason: string | null;
    policyCheckOn: string | null;
  };
}
