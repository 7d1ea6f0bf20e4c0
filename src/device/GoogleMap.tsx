import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import type { MapPin, MapRegion, MapSurfaceProps } from '../services/mapSurface';
import { GoogleMapPin } from './GoogleMapPin';
import { mapStyle } from './mapStyle';

const MOVE_DURATION_MS = 350;

const toGoogle = ({ lat, lng, latSpan, lngSpan }: MapRegion): Region => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: latSpan,
  longitudeDelta: lngSpan,
});

const fromGoogle = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion => ({
  lat: latitude,
  lng: longitude,
  latSpan: latitudeDelta,
  // A view of the Aleutians crosses the date line, and its span is reported as negative.
  lngSpan: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
});

/**
 * Keeps the pins already on the map in their order and appends new ones. On Android, react-native-maps 1.27
 * overwrites the marker at an insertion index, which leaves that marker on the map permanently.
 */
function useAppendOnlyOrder(pins: MapPin[]): MapPin[] {
  const [previousIds, setPreviousIds] = useState<string[]>([]);
  const pinsById = new Map(pins.map((pin) => [pin.id, pin]));
  const ids = [...new Set([...previousIds.filter((id) => pinsById.has(id)), ...pinsById.keys()])];
  if (ids.join() !== previousIds.join()) setPreviousIds(ids);
  return ids.flatMap((id) => pinsById.get(id) ?? []);
}

interface NativeMapProps extends Omit<MapSurfaceProps, 'ref'> {
  /** A requested move, which stays pending until `onMoveStarted` is called. */
  pendingRegion: MapRegion | undefined;
  onMoveStarted: () => void;
}

function NativeMap({
  label,
  initialRegion,
  pins,
  isDark,
  still = false,
  pendingRegion,
  onMoveStarted,
  onRegionSettled,
  onPress,
}: NativeMapProps) {
  const mapRef = useRef<MapView>(null);
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const orderedPins = useAppendOnlyOrder(pins);
  const [regionAtMount] = useState(() => toGoogle(initialRegion));
  const [isReady, setReady] = useState(false);

  // The native map ignores a move until it is ready.
  useEffect(() => {
    if (!isReady || !pendingRegion) return;
    mapRef.current?.animateToRegion(toGoogle(pendingRegion), durationMs);
    onMoveStarted();
  }, [isReady, pendingRegion, durationMs, onMoveStarted]);

  const imageProps: ViewProps = { accessible: true, role: 'img', 'aria-label': label, pointerEvents: 'none' };
  return (
    <View style={StyleSheet.absoluteFill} {...(still && imageProps)}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={still ? undefined : label}
        initialRegion={regionAtMount}
        // Google's own dark scheme is fixed when the map is made, so our style carries the theme.
        userInterfaceStyle="light"
        customMapStyle={mapStyle(isDark)}
        scrollEnabled={!still}
        zoomEnabled={!still}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={(region, { isGesture = false }) =>
          onRegionSettled?.(fromGoogle(region), isGesture)
        }
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }}
      >
        {orderedPins.map((pin) => (
          <GoogleMapPin key={pin.id} {...pin} />
        ))}
      </MapView>
    </View>
  );
}

export function GoogleMap({ ref, initialRegion, onRegionSettled, ...mapProps }: MapSurfaceProps) {
  const isVisible = useIsScreenVisible();
  const [settledRegion, setSettledRegion] = useState(initialRegion);
  const [pendingRegion, setPendingRegion] = useState<MapRegion>();
  useImperativeHandle(ref, () => ({ moveTo: setPendingRegion }), []);

  // A detached or paused Android map loses track of the markers that are added or removed meanwhile.
  if (Platform.OS === 'android' && !isVisible && !mapProps.still) return null;
  return (
    <NativeMap
      {...mapProps}
      initialRegion={settledRegion}
      pendingRegion={pendingRegion}
      onMoveStarted={() => setPendingRegion(undefined)}
      onRegionSettled={(region, isGesture) => {
        setSettledRegion(region);
        onRegionSettled?.(region, isGesture);
      }}
    />
  );
}
