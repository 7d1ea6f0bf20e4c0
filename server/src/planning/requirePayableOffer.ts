import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { findBoatMismatch, requireFreeDay } from './checkTrip';
import { requireOpenOffer } from './endOffer';
import { lockOffer, type OfferRow } from './rows';

/** Locks the captain and validates the offer. A held offer was validated when its payment started. */
export async function requirePayableOffer(tx: Context, offerId: string, familyId: string): Promise<OfferRow> {
  const offer = await lockOffer(tx, offerId, { userId: familyId, role: 'family' });
  requireOpenOffer(tx, offer);
  if (offer.held) return offer;
  if (findBoatMismatch(offer)) refuse(offer.boat.listed ? 'boat_no_longer_fits' : 'boat_unavailable');
  await requireFreeDay(tx, offer.captainId, offer.date);
  return offer;
}
