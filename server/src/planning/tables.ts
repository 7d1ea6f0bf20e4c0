import type { ServiceType } from '@eight-bells/contract/core/wire';
import type { OfferReason, OfferStatus } from '@eight-bells/contract/planning/offer';
import type { RequestReason, RequestStatus, TripBasics } from '@eight-bells/contract/planning/request';
import type { Generated, JSONColumnType } from 'kysely';

export interface PlanningTables {
  requests: {
    id: Generated<string>;
    familyId: string;
    captainId: string;
    boatId: string;
    date: string;
    groupSize: number;
    serviceType: ServiceType;
    wishes: Generated<string>;
    inMemoryOf: Generated<string>;
    mobilityNeeds: Generated<string>;
    flexibleDates: Generated<boolean>;
    status: Generated<RequestStatus>;
    reason: RequestReason | null;
    revision: Generated<number>;
    revisedAt: Date | null;
    replyCheckAt: Date | null;
    createdAt: Date;
  };
  offers: {
    id: Generated<string>;
    requestId: string;
    number: Generated<number>;
    amountCents: number;
    date: string;
    startTime: Date;
    timeZone: string;
    durationMin: number;
    inclusions: string;
    contactHidden: Generated<boolean>;
    requestSnapshot: JSONColumnType<TripBasics | null, never, string>;
    expiresAt: Date;
    remindAt: Date | null;
    status: Generated<OfferStatus>;
    reason: OfferReason | null;
    createdAt: Date;
  };
  savedReplies: { id: Generated<string>; captainId: string; text: string; createdAt: Date };
}
