import type { Generated } from 'kysely';

export interface CaptainsTables {
  captains: {
    userId: string;
    licenceNumber: string;
    licencePhotoUrl: string;
    insurer: string;
    policyNumber: string;
    policyExpiry: string;
    certificateUrl: string;
    verification: Generated<'pending' | 'verified' | 'rejected' | 'expired'>;
    rejectionReason: string | null;
    suspendedAt: Date | null;
    submittedAt: Date;
  };
}
