import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Callout, type MapMarker, Marker } from 'react-native-maps';
import type { MapPin } from '../services/mapSurface';
import { size, stroke } from '../theme/tokens';

const BOTTOM_CENTER = { x: 0.5, y: 1 };
// Long enough for layout and the icon font.
const SETTLE_MS = 500;

/**
 * Google draws a pin as a bitmap, and while it tracks changes it makes a new one many times a second.
 * So a pin is tracked only just after its content changes.
 */
export function GoogleMapPin({ lat, lng, label, content, raised, onPress }: MapPin) {
  const marker = useRef<MapMarker>(null);
  const [settled, setSettled] = useState<ReactNode>();

  useEffect(() => {
    // Android's tracking notices a new size, but not a new color.
    const redraw = () => Platform.OS === 'android' && marker.current?.redraw();
    redraw();
    const timer = setTimeout(() => {
      redraw();
      setSettled(content);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <Marker
      ref={marker}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={BOTTOM_CENTER}
      zIndex={raised ? 1 : 0}
      title={label}
      tracksViewChanges={settled !== content}
      onPress={() => onPress?.()}
    >
      {/* Android sizes the bitmap by the first native child, so flattening this view would clip the pin. */}
      <View collapsable={false} style={styles.target}>
        {content}
      </View>
      {/* Screen readers hear only the title. An empty callout keeps it from also opening as a bubble. */}
      <Callout tooltip style={styles.noBubble} />
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch, alignItems: 'center', justifyContent: 'flex-end' },
  noBubble: { width: stroke.thin, height: stroke.thin },
});
