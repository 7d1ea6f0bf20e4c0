import { createBooking } from '../bookings/createBooking';
import { bookHeldDay, claimDay, freeDay } from '../calendar/captainDays';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';
import { Refusal, refuse } from '../core/refusal';
import { createPayout } from '../payouts/captainShare';
import { acceptOffer } from '../planning/acceptOffer';
import { requirePayableOffer } from '../planning/requirePayableOffer';
import { lockOffer, type OfferRow } from '../planning/rows';
import { createPayment } from './paymentRow';
import type { Purchase } from './purchase';
import type { Payment } from './tables';

const announceHoldChange = (tx: Context, { familyId, captainId }: OfferRow) =>
  announceChange(tx, [familyId, captainId], ['/offers', '/requests']);

/** Holds the captain's day for the offer. Throws a `Refusal` if the offer cannot be paid for. */
async function holdOffer(tx: Context, offerId: string, familyId: string): Promise<OfferRow> {
  const offer = await requirePayableOffer(tx, offerId, familyId);
  const isClaimed = await claimDay(tx, {
    captainId: offer.captainId,
    date: offer.date,
    kind: 'held',
    offerId,
  });
  if (!isClaimed) refuse('day_taken');
  announceHoldChange(tx, offer);
  return offer;
}

/** Returns the id of the offer's open or paid payment. If it has none, holds the day and creates one. */
export async function openOfferPayment(tx: Context, offerId: string, familyId: string): Promise<string> {
  await lockOffer(tx, offerId, { userId: familyId, role: 'family' });
  const existing = await tx.db
    .selectFrom('payments')
    .select('id')
    .where('offerId', '=', offerId)
    .where('status', 'in', ['open', 'paid'])
    .executeTakeFirst();
  if (existing) return existing.id;

  const { amountCents } = await holdOffer(tx, offerId, familyId);
  return createPayment(tx, { userId: familyId, offerId, amountCents });
}

/** Returns whether the offer holds its day, after renewing a released hold if the offer is still payable. */
async function ensureHold(tx: Context, offerId: string): Promise<boolean> {
  const offer = await lockOffer(tx, offerId);
  if (offer.held) return offer.startTime > tx.clock.now();
  try {
    await holdOffer(tx, offerId, offer.familyId);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

export const createOfferPurchase = ({ id: paymentId }: Payment, offerId: string): Purchase => ({
  screenPath: `/checkout/${offerId}`,
  acquireLocks: (tx) => lockOffer(tx, offerId),
  fulfill: async (tx) => {
    if (!(await ensureHold(tx, offerId))) return false;
    await bookHeldDay(tx, offerId);
    await acceptOffer(tx, offerId);
    await createBooking(tx, { offerId, paymentId });
    await createPayout(tx, paymentId);
    return true;
  },
  releaseHold: async (tx) => {
    const offer = await lockOffer(tx, offerId);
    await freeDay(tx, offerId);
    announceHoldChange(tx, offer);
  },
});

export async function getBookingId(ctx: Context, paymentId: string): Promise<string> {
  const { id } = await ctx.db
    .selectFrom('bookings')
    .select('id')
    .where('paymentId', '=', paymentId)
    .executeTakeFirstOrThrow();
  return id;
}
