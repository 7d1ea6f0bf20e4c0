import {
  type OfferEnding,
  type OfferReason,
  type OfferStatus,
  getOfferErrorCode,
  getOfferStatus,
} from '@eight-bells/contract/planning/offer';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { type EventSource, recordEvent } from './announce';
import { type Actor, lockOffer, type OfferRow } from './rows';
import { setRequestStatus } from './setRequestStatus';

function getStatusForReason(reason: OfferReason): OfferStatus {
  if (reason === 'offerDeclined') return 'declined';
  return reason === 'offerExpired' ? 'expired' : 'withdrawn';
}

export function requireOpenOffer(ctx: Context, offer: OfferRow): void {
  const status = getOfferStatus(offer, ctx.clock.now().getTime());
  if (status !== 'open') refuse(getOfferErrorCode(status, offer.reason));
}

/** Updates only the offer row and returns the stored reason: `offerExpired` past `expiresAt`, else `cause`. */
export async function setOfferEnded<Reason extends OfferReason>(tx: Context, offer: OfferRow, cause: Reason) {
  if (offer.held) refuse('offer_held');
  const reason = offer.expiresAt <= tx.clock.now() ? 'offerExpired' : cause;
  await tx.db
    .updateTable('offers')
    .set({ status: getStatusForReason(reason), reason })
    .where('id', '=', offer.id)
    .execute();
  return reason;
}

/** Ends an open offer and resets its request to `new` with the same reason. */
export async function endOffer(tx: Context, offer: OfferRow, cause: OfferEnding, source: EventSource = {}) {
  const reason = await setOfferEnded(tx, offer, cause);
  await setRequestStatus(tx, offer.requestId, 'new', reason);
  await recordEvent(tx, offer, { kind: 'offerEnded', reason }, source);
}

/** Declines (family) or withdraws (captain) an offer. Idempotent. */
export const endOfferAsUser = (ctx: Context, offerId: string, actor: Actor, note = '') =>
  transact(ctx, async (tx) => {
    const offer = await lockOffer(tx, offerId, actor);
    const reason = actor.role === 'family' ? 'offerDeclined' : 'offerWithdrawn';
    if (offer.reason === reason) return;
    requireOpenOffer(tx, offer);
    await endOffer(tx, offer, reason, { senderId: actor.userId, note });
  });
