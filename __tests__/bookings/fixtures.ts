import type { Booking } from '@eight-bells/contract/bookings/booking';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { shiftDay, todayBeside } from '@eight-bells/contract/core/time';
import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { page, type Replies } from '../support/fakeServer';
import { CAPTAIN, FAMILY } from '../support/people';

const BOOKING_ID = '00000000-0000-4000-8000-0000000000b1';
export const BOOKING_PATH = `/bookings/${BOOKING_ID}`;

/** A confirmed booking at 9:00 AM PST, `daysAhead` days from today at the harbor. */
export function buildBooking({
  daysAhead = 40,
  ...overrides
}: Partial<Booking> & { daysAhead?: number } = {}): Booking {
  const date = shiftDay(todayBeside('2030-01-01T00:00:00-08:00', Date.now()), daysAhead);
  const buildInstant = (time: string) => `${date}T${time}:00-08:00`;
  const position = { lat: 32.7152, lng: -117.2268 };
  return {
    id: BOOKING_ID,
    offerId: 'offer-1',
    requestId: 'request-1',
    conversationId: 'conversation-1',
    paymentId: 'payment-1',
    familyId: FAMILY.id,
    captainId: CAPTAIN.id,
    boatId: 'boat-1',
    status: 'confirmed',
    revision: 0,
    date,
    timeZone: 'America/Los_Angeles',
    durationMin: 120,
    startTime: buildInstant('09:00'),
    startTimeZone: 'PST',
    arriveBy: buildInstant('08:40'),
    arriveByZone: 'PST',
    returnTime: buildInstant('11:00'),
    returnTimeZone: 'PST',
    boat: {
      name: 'Evening Star',
      photo: null,
      departureName: 'Shelter Island',
      city: 'San Diego',
      state: 'CA',
    },
    serviceType: 'scattering',
    isOceanTrip: true,
    groupSize: 6,
    inMemoryOf: '',
    wishes: '',
    mobilityNeeds: '',
    inclusions: 'Rose petals',
    captain: { name: CAPTAIN.name, phone: CAPTAIN.phone },
    family: { name: FAMILY.name, phone: null },
    backupContact: null,
    meetingPoint: 'Pier 5 (North) & Bay St, Dock B, Slip 14',
    ...position,
    meeting: {
      address: 'Pier 5 (North) & Bay St',
      dock: 'B',
      slip: '14',
      ...position,
      directions: 'Take the blue gate.',
      parking: '',
      gateCode: '2718',
      stepFreeRoute: '',
      photoUrl: '/photos/00000000-0000-4000-8000-0000000000d1',
      arriveEarlyMin: 20,
    },
    whatToBring: ['A warm layer'],
    change: null,
    weather: null,
    proposal: null,
    rebookBy: null,
    amountCents: 90_000,
    platformFeeCents: 9_000,
    refundCents: 0,
    refundOwedCents: 0,
    refundDeadlines: [],
    createdAt: '2026-01-05T09:00:00-08:00',
    createdAtZone: 'PST',
    cancelledAt: null,
    cancelledAtZone: null,
    cancelledBy: null,
    completedAt: null,
    completedAtZone: null,
    tripRecord: null,
    ...overrides,
  };
}

const GUIDE = {
  stateCode: 'CA',
  title: 'California',
  summary: 'California asks for a permit.',
  minDistanceNote: 'Go at least 3 nautical miles out.',
  permitSteps: ['Ask for form VS 9.'],
  burialSteps: [],
  travelSteps: [],
  dayChecklist: [],
  offices: ['The county registrar'],
  sources: [],
  updatedAt: '2026-01-05T17:00:00+00:00',
};

/** Replies that read `bookings` on each call, so a test can change the array between syncs. */
export function buildBookingReplies(bookings: Booking[]): Replies {
  const listBookings = ({ query }) =>
    page(bookings.filter(({ status }) => (status === 'confirmed') === (query.period === 'upcoming')));
  return [
    [bookingRoutes.listBookings, listBookings],
    [bookingRoutes.readBooking, ({ params }) => bookings.find(({ id }) => id === params.id)],
    [bookingRoutes.readAvailableDays, { from: '2030-01-01', to: '2030-12-31', taken: [] }],
    [checklistRoutes.readChecklist, { items: [] }],
    [guideRoutes.listGuides, page([GUIDE])],
  ];
}
