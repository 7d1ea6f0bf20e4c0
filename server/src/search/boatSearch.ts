import { LIMITS } from '@eight-bells/contract/core/limits';
import type { Position } from '@eight-bells/contract/core/wire';
import { milesToChord } from '@eight-bells/contract/search/distance';
import type { Place } from '@eight-bells/contract/search/place';
import type { BoatFilters, SearchQuery } from '@eight-bells/contract/search/query';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { currentCensus } from './census';
import { PRICE_CEILING_CENTS } from './partyPrices';
import { suggestPlaces } from './suggestPlaces';

export interface SearchArea {
  origin: Position;
  /** A chord length on the unit sphere. */
  radius: number;
  /** The place that the `city` parameter resolved to. */
  place?: Place;
}

const SEARCH_RADIUS = milesToChord(LIMITS.searchRadiusMiles);

export const UNBOUNDED_AREA: SearchArea = { origin: { lat: 39.83, lng: -98.58 }, radius: 2 };

/** Returns undefined when `city` matches no US place. */
export async function resolveSearchArea(
  ctx: Context,
  { city, lat, lng }: SearchQuery,
): Promise<SearchArea | undefined> {
  if (lat !== undefined && lng !== undefined) return { origin: { lat, lng }, radius: SEARCH_RADIUS };
  if (lat !== undefined) refuse('required', { field: 'lng' });
  if (lng !== undefined) refuse('required', { field: 'lat' });
  if (city === undefined) return UNBOUNDED_AREA;
  const [place] = suggestPlaces(await currentCensus(ctx), city, 1);
  return place && { origin: place, radius: SEARCH_RADIUS, place };
}

/** The arguments of the SQL function `build_boat_search`, in order. */
export function buildSearchArguments(
  { origin, radius }: SearchArea,
  filters: BoatFilters,
  now: Date,
): unknown[] {
  const { guests = 1, type = null, maxPrice = Infinity, date = null, wheelchair = false } = filters;
  const maxPriceCents = Math.min(maxPrice, PRICE_CEILING_CENTS);
  return [
    origin.lat,
    origin.lng,
    radius,
    now,
    guests,
    type,
    maxPriceCents,
    date,
    LIMITS.daysAhead,
    wheelchair,
  ];
}

export const buildSearchExpression = (area: SearchArea, filters: BoatFilters, now: Date) =>
  sql`build_boat_search(${sql.join(buildSearchArguments(area, filters, now))})`;
