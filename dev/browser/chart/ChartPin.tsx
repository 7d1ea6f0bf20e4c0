import { Pressable, StyleSheet, View } from 'react-native';
import type { MapPin } from '../../../src/services/mapSurface';
import { size } from '../../../src/theme/tokens';
import { project, toPixel, type Viewport } from './camera';

export function ChartPin({ pin, view }: { pin: MapPin; view: Viewport }) {
  const { x, y } = toPixel(view, project(pin));
  if (x < 0 || x > view.width || y < 0 || y > view.height + size.touch / 2) return null;

  return (
    <div
      style={{
        position: 'absolute',
        left: Math.round(x),
        top: Math.round(y),
        width: 'max-content',
        transform: 'translate(-50%, -100%)',
        zIndex: pin.raised ? 1 : 0,
        pointerEvents: pin.onPress ? 'auto' : 'none',
      }}
    >
      {pin.onPress ? (
        <Pressable role="button" aria-label={pin.label} onPress={pin.onPress} style={styles.target}>
          {pin.content}
        </Pressable>
      ) : (
        <View role="img" aria-label={pin.label}>
          {pin.content}
        </View>
      )}
    </div>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch, alignItems: 'center', justifyContent: 'flex-end' },
});
