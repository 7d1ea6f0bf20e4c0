import type { MeetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import type {
  BookingStatus,
  CancellationActor,
  ChangedField,
  WeatherStatus,
} from '@eight-bells/contract/bookings/booking';
import type { BackupContact } from '@eight-bells/contract/bookings/input';
import type { Position, Role } from '@eight-bells/contract/core/wire';
import type { Generated, JSONColumnType } from 'kysely';

type NullableJson<Value extends object> = JSONColumnType<Value | null, never, string | null>;

export interface StoredProposal {
  id: string;
  proposedBy: Role;
  startMs: number;
  note: string;
}

export interface BookingsTables {
  bookings: {
    id: Generated<string>;
    offerId: string;
    requestId: string;
    conversationId: string;
    paymentId: string;
    familyId: string;
    captainId: string;
    boatId: string;
    boatName: string;
    departureName: string;
    city: string;
    state: string;
    timeZone: string;
    date: string;
    startTime: Date;
    durationMin: number;
    amountCents: number;
    meeting: JSONColumnType<MeetingPoint>;
    whatToBring: string[];
    changedFields: Generated<ChangedField[]>;
    changedAt: Date | null;
    changeAcknowledged: Generated<boolean>;
    familyPhone: string | null;
    backupContact: NullableJson<BackupContact>;
    weather: WeatherStatus | null;
    weatherNote: Generated<string>;
    weatherPostedAt: Date | null;
    proposal: NullableJson<StoredProposal>;
    revision: Generated<number>;
    status: Generated<BookingStatus>;
    createdAt: Date;
    remindAt: Date | null;
    completedAt: Date | null;
    servicePosition: NullableJson<Position>;
    serviceTime: Date | null;
    epaFiler: Role | null;
    cancelledAt: Date | null;
    cancelledBy: CancellationActor | null;
    releaseAt: Date | null;
  };
}
