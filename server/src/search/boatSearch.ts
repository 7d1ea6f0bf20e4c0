import { LIMITS } from '@eight-bells/contract/core/limits';
import type { Position } from '@eight-bells/contract/core/wire';
import { milesToChord } from '@eight-bells/contract/search/distance';
import type { Place } from '@eight-bells/contract/search/place';
import type { BoatFilters, SearchQuery } from '@eight-bells/contract/search/query';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { currentCensus } from './census';
import { PRICE_CEILING_CENTS } from './partyPrices';
import { suggestPlaces } from './suggestPlaces';

export interface SearchArea {
  origin: Position;
  /** As a chord of the globe. */
  reach: number;
  /** What typed text was read as. */
  place?: Place;
}

const NEARBY = milesToChord(LIMITS.searchRadiusMiles);

export const EVERYWHERE: SearchArea = { origin: { lat: 39.83, lng: -98.58 }, reach: 2 };

/** Where a query looks, or undefined where its text is no US place. */
export async function areaOf(ctx: Context, { city, lat, lng }: SearchQuery): Promise<SearchArea | undefined> {
  if (lat !== undefined && lng !== undefined) return { origin: { lat, lng }, reach: NEARBY };
  if (lat !== lng) refuse('required', { field: lat === undefined ? 'lat' : 'lng' });
  if (city === undefined) return EVERYWHERE;
  const [place] = suggestPlaces(await currentCensus(ctx), city, 1);
  return place && { origin: place, reach: NEARBY, place };
}

/** The `boat_search` value that the database's search functions take. */
export function boatSearch(
  { origin, reach }: SearchArea,
  filters: BoatFilters,
  now: Date,
): RawBuilder<unknown> {
  const { guests = 1, type = null, maxPrice = Infinity, date = null, wheelchair = false } = filters;
  return sql`(on_globe(${origin.lat}, ${origin.lng}), ${reach}, ${now}, ${guests}, ${type},
    ${Math.min(maxPrice, PRICE_CEILING_CENTS)}, ${date}, ${LIMITS.daysAhead}, ${wheelchair})::boat_search`;
}

export async function evaluate<Value>(
  ctx: Pick<Context, 'db'>,
  expression: RawBuilder<Value>,
): Promise<Value> {
  const { value } = await ctx.db.selectNoFrom(expression.as('value')).executeTakeFirstOrThrow();
  return value as Value;
}
