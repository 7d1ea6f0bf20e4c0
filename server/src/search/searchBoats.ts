import { chordToMiles } from '@eight-bells/contract/search/distance';
import type { BoatCard, DockPin } from '@eight-bells/contract/search/listing';
import type { BoatListQuery, DockBounds, SearchQuery } from '@eight-bells/contract/search/query';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../core/context';
import { mapPage, readCursor, toPage } from '../core/paging';
import { areaOf, boatSearch, evaluate, EVERYWHERE, type SearchArea } from './boatSearch';

type FoundBoat = Omit<BoatCard, 'distanceMiles'> & { chord: number };

const chordAndId = z.tuple([z.coerce.number<string>().min(0).max(2), z.guid()]);

export const roundMiles = (miles: number): number => Math.round(miles * 100) / 100;

function boxOf({ south, west, north, east }: DockBounds): string | null {
  if ((south ?? west ?? north ?? east) === undefined) return null;
  return `(${west ?? -180},${south ?? -90}),(${east ?? 180},${north ?? 90})`;
}

export function nearestBoats(area: SearchArea, query: BoatListQuery, now: Date) {
  const [afterChord, afterId] = query.cursor ? readCursor(query.cursor, chordAndId) : [null, null];
  return sql<FoundBoat[]>`nearest_boats(
    ${boatSearch(area, query, now)}, ${query.limit + 1}, ${afterChord}, ${afterId}, ${boxOf(query)})`;
}

export async function searchBoats(ctx: Context, query: BoatListQuery) {
  const area = await areaOf(ctx, query);
  const found = area ? await evaluate(ctx, nearestBoats(area, query, ctx.clock.now())) : [];
  const page = mapPage(
    toPage(found, query.limit, ({ chord, id }) => [chord, id]),
    (boat): BoatCard =>
      Object.assign(boat, {
        distanceMiles: area === EVERYWHERE ? null : roundMiles(chordToMiles(boat.chord)),
      }),
  );
  return { ...page, place: area?.place ?? null };
}

export async function dockPins(ctx: Context, query: SearchQuery): Promise<DockPin[]> {
  const area = await areaOf(ctx, query);
  return area ? evaluate(ctx, sql<DockPin[]>`dock_pins(${boatSearch(area, query, ctx.clock.now())})`) : [];
}
