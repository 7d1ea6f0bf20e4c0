import { z } from 'zod';
import { priceItem } from '../boats/boat';
import { LIMITS } from '../core/limits';
import { calendarDate, id, instant, serviceType, zoneLabel } from '../core/wire';
import { line, paragraph } from '../input/text';
import { plannedBoat } from './boat';
import { offer, offerEnding } from './offer';

const MOBILITY_NEEDS_LENGTH = 300;

/** Hours without a word from the captain until the captain is reminded, and the family shown other boats. */
export const REPLY_TIMEOUT_HOURS = { remindCaptain: 24, showOtherBoats: 48 };

export const requestFields = z.object({
  date: calendarDate,
  groupSize: z.int32().min(1),
  serviceType,
  wishes: paragraph(LIMITS.wishesLength),
  inMemoryOf: line(LIMITS.nameLength),
  mobilityNeeds: paragraph(MOBILITY_NEEDS_LENGTH),
  flexibleDates: z.boolean(),
});
export type RequestFields = z.infer<typeof requestFields>;

/** What an offer answers. Changing any of it withdraws the open offer. */
export const tripBasics = requestFields.pick({ date: true, groupSize: true, serviceType: true });
export type TripBasics = z.infer<typeof tripBasics>;

export const newRequest = requestFields.partial().extend({ boatId: id, ...tripBasics.shape });
export type NewRequest = z.infer<typeof newRequest>;

export const requestStatus = z.enum(['new', 'offered', 'booked', 'declined', 'closed']);
export type RequestStatus = z.infer<typeof requestStatus>;

export const OPEN_STATUSES: RequestStatus[] = ['new', 'offered'];
export const isOpenRequest = ({ status }: { status: RequestStatus }): boolean =>
  OPEN_STATUSES.includes(status);

export const requestEnding = z.enum([
  'declined',
  'withdrawn',
  'bookedElsewhere',
  'datePassed',
  'bookingCanceled',
  'boatRemoved',
  'accountDeleted',
  'blocked',
]);
export type RequestEnding = z.infer<typeof requestEnding>;

const requestReason = z.enum([...offerEnding.options, ...requestEnding.options]);
export type RequestReason = z.infer<typeof requestReason>;

export const requestSummary = requestFields.extend({
  id: z.string(),
  conversationId: z.string(),
  familyId: z.string(),
  captainId: z.string(),
  boatId: z.string(),
  status: requestStatus,
  reason: requestReason.nullable().describe('Why the request has ended, or is new again'),
  revision: z.int().describe('Rises when the date, group size or service changes'),
  createdAt: instant,
  createdAtZone: zoneLabel,
  family: z.object({ name: z.string() }),
  captain: z.object({ name: z.string() }),
  boat: plannedBoat,
});
export type RequestSummary = z.infer<typeof requestSummary>;

export const tripRequest = requestSummary.extend({
  boat: plannedBoat.extend({
    lat: z.number(),
    lng: z.number(),
    serviceTypes: z.array(serviceType),
    prices: z.array(priceItem.extend({ label: z.string() })),
  }),
  offers: z.array(offer).describe('Newest first'),
  bookingId: z.string().nullable(),
  bookingStartTime: instant
    .nullable()
    .describe("Differs from the accepted offer's once the booking is moved"),
  unansweredSince: instant.nullable().describe('When it was sent or changed, if the captain is silent since'),
});
export type TripRequest = z.infer<typeof tripRequest>;
