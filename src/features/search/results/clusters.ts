import type { DockPin } from '@eight-bells/contract/search/listing';
import Supercluster from 'supercluster';
import type { MapRegion } from '../../../services/mapSurface';
import { type Bounds, getDockBounds, mergeBounds } from '../positions';

const TILE_SIZE = 256;
/** Pins closer than this many points would overlap. */
const CLUSTER_RADIUS = 84;
const MAX_CLUSTER_ZOOM = 18;

/** One dock, or several that are too close to draw apart. */
export interface Cluster extends DockPin {
  bounds: Bounds;
}

type ClusterIndex = Supercluster<Cluster, Cluster>;

export function buildClusterIndex(docks: DockPin[]): ClusterIndex {
  const index = new Supercluster<Cluster, Cluster>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: (dock) => ({ ...dock }),
    reduce: (cluster, dock) => {
      cluster.boatCount += dock.boatCount;
      cluster.startingPriceCents = Math.min(cluster.startingPriceCents, dock.startingPriceCents);
      cluster.capacity = Math.max(cluster.capacity, dock.capacity);
      cluster.bounds = mergeBounds(cluster.bounds, dock.bounds);
    },
  });
  return index.load(
    docks.map((dock) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [dock.lng, dock.lat] },
      properties: { ...dock, bounds: getDockBounds(dock) },
    })),
  );
}

/**
 * Returns the clusters in and around `region` for a map `mapWidth` points wide. A cluster keeps the position of
 * one of its docks, because the centroid of docks along a curved coast lies inland.
 */
export function getClusters(index: ClusterIndex, region: MapRegion, mapWidth: number): Cluster[] {
  const { lat, lng, latSpan, lngSpan } = region;
  const zoom = Math.log2((360 / lngSpan) * (mapWidth / TILE_SIZE));
  return index
    .getClusters([lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan], zoom)
    .map(({ properties }) => properties);
}
