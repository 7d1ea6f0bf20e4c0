import { chordToMiles } from '@eight-bells/contract/search/distance';
import type { SearchResult, DockPin } from '@eight-bells/contract/search/listing';
import type { BoatListQuery, DockBounds, SearchQuery } from '@eight-bells/contract/search/query';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../core/context';
import { readCursor, toPage } from '../core/paging';
import {
  buildSearchArguments,
  buildSearchExpression,
  resolveSearchArea,
  type SearchArea,
  UNBOUNDED_AREA,
} from './boatSearch';

type BoatRow = Omit<SearchResult, 'distanceMiles'> & { chord: number };

// Sent through the pool, because compiling it with Kysely on each request is a measurable share of the route's time.
const NEAREST_BOATS_SQL =
  'select nearest_boats(build_boat_search($1, $2, $3, $4, $5, $6, $7, $8, $9, $10), $11, $12, $13, $14) as boats';

const cursorSchema = z.tuple([z.coerce.number<string>().min(0).max(2), z.guid()]);

export const roundMiles = (miles: number): number => Math.round(miles * 100) / 100;

function formatSqlBox({ south, west, north, east }: DockBounds): string | null {
  if ((south ?? west ?? north ?? east) === undefined) return null;
  return `(${west ?? -180},${south ?? -90}),(${east ?? 180},${north ?? 90})`;
}

/** Selects one row more than `query.limit`, so that `toPage` can tell whether another page follows. */
async function selectNearestBoats(ctx: Context, area: SearchArea, query: BoatListQuery): Promise<BoatRow[]> {
  const [afterChord, afterId] = query.cursor ? readCursor(query.cursor, cursorSchema) : [null, null];
  const searchArguments = buildSearchArguments(area, query, ctx.clock.now());
  const { rows } = await ctx.pool.query<{ boats: BoatRow[] }>({
    name: 'nearest_boats',
    text: NEAREST_BOATS_SQL,
    values: [...searchArguments, query.limit + 1, afterChord, afterId, formatSqlBox(query)],
  });
  return rows[0]?.boats ?? [];
}

export async function searchBoats(ctx: Context, query: BoatListQuery) {
  const area = await resolveSearchArea(ctx, query);
  const rows = area ? await selectNearestBoats(ctx, area, query) : [];
  const { items, nextCursor } = toPage(rows, query.limit, ({ chord, id }) => [chord, id]);
  const addDistance = (boat: BoatRow): SearchResult =>
    Object.assign(boat, {
      distanceMiles: area === UNBOUNDED_AREA ? null : roundMiles(chordToMiles(boat.chord)),
    });
  return { items: items.map(addDistance), nextCursor, place: area?.place ?? null };
}

export async function listDockPins(ctx: Context, query: SearchQuery): Promise<DockPin[]> {
  const area = await resolveSearchArea(ctx, query);
  if (!area) return [];
  const search = buildSearchExpression(area, query, ctx.clock.now());
  const { rows } = await sql<{ pins: DockPin[] }>`select dock_pins(${search}) as pins`.execute(ctx.db);
  return rows[0]?.pins ?? [];
}
