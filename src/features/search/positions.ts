import type { Position } from '@eight-bells/contract/core/wire';
import type { DockBounds } from '@eight-bells/contract/search/query';

export type Bounds = Required<DockBounds>;

const roundPosition = ({ lat, lng }: Position, stepsPerDegree: number): Position => ({
  lat: Math.round(lat * stepsPerDegree) / stepsPerDegree,
  lng: Math.round(lng * stepsPerDegree) / stepsPerDegree,
});

export const roundToKilometer = (position: Position): Position => roundPosition(position, 100);

/** The bounds of the single dock at `position`. The rounding matches `matching_boats` on the server. */
export function getDockBounds(position: Position): Bounds {
  const { lat, lng } = roundPosition(position, 1000);
  return { south: lat, north: lat, west: lng, east: lng };
}

export const mergeBounds = (a: Bounds, b: Bounds): Bounds => ({
  south: Math.min(a.south, b.south),
  north: Math.max(a.north, b.north),
  west: Math.min(a.west, b.west),
  east: Math.max(a.east, b.east),
});

export const isOverlapping = (a: Bounds, b: Bounds | undefined): boolean =>
  b !== undefined && a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;
