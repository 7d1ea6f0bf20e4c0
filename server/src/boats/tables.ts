import type { Boarding, PriceItem } from '@eight-bells/contract/boats/boat';
import type { MeetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface BoatsTables {
  boats: {
    id: Generated<string>;
    captainId: string;
    name: string;
    description: string;
    photos: string[];
    capacity: number;
    departureName: string;
    lat: number;
    lng: number;
    timeZone: string;
    city: string;
    state: string;
    serviceTypes: ServiceType[];
    prices: JSONColumnType<PriceItem[]>;
    burialPrices: number[];
    scatteringPrices: number[];
    boarding: Boarding;
    hasRestroom: boolean;
    hasShade: boolean;
    seating: string;
    meeting: JSONColumnType<MeetingPoint>;
    whatToBring: string[];
    active: boolean;
    listedUntil: GeneratedAlways<Date>;
    createdAt: Date;
    deletedAt: Date | null;
  };
}
