import { z } from 'zod';
import { boarding, priceItem } from '../boats/boat';
import { serviceType } from '../core/wire';
import { city } from './place';
import { filterName } from './query';

// Anyone may read these. The meeting point, the captain's phone and what to bring are not among them.
const publicBoat = z.object({
  id: z.string(),
  captainId: z.string(),
  name: z.string(),
  photos: z.array(z.string()),
  capacity: z.number(),
  departureName: z.string(),
  lat: z.number(),
  lng: z.number(),
  city: z.string(),
  state: z.string(),
  serviceTypes: z.array(serviceType),
  boarding,
  startingPriceCents: z.number(),
});

const boatCard = publicBoat.extend({
  /** Null where the search named no place. */
  distanceMiles: z.number().nullable(),
});
export type BoatCard = z.infer<typeof boatCard>;

export const pricedBoat = publicBoat.extend({ prices: z.array(priceItem.extend({ label: z.string() })) });
export type PricedBoat = z.infer<typeof pricedBoat>;

export const searchResult = pricedBoat.extend({ ...boatCard.shape, active: z.boolean() });
export type SearchResult = z.infer<typeof searchResult>;

export const boatDetail = pricedBoat.extend({
  description: z.string(),
  hasRestroom: z.boolean(),
  hasShade: z.boolean(),
  seating: z.string(),
  active: z.boolean(),
  captain: z.object({
    name: z.string(),
    verified: z.boolean(),
    /** Null until the captain has answered enough requests. */
    usualReplyMinutes: z.number().nullable(),
  }),
});
export type BoatDetail = z.infer<typeof boatDetail>;

/** The matching boats on one dock: the lowest starting price among them, and the largest capacity. */
export const dockPin = z.object({
  lat: z.number(),
  lng: z.number(),
  boatCount: z.number(),
  startingPriceCents: z.number(),
  capacity: z.number(),
});
export type DockPin = z.infer<typeof dockPin>;

export const alternatives = z.object({
  /** The nearest home cities of boats that pass every filter. */
  cities: z.array(city.extend({ distanceMiles: z.number() })),
  /** Each filter that, lifted alone, would show boats here. */
  filters: z.array(z.object({ name: filterName, hiddenCount: z.int() })),
  unfilteredCount: z.int(),
});
export type Alternatives = z.infer<typeof alternatives>;
