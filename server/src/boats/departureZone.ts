import { LIMITS } from '@eight-bells/contract/core/limits';
import type { Position } from '@eight-bells/contract/core/wire';
import { milesBetween } from '@eight-bells/contract/search/distance';
import { find, setCache } from 'geo-tz';
import { LruMap } from 'toad-cache';
import { refuse } from '../core/refusal';
import { findPlace } from '../search/places/findPlace';

// Left alone, geo-tz keeps the outline of every stretch of coast that it is ever asked about.
setCache({ store: new LruMap(200) });

// The open sea's zones keep no daylight saving time, so they are no harbor's clock.
const landZoneAt = ({ lat, lng }: Position) => find(lat, lng).find((zone) => !zone.startsWith('Etc/'));

/** The home city as the city list spells it, and the time zone. Refuses a point that a search there would miss. */
export function locateDeparture(departure: Position & { city: string; state: string }) {
  const home =
    findPlace(`${departure.city}, ${departure.state}`, departure) ??
    refuse('home_city_unknown', { field: 'city' });
  if (milesBetween(home, departure) > LIMITS.searchRadiusMiles) {
    refuse('departure_too_far', { field: 'lat', limit: LIMITS.searchRadiusMiles });
  }
  const timeZone =
    landZoneAt(departure) ?? landZoneAt(home) ?? refuse('home_city_unknown', { field: 'city' });
  return { city: home.name, state: home.state, timeZone };
}

const zoneNames = new Map<string, string>();

export function namedZone(timeZone: string) {
  const timeZoneName =
    zoneNames.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' })
      .formatToParts()
      .find(({ type }) => type === 'timeZoneName')?.value ??
    timeZone;
  zoneNames.set(timeZone, timeZoneName);
  return { timeZone, timeZoneName };
}
