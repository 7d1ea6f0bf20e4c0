import type { DockPin } from '@eight-bells/contract/search/listing';
import Supercluster from 'supercluster';
import type { MapRegion } from '../../../services/mapSurface';
import { type Bounds, getDockBounds, mergeBounds } from '../positions';

/** Pins closer than this many points would overlap. */
const CLUSTER_RADIUS = 80;

/** One dock, or several that are too close to draw apart. */
export interface Cluster extends DockPin {
  bounds: Bounds;
}

/** The width in points of the whole world at this zoom. Rounded, so that panning does not change it. */
export const getWorldWidth = (region: MapRegion, mapWidth: number): number =>
  Number(((360 / region.lngSpan) * mapWidth).toPrecision(2));

/** A cluster keeps the position of one of its docks, because their centroid on a curved coast lies inland. */
export function clusterDocks(docks: DockPin[], worldWidth: number): Cluster[] {
  // A single level whose tile is the world: Supercluster's integer zoom levels merge pins up to twice too far apart.
  const index = new Supercluster<Cluster, Cluster>({
    maxZoom: 0,
    extent: worldWidth,
    radius: CLUSTER_RADIUS,
    map: (dock) => ({ ...dock }),
    reduce: (cluster, dock) => {
      cluster.boatCount += dock.boatCount;
      cluster.startingPriceCents = Math.min(cluster.startingPriceCents, dock.startingPriceCents);
      cluster.capacity = Math.max(cluster.capacity, dock.capacity);
      cluster.bounds = mergeBounds(cluster.bounds, dock.bounds);
    },
  });
  index.load(
    docks.map((dock) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [dock.lng, dock.lat] },
      properties: { ...dock, bounds: getDockBounds(dock) },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], 0).map(({ properties }) => properties);
}

/** True within `region` and a margin of half its size on each side. */
export const isNearRegion = ({ lat, lng }: Pick<DockPin, 'lat' | 'lng'>, region: MapRegion): boolean =>
  Math.abs(lat - region.lat) <= region.latSpan && Math.abs(lng - region.lng) <= region.lngSpan;
