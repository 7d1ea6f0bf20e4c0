import { z } from 'zod';
import { problem } from '../core/problem';
import { cents, type ServiceType, serviceType } from '../core/wire';
import { boarding, boatFields, type PriceItem, priceItem } from './boat';
import { savedMeetingPoint } from './meetingPoint';
import { estimatePrice } from './price';

/** Each service needs a package, and a price can be tied only to a service that the boat offers. */
export function checkPrices(
  { serviceTypes, prices }: { serviceTypes: ServiceType[]; prices: PriceItem[] },
  context: z.RefinementCtx,
): void {
  for (const service of serviceTypes) {
    if (estimatePrice(prices, service, 1)) continue;
    context.addIssue({ code: 'custom', path: ['prices'], message: problem(`${service}_package_needed`) });
  }
  if (prices.some((item) => item.serviceType && !serviceTypes.includes(item.serviceType))) {
    context.addIssue({ code: 'custom', path: ['prices'], message: problem('price_for_other_service') });
  }
}

/** A whole boat, as its captain sends it. */
export const boatListing = boatFields.superRefine(checkPrices);
export type BoatListing = z.infer<typeof boatListing>;

export const departureZone = z.object({
  timeZone: z.string(),
  /** Such as "Pacific Time". */
  timeZoneName: z.string(),
});

/** A boat as its own captain reads it, with the private meeting point. */
export const ownBoat = z.object({
  id: z.string(),
  captainId: z.string(),
  name: z.string(),
  description: z.string(),
  photos: z.array(z.string()),
  capacity: z.int(),
  departureName: z.string(),
  lat: z.number(),
  lng: z.number(),
  city: z.string(),
  state: z.string(),
  ...departureZone.shape,
  serviceTypes: z.array(serviceType),
  prices: z.array(priceItem.extend({ label: z.string() })),
  startingPriceCents: cents,
  boarding,
  hasRestroom: z.boolean(),
  hasShade: z.boolean(),
  seating: z.string(),
  meeting: savedMeetingPoint,
  whatToBring: z.array(z.string()),
  active: z.boolean(),
  /** Whether families can find it now. */
  listed: z.boolean(),
});
export type OwnBoat = z.infer<typeof ownBoat>;

export const savedBoat = ownBoat.extend({
  /** The captain's own phone number or email address was replaced in the public text. */
  contactHidden: z.boolean(),
});
