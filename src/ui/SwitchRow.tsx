import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, space, stroke } from '../theme/tokens';
import type { CheckRowProps } from './CheckRow';
import { Glyph, type GlyphName } from './Glyph';
import { TappableRow } from './TappableRow';

export function SwitchRow({ value, onChange, icon, ...row }: CheckRowProps & { icon?: GlyphName }) {
  const styles = useStyles();
  return (
    <TappableRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={icon && <Glyph name={icon} tone="accent" />}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]}>
            {value && <Glyph name="check" tone="accent" size={size.iconSmall} />}
          </View>
        </View>
      }
      {...row}
    />
  );
}

const useStyles = themedStyles(({ accent, controlLine, onAccent, tones }) => ({
  track: {
    width: size.control,
    padding: space.hair,
    borderRadius: corner.round,
    borderWidth: stroke.bold,
    borderColor: controlLine,
    backgroundColor: tones.neutral.fill,
  },
  trackOn: { alignItems: 'flex-end', borderColor: accent, backgroundColor: accent },
  thumb: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: controlLine,
  },
  thumbOn: { backgroundColor: onAccent },
}));
