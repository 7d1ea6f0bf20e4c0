import { problem } from '../core/problem';
import { typed } from '../input/text';

const AXES = {
  lat: { maxDegrees: 90, positive: 'N', negative: 'S' },
  lng: { maxDegrees: 180, positive: 'E', negative: 'W' },
};
type Axis = keyof typeof AXES;

/** Degrees, optionally followed by minutes and seconds. Only the last number may have a fraction. */
const COORDINATE_PATTERN = /^([-+NSEW]?) ?((?:\d{1,3} ){0,2}\d{1,3}(?:\.\d+)?) ?([NSEW]?)$/;

function parseCoordinate(text: string, axis: Axis, defaultSign: number): number | undefined {
  const normalized = text
    .replace(/[−–]/g, '-')
    .replace(/[\s°\u00ba'’′"”]+/g, ' ')
    .trim()
    .toUpperCase();
  const [, prefix = '', numbers, suffix = ''] = COORDINATE_PATTERN.exec(normalized) ?? [];
  if (numbers === undefined) return undefined;

  const { maxDegrees, positive, negative } = AXES[axis];
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.split(' ').map(Number);
  const magnitude = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
  if (minutes >= 60 || seconds >= 60 || magnitude > maxDegrees) return undefined;

  const marker = prefix + suffix;
  if (marker === '') return magnitude * defaultSign;
  if (['+', positive].includes(marker)) return magnitude;
  return ['-', negative, `-${negative}`].includes(marker) ? -magnitude : undefined;
}

/**
 * Parses a coordinate as a chart plotter shows it into signed decimal degrees. Text with no sign or hemisphere
 * takes the sign of `referenceDegrees`, because US captains commonly omit the minus of a western longitude.
 */
export function buildCoordinateSchema(axis: Axis, referenceDegrees: number) {
  const defaultSign = referenceDegrees < 0 ? -1 : 1;
  return typed((text) => parseCoordinate(text, axis, defaultSign), problem('coordinate_invalid'));
}
