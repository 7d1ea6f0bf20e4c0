import { z } from 'zod';

export const place = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Given where the place is a ZIP code's area. */
  zip: z.string().optional(),
});
export type Place = z.infer<typeof place>;

export const city = place.extend({
  /** How many boats a search here finds. */
  boatCount: z.int(),
});
export type City = z.infer<typeof city>;

export const coast = z.enum(['pacific', 'atlantic', 'gulf', 'alaska', 'islands', 'inland']);
export type Coast = z.infer<typeof coast>;

export const coastCities = z.object({ id: coast, cities: z.array(city) });
export type CoastCities = z.infer<typeof coastCities>;

/** "San Diego, CA", or "San Diego, CA 92106". Typed back in, it finds the same place. */
export const placeLabel = ({ name, state, zip }: Pick<Place, 'name' | 'state' | 'zip'>): string =>
  `${name}, ${state} ${zip ?? ''}`.trim();
