import { z } from 'zod';
import { calendarDate, cents, id, instant, localTime, serviceType, zoneLabel } from '../core/wire';
import { centsBetween } from '../input/amount';
import { paragraph } from '../input/text';
import { refundDeadlines } from '../payments/refundDeadlines';
import { plannedBoat } from './boat';

export const OFFER_LIMITS = { inclusionsLength: 2000, durationMin: 24 * 60, expiryDays: 14, perRequest: 50 };

export const newOffer = z.object({
  requestId: id,
  amountCents: centsBetween(100, 10_000_000),
  date: calendarDate.optional().describe("The request's date unless given"),
  localTime,
  durationMin: z.int().min(1).max(OFFER_LIMITS.durationMin),
  inclusions: paragraph(OFFER_LIMITS.inclusionsLength).default(''),
  expiresInDays: z.int().min(1).max(OFFER_LIMITS.expiryDays),
  requestRevision: z.int().optional().describe('If given, the offer is refused once the request has changed'),
});
export type NewOffer = z.infer<typeof newOffer>;

const offerStatus = z.enum(['open', 'accepted', 'declined', 'expired', 'withdrawn']);
export type OfferStatus = z.infer<typeof offerStatus>;

/** Why an offer ended and left its request waiting for another. */
export const offerEnding = z.enum([
  'offerDeclined',
  'offerWithdrawn',
  'offerExpired',
  'requestChanged',
  'dayTaken',
]);
export type OfferEnding = z.infer<typeof offerEnding>;

const offerReason = z.enum([...offerEnding.options, 'offerReplaced', 'requestEnded']);
export type OfferReason = z.infer<typeof offerReason>;

const offerTerms = z.object({
  amountCents: cents,
  startTime: instant,
  startTimeZone: zoneLabel,
  durationMin: z.int(),
  inclusions: z.string(),
});

export const offer = offerTerms.extend({
  id: z.string(),
  requestId: z.string(),
  conversationId: z.string(),
  familyId: z.string(),
  captainId: z.string(),
  date: z.string(),
  // These three are the request's, as it stood when the offer was sent.
  requestedDate: z.string(),
  groupSize: z.int(),
  serviceType,
  expiresAt: instant,
  expiresAtZone: zoneLabel,
  status: offerStatus,
  reason: offerReason.nullable(),
  held: z.boolean().describe('A payment is under way, so the offer can neither end nor change'),
  contactHidden: z.boolean().describe("The captain's contact details were taken out of `inclusions`"),
  refundDeadlines,
  previous: offerTerms.nullable().describe('The offer before this one on the same request'),
  boat: plannedBoat,
  captain: z.object({ name: z.string() }),
});
export type Offer = z.infer<typeof offer>;

interface OfferExpiry {
  status: OfferStatus;
  held: boolean;
  expiresAt: string | Date;
}

/** The effective status at `nowMs`, including an expiry that is not stored yet. */
export const getOfferStatus = ({ status, held, expiresAt }: OfferExpiry, nowMs: number): OfferStatus =>
  status === 'open' && !held && new Date(expiresAt).getTime() <= nowMs ? 'expired' : status;

/** The error code that explains why an offer is no longer open. */
export function getOfferErrorCode(status: Exclude<OfferStatus, 'open'>, reason: OfferReason | null) {
  if (reason === 'dayTaken') return 'day_taken';
  if (reason === 'offerReplaced') return 'offer_replaced';
  return `offer_${status}` as const;
}
