import type { Card } from '@eight-bells/contract/payments/card';
import { type Context, transact } from '@eight-bells/server/core/context';
import { getBookingId, openOfferPayment } from '@eight-bells/server/payments/offerPurchase';
import { chargePayment } from '@eight-bells/server/payments/syncPayment';
import { TEST_CARDS } from '../standIns/gateway/testNumbers';
import { type OfferOptions, seedOffer } from './planning';

/** A valid card for a request body. `number` selects the stand-in's response: see `TEST_CARDS`. */
export const buildCard = (number = TEST_CARDS.approved): Card => ({
  number,
  expMonth: 12,
  expYear: 2044,
  cvc: '123',
  name: 'Ruth Okafor',
  zip: '92101',
});

/** Pays for an open offer through the gateway stand-in. `id` in the result is the booking's. */
export async function payOffer(ctx: Context, offerId: string, familyId: string) {
  const paymentId = await transact(ctx, (tx) => openOfferPayment(tx, offerId, familyId));
  await chargePayment(ctx, paymentId, buildCard());
  return { id: await getBookingId(ctx, paymentId), paymentId };
}

export interface BookingOptions extends OfferOptions {
  offer?: Awaited<ReturnType<typeof seedOffer>>;
}

/** Creates a confirmed booking, with a new offer unless `options` supplies one. */
export async function seedBooking(ctx: Context, options: BookingOptions = {}) {
  const offer = options.offer ?? (await seedOffer(ctx, options));
  return { ...offer, offerId: offer.id, ...(await payOffer(ctx, offer.id, offer.family.id)) };
}
