import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapRegion, MapSurfaceProps } from '../services/mapSurface';
import { GoogleMapPin } from './GoogleMapPin';
import { mapStyle } from './mapStyle';

const GLIDE_MS = 350;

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

export function GoogleMap({
  ref,
  label,
  initialRegion,
  pins,
  isDark,
  still = false,
  onRegionSettled,
  onPress,
}: MapSurfaceProps) {
  const map = useRef<MapView>(null);
  const glideMs = useReducedMotion() ? 0 : GLIDE_MS;
  const [isReady, setReady] = useState(false);
  const [destination, setDestination] = useState<Region>();

  // The native map drops a move that comes before it is ready.
  useImperativeHandle(ref, () => ({ moveTo: (region) => setDestination(toGoogle(region)) }), []);
  useEffect(() => {
    if (isReady && destination) map.current?.animateToRegion(destination, glideMs);
  }, [isReady, destination, glideMs]);

  const asPicture: ViewProps = { accessible: true, role: 'img', 'aria-label': label, pointerEvents: 'none' };
  return (
    <View style={StyleSheet.absoluteFill} {...(still && asPicture)}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={still ? undefined : label}
        initialRegion={toGoogle(initialRegion)}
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
        {pins.map((pin) => (
          <GoogleMapPin key={pin.id} {...pin} />
        ))}
      </MapView>
    </View>
  );
}
