import type { DockPin } from '@eight-bells/contract/search/listing';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../hooks/useDevice';
import { useLayout } from '../../../hooks/useLayout';
import { useRead } from '../../../hooks/useRead';
import { t } from '../../../i18n/t';
import { describeFailure } from '../../../services/failure';
import type { MapControls, MapPin, MapRegion } from '../../../services/mapSurface';
import { usePalette } from '../../../theme/ThemeProvider';
import { corner, size, space } from '../../../theme/tokens';
import { ActionButton } from '../../../ui/ActionButton';
import { StatusPanel } from '../../../ui/StatusPanel';
import { regionAround, regionFitting } from '../../map/regions';
import { type Bounds, isOverlapping, roundToKilometer } from '../positions';
import { type SearchOrigin, setOrigin, useSearchQuery } from '../searchStore';
import { type Cluster, clusterDocks, getWorldWidth, isNearRegion } from './clusters';
import { formatPinLabel, PricePin } from './PricePin';
import { SelectedBoats } from './SelectedBoats';

const INITIAL_SPAN_MILES = 60;
/** A tap on a cluster zooms in only if that magnifies the map by at least this factor. */
const MIN_ZOOM_FACTOR = 2;
/** A selected pin is moved this fraction of the map's height above the center, clear of its cards. */
const SELECTION_OFFSET = 0.22;

interface ResultsMapProps {
  origin: SearchOrigin;
  selection: Bounds | undefined;
  onSelect: (selection: Bounds | undefined) => void;
  /** Rendered over the map when nothing matches. */
  emptyState?: ReactNode;
}

const fitBounds = ({ south, west, north, east }: Bounds): MapRegion =>
  regionFitting([
    { lat: south, lng: west },
    { lat: north, lng: east },
  ]);

const fitResults = (origin: SearchOrigin, docks: DockPin[] = []): MapRegion =>
  docks.length > 0
    ? regionFitting([origin.position, ...docks])
    : regionAround(origin.position, INITIAL_SPAN_MILES);

function buildPin(cluster: Cluster, selection: Bounds | undefined): MapPin & { bounds: Bounds } {
  const { lat, lng, bounds } = cluster;
  const isSelected = isOverlapping(bounds, selection);
  const content = <PricePin pin={cluster} selected={isSelected} />;
  return {
    id: `${lat},${lng}`,
    lat,
    lng,
    bounds,
    label: formatPinLabel(cluster),
    content,
    raised: isSelected,
  };
}

export function ResultsMap({ origin, selection, onSelect, emptyState }: ResultsMapProps) {
  const { MapSurface } = useDevice();
  const { isDark } = usePalette();
  const query = useSearchQuery(origin);
  const docksQuery = useRead(searchRoutes.pins, { query });
  const docks = docksQuery.data?.items;

  const mapRef = useRef<MapControls>(null);
  const [mapWidth, setMapWidth] = useState(useLayout().width);
  const [initialRegion] = useState(() => fitResults(origin, docks));
  const [region, setRegion] = useState(initialRegion);
  // The origin that was current at the last pan or zoom gesture, so that a new search hides the button.
  const [movedFrom, setMovedFrom] = useState<SearchOrigin>();

  useEffect(() => {
    if (docks && origin.source !== 'map') mapRef.current?.moveTo(fitResults(origin, docks));
  }, [origin, docks]);

  const revealSelection = useEffectEvent((bounds: Bounds) => {
    const { lat, lng } = fitBounds(bounds);
    mapRef.current?.moveTo({ ...region, lat: lat - region.latSpan * SELECTION_OFFSET, lng });
  });
  useEffect(() => {
    if (selection) revealSelection(selection);
  }, [selection]);

  function handlePinPress(bounds: Bounds): void {
    const target = fitBounds(bounds);
    const hasSeveralDocks = bounds.south !== bounds.north || bounds.west !== bounds.east;
    const zoomFactor = Math.min(region.latSpan / target.latSpan, region.lngSpan / target.lngSpan);
    const shouldZoom = hasSeveralDocks && zoomFactor >= MIN_ZOOM_FACTOR;
    onSelect(shouldZoom ? undefined : bounds);
    if (shouldZoom) mapRef.current?.moveTo(target);
  }

  // Memoized, because the native map rasterizes a pin again whenever its `content` changes identity.
  const worldWidth = getWorldWidth(region, mapWidth);
  const allPins = useMemo(
    () => clusterDocks(docks ?? [], worldWidth).map((cluster) => buildPin(cluster, selection)),
    [docks, worldWidth, selection],
  );
  const pins = allPins
    .filter((pin) => isNearRegion(pin, region))
    .map(({ bounds, ...pin }) => ({ ...pin, onPress: () => handlePinPress(bounds) }));

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setMapWidth(nativeEvent.layout.width)}>
      <MapSurface
        ref={mapRef}
        label={t('search.map.label')}
        initialRegion={initialRegion}
        pins={pins}
        isDark={isDark}
        onPress={() => onSelect(undefined)}
        onRegionSettled={(nextRegion, isGesture) => {
          setRegion(nextRegion);
          if (isGesture) setMovedFrom(origin);
        }}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {movedFrom === origin && (
          <ActionButton
            kind="secondary"
            icon="refresh"
            label={t('search.map.searchArea')}
            onPress={() => setOrigin({ source: 'map', position: roundToKilometer(region) })}
            style={styles.searchArea}
          />
        )}
        {docksQuery.isError && !docks && (
          <View style={styles.message}>
            <StatusPanel
              tone="caution"
              title={t('search.map.failed')}
              body={describeFailure(docksQuery.error)}
              action={{ label: t('ui.retry'), onPress: docksQuery.refetch }}
            />
          </View>
        )}
        {docks?.length === 0 && <View style={styles.message}>{emptyState}</View>}
        {selection && (
          <SelectedBoats query={query} selection={selection} onClose={() => onSelect(undefined)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: {
    pointerEvents: 'box-none',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    // Keeps the cards clear of the map provider's attribution.
    paddingBottom: space.xxl,
  },
  searchArea: { minHeight: size.touch, marginBottom: 'auto', borderRadius: corner.round },
  message: { width: '100%', maxWidth: size.sheet },
});
