import type { ServiceType } from '@eight-bells/contract/core/wire';
import type { Generated } from 'kysely';

export interface PlanningTables {
  requests: {
    id: Generated<string>;
    familyId: string;
    captainId: string;
    boatId: string;
    date: string;
    groupSize: number;
    serviceType: ServiceType;
    wishes: string;
    inMemoryOf: Generated<string>;
    mobilityNeeds: Generated<string>;
    flexibleDates: Generated<boolean>;
    status: Generated<'new' | 'offered' | 'booked' | 'declined' | 'closed'>;
    createdAt: Date;
  };
  offers: {
    id: Generated<string>;
    requestId: string;
    amountCents: number;
    date: string;
    startTime: Date;
    timeZone: string;
    durationMin: number;
    inclusions: string;
    expiresAt: Date;
    status: Generated<'open' | 'accepted' | 'declined' | 'expired' | 'withdrawn'>;
    createdAt: Date;
  };
}
