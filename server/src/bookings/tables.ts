import type { MeetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import type { Generated, JSONColumnType } from 'kysely';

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
    weather: 'goingAhead' | 'watching' | 'postponed' | null;
    weatherNote: Generated<string>;
    revision: Generated<number>;
    status: Generated<'confirmed' | 'completed' | 'cancelled' | 'refunded'>;
    createdAt: Date;
    completedAt: Date | null;
    cancelledAt: Date | null;
    releaseAt: Date | null;
  };
}
