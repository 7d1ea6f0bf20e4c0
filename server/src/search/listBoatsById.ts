import { startingPrice } from '@eight-bells/contract/boats/price';
import type { PricedBoat } from '@eight-bells/contract/search/listing';
import type { Context } from '../core/context';

/** Returns the boats in `boatIds` that are currently listed. */
export async function listBoatsById(ctx: Context, boatIds: string[]): Promise<PricedBoat[]> {
  const boats = await ctx.db
    .selectFrom('boats')
    .select(['id', 'captainId', 'name', 'photos', 'capacity', 'departureName', 'lat', 'lng', 'city', 'state'])
    .select(['serviceTypes', 'boarding', 'prices'])
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(boatIds))))
    .where('listedUntil', '>', ctx.clock.now())
    .execute();
  return boats.map((boat) => ({
    ...boat,
    startingPriceCents: startingPrice(boat.prices, boat.serviceTypes),
  }));
}
