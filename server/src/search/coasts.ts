import { type Coast, coast, type CoastCities, type Place } from '@eight-bells/contract/search/place';
import { type Census, withBoatCount } from './census';

const MOST_CITIES_PER_COAST = 100;

const COASTAL_STATES: [Coast, string][] = [
  ['pacific', 'CA OR WA'],
  ['atlantic', 'ME NH MA RI CT NY NJ PA DE MD DC VA NC SC GA FL'],
  ['gulf', 'AL MS LA TX'],
  ['alaska', 'AK'],
  ['islands', 'HI PR VI GU AS MP'],
];

export function coastOf({ state, lat, lng }: Pick<Place, 'state' | 'lat' | 'lng'>): Coast {
  const westOfFloridasSpine = state === 'FL' && lng < -80.9 - (lat - 25.5) * 0.3;
  if (westOfFloridasSpine) return 'gulf';
  const onTheGreatLakes = (state === 'NY' || state === 'PA') && lat > 42;
  if (onTheGreatLakes) return 'inland';
  return COASTAL_STATES.find(([, states]) => states.includes(state))?.[0] ?? 'inland';
}

/** Each coast's cities, busiest first. */
export const citiesByCoast = (census: Census): CoastCities[] =>
  coast.options
    .map((id) => ({
      id,
      cities: [...census.homes]
        .filter((town) => coastOf(town) === id)
        .slice(0, MOST_CITIES_PER_COAST)
        .map((town) => withBoatCount(census, town)),
    }))
    .filter(({ cities }) => cities.length > 0);
