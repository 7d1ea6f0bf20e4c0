import type { Position } from '../core/wire';

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS = Math.PI / 180;

export type GlobePoint = readonly [x: number, y: number, z: number];

/** A position on a globe of radius 1, where the straight line between two points orders them as miles do. */
export function onGlobe({ lat, lng }: Position): GlobePoint {
  const ring = Math.cos(lat * RADIANS);
  return [ring * Math.cos(lng * RADIANS), ring * Math.sin(lng * RADIANS), Math.sin(lat * RADIANS)];
}

export const chordBetween = (a: GlobePoint, b: GlobePoint): number =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);

export const chordToMiles = (chord: number): number =>
  2 * EARTH_RADIUS_MILES * Math.asin(Math.min(chord / 2, 1));

export const milesToChord = (miles: number): number => 2 * Math.sin(miles / (2 * EARTH_RADIUS_MILES));

/** Statute miles over the earth's surface. */
export const milesBetween = (a: Position, b: Position): number =>
  chordToMiles(chordBetween(onGlobe(a), onGlobe(b)));
