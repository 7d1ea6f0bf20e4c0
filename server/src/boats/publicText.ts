import { isDeepStrictEqual } from 'node:util';
import type { BoatListing } from '@eight-bells/contract/boats/listing';

type PublicText = Pick<BoatListing, 'name' | 'description' | 'departureName' | 'seating' | 'prices'>;

/** Every word of the captain's that anyone can read before booking, passed through `rewrite`. */
export const publicText = (boat: PublicText, rewrite = (text: string) => text): PublicText => ({
  name: rewrite(boat.name),
  description: rewrite(boat.description),
  departureName: rewrite(boat.departureName),
  seating: rewrite(boat.seating),
  prices: boat.prices.map((item) => ({ ...item, label: rewrite(item.label) })),
});

export const hasSameText = (a: PublicText, b: PublicText): boolean =>
  isDeepStrictEqual(publicText(a), publicText(b));
