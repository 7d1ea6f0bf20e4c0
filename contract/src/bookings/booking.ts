import { z } from 'zod';
import { savedMeetingPoint } from '../boats/meetingPoint';
import { cents, instant, position, role, serviceType, zoneLabel } from '../core/wire';
import { refundDeadlines } from '../payments/refundDeadlines';

export const bookingStatus = z.enum(['confirmed', 'completed', 'cancelled', 'refunded']);
export type BookingStatus = z.infer<typeof bookingStatus>;

export const weatherStatus = z.enum(['goingAhead', 'watching', 'postponed']);
export type WeatherStatus = z.infer<typeof weatherStatus>;

/** `system` cancels a postponed booking whose rebooking deadline has passed. */
export const cancellationActor = z.enum(['family', 'captain', 'operator', 'system']);
export type CancellationActor = z.infer<typeof cancellationActor>;

/** A detail that is marked as changed until the family acknowledges it. */
export const changedField = z.enum([
  'address',
  'dock',
  'slip',
  'pin',
  'arriveBy',
  'directions',
  'parking',
  'gateCode',
  'stepFreeRoute',
  'photo',
  'whatToBring',
  'captainPhone',
]);
export type ChangedField = z.infer<typeof changedField>;

const detailChange = z.object({
  fields: z.array(changedField),
  changedAt: instant,
  changedAtZone: zoneLabel,
  isAcknowledged: z.boolean().describe('The family has confirmed seeing the change'),
});

const weatherUpdate = z.object({
  status: weatherStatus,
  note: z.string(),
  postedAt: instant,
  postedAtZone: zoneLabel,
});

const dateProposal = z.object({
  id: z.string(),
  proposedBy: role,
  startTime: instant,
  startTimeZone: zoneLabel,
  note: z.string(),
  refundDeadlines: refundDeadlines.describe('The deadlines that apply if the proposal is accepted'),
});
export type DateProposal = z.infer<typeof dateProposal>;

const tripRecord = z.object({
  position: position.nullable(),
  time: instant.nullable(),
  timeZone: zoneLabel.nullable(),
  epaFiler: role.nullable().describe('Who files the EPA report'),
});

const participant = z.object({ name: z.string(), phone: z.string().nullable() });

/** Phone numbers and meeting details are null or empty once the booking is cancelled or refunded. */
export const booking = z.object({
  id: z.string(),
  offerId: z.string(),
  requestId: z.string(),
  conversationId: z.string(),
  paymentId: z.string(),
  familyId: z.string(),
  captainId: z.string(),
  boatId: z.string(),
  status: bookingStatus,
  revision: z.int().describe('Increments with each change to the date, details, weather or status'),

  date: z.string(),
  startTime: instant,
  startTimeZone: zoneLabel,
  durationMin: z.int(),
  timeZone: z.string().describe("The departure point's IANA time zone"),
  arriveBy: instant.describe('Equals startTime once the meeting details are withheld'),
  arriveByZone: zoneLabel,
  returnTime: instant,
  returnTimeZone: zoneLabel,

  boat: z.object({
    name: z.string(),
    photo: z.string().nullable(),
    departureName: z.string(),
    city: z.string(),
    state: z.string(),
  }),
  serviceType,
  isOceanTrip: z.boolean().describe('False on inland waters, where no EPA report is due'),
  groupSize: z.int(),
  inMemoryOf: z.string(),
  wishes: z.string(),
  mobilityNeeds: z.string(),
  inclusions: z.string(),

  captain: participant,
  family: participant.describe('`phone` is the number that the family gave for the day'),
  backupContact: z.object({ name: z.string(), phone: z.string() }).nullable(),
  meetingPoint: z.string().nullable().describe('The address, dock and slip on one line'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  meeting: savedMeetingPoint.nullable(),
  whatToBring: z.array(z.string()),
  change: detailChange.nullable(),

  weather: weatherUpdate.nullable(),
  proposal: dateProposal.nullable(),
  rebookBy: z
    .string()
    .nullable()
    .describe('While postponed, the date on which it is refunded unless rebooked'),

  amountCents: cents,
  platformFeeCents: cents.describe('The fee on the amount that was not refunded'),
  refundCents: cents,
  refundOwedCents: cents.describe('The part of `refundCents` that the gateway has not confirmed yet'),
  refundDeadlines,

  createdAt: instant,
  createdAtZone: zoneLabel,
  cancelledAt: instant.nullable(),
  cancelledAtZone: zoneLabel.nullable(),
  cancelledBy: cancellationActor.nullable(),
  completedAt: instant.nullable(),
  completedAtZone: zoneLabel.nullable(),
  tripRecord: tripRecord.nullable().describe('Present once the trip is completed'),
});
export type Booking = z.infer<typeof booking>;
