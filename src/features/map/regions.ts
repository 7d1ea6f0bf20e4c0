import type { Position } from '@eight-bells/contract/core/wire';
import type { MapRegion } from '../../services/mapSurface';

const MILES_PER_DEGREE = 69;
const SMALLEST_FIT_MILES = 10;
// Room for a pin, which stands above and to both sides of its position.
const FIT_MARGIN = 1.5;

export const LOWER_48: MapRegion = { lat: 37.5, lng: -96, latSpan: 28, lngSpan: 66 };

/** A view that is `miles` across in both directions. */
export function regionAround({ lat, lng }: Position, miles: number): MapRegion {
  const latSpan = miles / MILES_PER_DEGREE;
  return { lat, lng, latSpan, lngSpan: latSpan / Math.cos((lat * Math.PI) / 180) };
}

/** A view that holds every position with room to spare, or the lower 48 states when there are none. */
export function regionFitting(positions: Position[]): MapRegion {
  if (positions.length === 0) return LOWER_48;
  const extentOf = (axis: keyof Position) => {
    const values = positions.map((position) => position[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: (most - least) * FIT_MARGIN };
  };
  const [lat, lng] = [extentOf('lat'), extentOf('lng')];
  const smallest = regionAround({ lat: lat.middle, lng: lng.middle }, SMALLEST_FIT_MILES);
  return {
    ...smallest,
    latSpan: Math.max(smallest.latSpan, lat.span),
    lngSpan: Math.max(smallest.lngSpan, lng.span),
  };
}
