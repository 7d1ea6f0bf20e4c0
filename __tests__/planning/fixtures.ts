import type { Offer } from '@eight-bells/contract/planning/offer';
import type { TripRequest } from '@eight-bells/contract/planning/request';
import { CAPTAIN, FAMILY } from '../support/people';

export const BOAT: TripRequest['boat'] = {
  id: '00000000-0000-4000-8000-0000000000b1',
  name: 'Evening Star',
  photo: null,
  capacity: 12,
  departureName: 'Shelter Island',
  city: 'San Diego',
  state: 'CA',
  lat: 32.7,
  lng: -117.2,
  boarding: 'rollOn',
  hasRestroom: true,
  hasShade: true,
  listed: true,
  serviceTypes: ['scattering'],
  prices: [
    { label: 'Morning trip', amountCents: 85_000, unit: 'flat', kind: 'package', serviceType: null },
    { label: 'Port fee', amountCents: 1_000, unit: 'perGuest', kind: 'required', serviceType: null },
    { label: 'Lunch', amountCents: 2_000, unit: 'perGuest', kind: 'extra', serviceType: null },
  ],
};

export const BOAT_DAYS = { from: '2090-03-01', to: '2091-02-28', taken: ['2090-03-15'] };

const SHARED_FIELDS = {
  conversationId: '00000000-0000-4000-8000-0000000000d1',
  familyId: FAMILY.id,
  captainId: CAPTAIN.id,
  captain: { name: CAPTAIN.name },
  boat: BOAT,
  date: '2090-03-20',
  groupSize: 6,
  serviceType: 'scattering',
  reason: null,
} as const;

export const REQUEST: TripRequest = {
  ...SHARED_FIELDS,
  id: '00000000-0000-4000-8000-0000000000a1',
  boatId: BOAT.id,
  family: { name: FAMILY.name },
  wishes: 'A reading',
  inMemoryOf: 'Robert Alder',
  mobilityNeeds: '',
  flexibleDates: false,
  status: 'new',
  revision: 0,
  createdAt: '2026-01-05T09:00:00-08:00',
  createdAtZone: 'PST',
  offers: [],
  bookingId: null,
  bookingStartTime: null,
  unansweredSince: null,
};

export const OFFER: Offer = {
  ...SHARED_FIELDS,
  id: '00000000-0000-4000-8000-0000000000e1',
  requestId: REQUEST.id,
  requestedDate: REQUEST.date,
  amountCents: 90_050,
  startTime: '2090-03-20T16:30:00-07:00',
  startTimeZone: 'PDT',
  durationMin: 90,
  inclusions: 'Rose petals',
  expiresAt: '2090-03-08T09:00:00-08:00',
  expiresAtZone: 'PST',
  status: 'open',
  held: false,
  contactHidden: false,
  refundDeadlines: [],
  previous: null,
};
