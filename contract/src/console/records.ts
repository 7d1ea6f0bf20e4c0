import { z } from 'zod';
import { ownBoat } from '../boats/listing';
import { booking } from '../bookings/booking';
import { captainProfile } from '../captains/profile';
import { message } from '../conversations/message';
import { cents, instant } from '../core/wire';
import { disputeResolution, disputeSubject } from '../disputes/dispute';
import { guideContent } from '../guides/guide';
import { offer } from '../planning/offer';
import { order } from '../store/order';
import { product } from '../store/product';

export const waitingCounts = z.object({
  captains: z.int(),
  disputes: z.int(),
  bookings: z.int(),
  orders: z.int(),
  payments: z.int(),
  refunds: z.int(),
  payouts: z.int(),
});
export type WaitingCounts = z.infer<typeof waitingCounts>;

const contact = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});
export type Contact = z.infer<typeof contact>;

export const captainSummary = captainProfile
  .pick({ verification: true, awaitsReview: true, suspended: true, policyExpiry: true, submittedAt: true })
  .extend({ ...contact.shape, isRenewal: z.boolean() });
export type CaptainSummary = z.infer<typeof captainSummary>;

export const captainDetail = captainSummary.extend({
  ...captainProfile.omit({ userId: true, payoutAccountId: true }).shape,
  hasPayoutAccount: z.boolean(),
  boats: z.array(ownBoat.omit({ meeting: true })),
});
export type CaptainDetail = z.infer<typeof captainDetail>;

export const guideSummary = z.object({
  id: z.string().describe('The state code'),
  title: z.string(),
  isEdited: z.boolean(),
  updatedAt: instant,
});
export type GuideSummary = z.infer<typeof guideSummary>;

export const guideDetail = guideSummary.extend(guideContent.shape);
export type GuideDetail = z.infer<typeof guideDetail>;

export const productDetail = product
  .omit({ inStock: true, maxQty: true })
  .extend({ stockCount: z.int(), active: z.boolean() });
export type ProductDetail = z.infer<typeof productDetail>;

export const orderSummary = order
  .pick({ id: true, number: true, totalCents: true, status: true, createdAt: true })
  .extend({ buyerName: z.string() });
export type OrderSummary = z.infer<typeof orderSummary>;

export const orderDetail = order.extend({ buyer: contact });
export type OrderDetail = z.infer<typeof orderDetail>;

export const bookingSummary = booking.pick({ id: true, status: true, date: true, amountCents: true }).extend({
  boatName: z.string(),
  familyName: z.string(),
  captainName: z.string(),
  risk: z.enum(['suspended', 'uninsured']).nullable(),
});
export type BookingSummary = z.infer<typeof bookingSummary>;

export const bookingDetail = booking
  .pick({
    boat: true,
    startTime: true,
    startTimeZone: true,
    serviceType: true,
    groupSize: true,
    weather: true,
    refundCents: true,
    refundOwedCents: true,
  })
  .extend({
    ...bookingSummary.shape,
    family: contact,
    captain: contact,
    payout: z
      .object({
        amountCents: cents,
        feeCents: cents,
        status: z.enum(['pending', 'paid', 'failed']),
        isSent: z.boolean(),
      })
      .nullable(),
  });
export type BookingDetail = z.infer<typeof bookingDetail>;

export const disputeSummary = z.object({
  id: z.string(),
  subject: disputeSubject.shape.subject,
  reporterName: z.string(),
  description: z.string(),
  createdAt: instant,
  closedAt: instant.nullable(),
  resolution: disputeResolution.describe('Meaningful once `closedAt` is set'),
});
export type DisputeSummary = z.infer<typeof disputeSummary>;

export const disputeDetail = disputeSummary.extend({
  refundCents: cents,
  outcomeNote: z.string(),
  booking: bookingDetail.nullable(),
  order: orderDetail.nullable(),
  participants: z.object({ family: contact, captain: contact }).nullable().describe('Null for an order'),
});
export type DisputeDetail = z.infer<typeof disputeDetail>;

export const disputeMessage = message
  .pick({ id: true, senderId: true, text: true, photoUrl: true, event: true, sentAt: true, sentAtZone: true })
  .extend({
    offer: offer
      .pick({ amountCents: true, startTime: true, startTimeZone: true, durationMin: true, inclusions: true })
      .nullable(),
  });
export type DisputeMessage = z.infer<typeof disputeMessage>;

/** A payment, refund or payout that has not settled. */
export const transfer = z.object({
  id: z.string(),
  userName: z.string(),
  amountCents: cents,
  startedAt: instant,
  gatewayId: z.string(),
  gatewayDetail: z.string(),
  needsDecision: z.boolean().describe('False while the server expects to settle it by polling'),
});
export type Transfer = z.infer<typeof transfer>;
