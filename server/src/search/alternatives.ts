import { milesBetween } from '@eight-bells/contract/search/distance';
import type { Alternatives } from '@eight-bells/contract/search/listing';
import {
  type BoatFilters,
  filterName,
  MOST_COUNTED,
  type SearchQuery,
} from '@eight-bells/contract/search/query';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { buildSearchExpression, resolveSearchArea, type SearchArea } from './boatSearch';
import { currentCensus } from './census';
import { roundMiles } from './searchBoats';

const SUGGESTED_CITY_COUNT = 3;

async function findCitiesWithMatches(ctx: Context, area: SearchArea, filters: BoatFilters) {
  const { homes } = await currentCensus(ctx);
  const citiesByDistance = [...homes]
    .map((town) => ({ ...town, distanceMiles: roundMiles(milesBetween(area.origin, town)) }))
    .sort((a, b) => a.distanceMiles - b.distanceMiles);
  const getColumn = (field: 'name' | 'lat' | 'lng') => citiesByDistance.map((city) => city[field]);

  // Rows are evaluated in array order, so the scan stops at the last city that it returns.
  const { rows } = await sql<{ ordinal: number; boatCount: number }>`
    select ordinal, count_boats(search, on_globe(lat, lng), ${MOST_COUNTED}) as boat_count
    from (select ${buildSearchExpression(area, filters, ctx.clock.now())} as search) parameters,
      unnest(${getColumn('name')}::text[], ${getColumn('lat')}::float8[], ${getColumn('lng')}::float8[])
        with ordinality as cities (name, lat, lng, ordinal)
    where count_boats(search, on_globe(lat, lng), 1, name) > 0
    order by ordinal limit ${sql.lit(SUGGESTED_CITY_COUNT)}`.execute(ctx.db);
  return rows.flatMap(({ ordinal, boatCount }) => {
    const city = citiesByDistance[ordinal - 1];
    return city ? { ...city, boatCount } : [];
  });
}

async function countHiddenBoats(ctx: Context, area: SearchArea, filters: BoatFilters) {
  const activeNames = filterName.options.filter(
    (name) => filters[name] !== undefined && filters[name] !== false,
  );
  const filterVariants = [filters, {}, ...activeNames.map((name) => ({ ...filters, [name]: undefined }))];
  const countExpressions = filterVariants.map(
    (variant) => sql`count_boats(${buildSearchExpression(area, variant, ctx.clock.now())},
      on_globe(${area.origin.lat}, ${area.origin.lng}), ${MOST_COUNTED})`,
  );
  const { rows } = await sql<{
    counts: number[];
  }>`select array[${sql.join(countExpressions)}] as counts`.execute(ctx.db);
  const [matchCount = 0, unfilteredCount = 0, ...countsWithoutFilter] = rows[0]?.counts ?? [];
  return {
    unfilteredCount,
    filters: activeNames
      .map((name, index) => ({ name, hiddenCount: (countsWithoutFilter[index] ?? 0) - matchCount }))
      .filter(({ hiddenCount }) => hiddenCount > 0),
  };
}

export async function findAlternatives(ctx: Context, query: SearchQuery): Promise<Alternatives> {
  const area = await resolveSearchArea(ctx, query);
  if (!area) return { cities: [], filters: [], unfilteredCount: 0 };
  const [cities, hiddenCounts] = await Promise.all([
    findCitiesWithMatches(ctx, area, query),
    countHiddenBoats(ctx, area, query),
  ]);
  return { cities, ...hiddenCounts };
}
