import { LIMITS } from '@eight-bells/contract/core/limits';
import { chordBetween, milesToChord, onGlobe } from '@eight-bells/contract/search/distance';
import { type City, type Place, placeLabel } from '@eight-bells/contract/search/place';
import type { Pool } from 'pg';
import type { Context } from '../core/context';
import { findPlace } from './places/findPlace';
import type { Town } from './places/gazetteer';
import { latitudeBand } from './places/sorted';

/** Where the listed boats are, for ranking and labeling places. Search results never come from it. */
export interface Census {
  /** The boats' home cities, busiest first. */
  homes: Set<Town>;
  boatsNear: (place: Place) => number;
}

const REACH = milesToChord(LIMITS.searchRadiusMiles);

async function takeCensus(ctx: Context, now: Date): Promise<Census & { goodUntil: number }> {
  const listed = ctx.db.selectFrom('boats').where('listedUntil', '>', now);
  const [dockRows, homeRows] = await Promise.all([
    listed
      .select(({ fn }) => ['lat', 'lng', fn.countAll<number>().as('boats')])
      .groupBy(['lat', 'lng'])
      .orderBy('lat')
      .execute(),
    listed
      .select(({ fn }) => ['city as name', 'state', fn.min('listedUntil').as('firstLapse')])
      .select(({ fn }) => [fn.avg<number>('lat').as('lat'), fn.avg<number>('lng').as('lng')])
      .groupBy(['city', 'state'])
      .orderBy(({ fn }) => fn.countAll(), 'desc')
      .orderBy('city')
      .execute(),
  ]);

  const docks = dockRows.map((dock) => ({ lat: dock.lat, boats: dock.boats, spot: onGlobe(dock) }));
  const counts = new Map<string, number>();
  const boatsNear = (place: Place) => {
    let count = counts.get(place.id);
    if (count === undefined) {
      const origin = onGlobe(place);
      count = latitudeBand(docks, place.lat, LIMITS.searchRadiusMiles).reduce(
        (total, { spot, boats }) => (chordBetween(origin, spot) <= REACH ? total + boats : total),
        0,
      );
      counts.set(place.id, count);
    }
    return count;
  };

  return {
    homes: new Set(homeRows.flatMap((home) => findPlace(placeLabel(home), home) ?? [])),
    boatsNear,
    goodUntil: Math.min(...homeRows.map(({ firstLapse }) => firstLapse.getTime())),
  };
}

function censusKeeper(ctx: Context): () => Promise<Census> {
  let kept: (Census & { goodUntil: number; version: string }) | undefined;
  let checking: Promise<Census> | undefined;

  const check = async () => {
    const { version } = await ctx.db.selectFrom('fleetVersion').select('version').executeTakeFirstOrThrow();
    const now = ctx.clock.now();
    if (kept?.version !== version || kept.goodUntil <= now.getTime()) {
      kept = { ...(await takeCensus(ctx, now)), version };
    }
    return kept;
  };
  // Calls that arrive together share one check.
  return () => (checking ??= check().finally(() => (checking = undefined)));
}

const keepers = new WeakMap<Pool, () => Promise<Census>>();

/** Counted again only when a boat has changed, on any server, or a captain's policy has run out. */
export function currentCensus(ctx: Context): Promise<Census> {
  const keeper = keepers.get(ctx.pool) ?? censusKeeper(ctx);
  keepers.set(ctx.pool, keeper);
  return keeper();
}

export const withBoatCount = (census: Census, place: Place): City => ({
  ...place,
  boatCount: census.boatsNear(place),
});
