import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Pressable, StyleSheet, View } from 'react-native';
import { PALETTES } from '../../../src/theme/palettes';
import { corner, size, stroke } from '../../../src/theme/tokens';
import { type Camera, SCALE, type Viewport, zoomed } from './camera';

const STEPS = [
  { label: 'Zoom in', icon: 'add', factor: 2, limit: SCALE.closest },
  { label: 'Zoom out', icon: 'remove', factor: 0.5, limit: SCALE.widest },
] as const;

interface Props {
  view: Viewport;
  isDark: boolean;
  onMove: (camera: Camera) => void;
}

export function ZoomButtons({ view, isDark, onMove }: Props) {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  return (
    <View style={[styles.pair, { borderColor: palette.controlLine, backgroundColor: palette.line }]}>
      {STEPS.map(({ label, icon, factor, limit }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={view.scale === limit}
          onPress={() => onMove(zoomed(view, factor))}
          style={({ pressed }) => [styles.button, { backgroundColor: pressed ? palette.line : palette.card }]}
        >
          <MaterialIcons
            aria-hidden
            name={icon}
            size={size.icon}
            color={view.scale === limit ? palette.controlLine : palette.ink}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: stroke.thin, borderWidth: stroke.thin, borderRadius: corner.control, overflow: 'hidden' },
  button: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
