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
import { areaOf, boatSearch, evaluate, type SearchArea } from './boatSearch';
import { currentCensus } from './census';
import { roundMiles } from './searchBoats';

const CITIES_OFFERED = 3;

async function nearestCitiesWithMatches(ctx: Context, area: SearchArea, filters: BoatFilters) {
  const { homes } = await currentCensus(ctx);
  const nearestFirst = [...homes]
    .map((town) => ({ ...town, distanceMiles: roundMiles(milesBetween(area.origin, town)) }))
    .sort((a, b) => a.distanceMiles - b.distanceMiles);
  const column = (field: 'name' | 'lat' | 'lng') => nearestFirst.map((town) => town[field]);

  // Cities are tried in the order given, so this stops at the third that has a match.
  const { rows } = await sql<{ turn: number; boatCount: number }>`
    select turn, count_boats(search, on_globe(lat, lng), ${MOST_COUNTED}) as boat_count
    from (select ${boatSearch(area, filters, ctx.clock.now())} as search) asked,
      unnest(${column('name')}::text[], ${column('lat')}::float8[], ${column('lng')}::float8[])
        with ordinality as homes (name, lat, lng, turn)
    where count_boats(search, on_globe(lat, lng), 1, name) > 0
    order by turn limit ${sql.lit(CITIES_OFFERED)}`.execute(ctx.db);
  return rows.flatMap(({ turn, boatCount }) => {
    const town = nearestFirst[turn - 1];
    return town ? { ...town, boatCount } : [];
  });
}

async function hiddenByFilters(ctx: Context, area: SearchArea, filters: BoatFilters) {
  const inUse = filterName.options.filter((name) => (filters[name] ?? false) !== false);
  const counts = [filters, {}, ...inUse.map((name) => ({ ...filters, [name]: undefined }))].map(
    (tried) => sql`count_boats(${boatSearch(area, tried, ctx.clock.now())},
      on_globe(${area.origin.lat}, ${area.origin.lng}), ${MOST_COUNTED})`,
  );
  const [shown = 0, unfilteredCount = 0, ...without] = await evaluate(
    ctx,
    sql<number[]>`array[${sql.join(counts)}]`,
  );
  return {
    unfilteredCount,
    filters: inUse
      .map((name, index) => ({ name, hiddenCount: (without[index] ?? 0) - shown }))
      .filter(({ hiddenCount }) => hiddenCount > 0),
  };
}

export async function findAlternatives(ctx: Context, query: SearchQuery): Promise<Alternatives> {
  const area = await areaOf(ctx, query);
  if (!area) return { cities: [], filters: [], unfilteredCount: 0 };
  const [cities, hidden] = await Promise.all([
    nearestCitiesWithMatches(ctx, area, query),
    hiddenByFilters(ctx, area, query),
  ]);
  return { cities, ...hidden };
}
