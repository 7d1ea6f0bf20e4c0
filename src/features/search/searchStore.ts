import type { Position } from '@eight-bells/contract/core/wire';
import type { Place } from '@eight-bells/contract/search/place';
import type { BoatFilters, SearchQuery } from '@eight-bells/contract/search/query';
import type { RequestPrefill } from '../../lib/screenParams';
import { savedStore } from '../../store/savedStore';

const MAX_RECENT_PLACES = 5;

/** The center of a search: a selected place, the device's position, or the center of the map. */
export type SearchOrigin =
  | { source: 'place'; position: Position; place: Place }
  | { source: 'device'; position: Position; nearestPlace: Place }
  | { source: 'map'; position: Position };

interface SearchState {
  origin: SearchOrigin | null;
  filters: BoatFilters;
  isMapVisible: boolean;
  recentPlaces: Place[];
}

/** Only `recentPlaces` is persisted: `origin` can hold the device's position, which must never be stored. */
export const useSearchStore = savedStore<SearchState>(
  { name: 'search', scope: 'personal', version: 1, partialize: ({ recentPlaces }) => ({ recentPlaces }) },
  () => ({ origin: null, filters: {}, isMapVisible: false, recentPlaces: [] }),
);

export function setOrigin(origin: SearchOrigin | null): void {
  useSearchStore.setState({ origin });
}

export function searchPlace({ id, name, state, zip, lat, lng }: Place): void {
  const place = { id, name, state, zip, lat, lng };
  useSearchStore.setState(({ recentPlaces }) => ({
    origin: { source: 'place', position: { lat, lng }, place },
    recentPlaces: [place, ...recentPlaces.filter((recent) => recent.id !== id)].slice(0, MAX_RECENT_PLACES),
  }));
}

export function setMapVisible(isMapVisible: boolean): void {
  useSearchStore.setState({ isMapVisible });
}

export function clearRecentPlaces(): void {
  useSearchStore.setState({ recentPlaces: [] });
}

/** Merges `changes` into the filters. An undefined value removes that filter. */
export function updateFilters(changes: BoatFilters): void {
  useSearchStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function clearFilters(): void {
  useSearchStore.setState({ filters: {} });
}

export const useFilters = (): BoatFilters => useSearchStore((state) => state.filters);

export const useSearchQuery = (origin: SearchOrigin): SearchQuery => ({
  ...origin.position,
  ...useFilters(),
});

export function useRequestPrefill(): RequestPrefill {
  const { date, guests, type, wheelchair } = useFilters();
  return { date, guests, serviceType: type, wheelchair };
}
