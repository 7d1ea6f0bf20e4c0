import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { opacity, size } from '../theme/tokens';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  /** For a button that stays chosen. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** What every control is made of: a role, room for a thumb, and a sign of being pressed. */
export function Tappable({ onPress, selected, style, ...pressable }: TappableProps) {
  return (
    <Pressable
      role="button"
      // Phones call such a button selected. ARIA allows a button only "pressed".
      accessibilityState={{ selected }}
      aria-pressed={selected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: opacity.pressed },
});
