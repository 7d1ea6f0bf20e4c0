import { shiftDay } from '@eight-bells/contract/core/time';
import { type NewOffer, newOffer } from '@eight-bells/contract/planning/offer';
import { newRequest, type RequestFields } from '@eight-bells/contract/planning/request';
import type { Context } from '@eight-bells/server/core/context';
import { createRequest } from '@eight-bells/server/planning/createRequest';
import { sendOffer } from '@eight-bells/server/planning/sendOffer';
import { readBoatDays } from '@eight-bells/server/planning/tripDays';
import { givenPerson, type Person } from './accounts';
import { givenBoat } from './captains';

export interface RequestOptions extends Partial<RequestFields> {
  family?: Person;
  boat?: Awaited<ReturnType<typeof givenBoat>>;
  /** Days from today at the departure point. Ignored if `date` is set. */
  daysAhead?: number;
}

/** Creates a request, with a new family and boat unless `options` supplies them. */
export async function seedRequest(ctx: Context, { daysAhead = 20, ...options }: RequestOptions = {}) {
  const family = options.family ?? (await givenPerson(ctx));
  const boat = options.boat ?? (await givenBoat(ctx));
  const date = options.date ?? shiftDay((await readBoatDays(ctx, boat.id)).from, daysAhead - 1);
  const defaults = {
    groupSize: 6,
    serviceType: 'scattering',
    wishes: 'A quiet morning, with time for a reading.',
  };
  const fields = newRequest.parse({ ...defaults, ...options, boatId: boat.id, date });
  const { id, conversationId } = await createRequest(ctx, family.id, fields);
  return { id, conversationId, date, family, captain: boat.captain, boat };
}

export interface OfferOptions extends RequestOptions, Partial<Omit<NewOffer, 'requestId'>> {
  request?: Awaited<ReturnType<typeof seedRequest>>;
}

export const DEFAULT_OFFER = {
  amountCents: 90_000,
  localTime: '09:00',
  durationMin: 120,
  inclusions: 'Rose petals\nCertificate with the coordinates',
  expiresInDays: 7,
};

export async function seedOffer(ctx: Context, options: OfferOptions = {}) {
  const request = options.request ?? (await seedRequest(ctx, options));
  const terms = newOffer.parse({ ...DEFAULT_OFFER, ...options, requestId: request.id });
  const { id, requestId, date, amountCents, startTime, expiresAt } = await sendOffer(
    ctx,
    request.captain.id,
    terms,
  );
  return { ...request, id, requestId, date, amountCents, startTime, expiresAt };
}
