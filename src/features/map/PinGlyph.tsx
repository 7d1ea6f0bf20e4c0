import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { corner, size, space, stroke } from '../../theme/tokens';
import { Glyph } from '../../ui/Glyph';

/** Android draws a pin as a bitmap of its layout box, so nothing here reaches outside that box. */
export function PinGlyph() {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={styles.head}>
        <Glyph name="anchor" tone="onAccent" size={size.iconSmall} />
      </View>
      <View style={styles.point} />
    </View>
  );
}

const useStyles = themedStyles(({ accent, card }) => ({
  pin: { alignItems: 'center' },
  head: {
    width: size.iconLarge,
    height: size.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: stroke.bold,
    borderColor: card,
    backgroundColor: accent,
  },
  point: {
    marginTop: -space.xs,
    borderWidth: space.sm,
    borderTopWidth: space.md,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: accent,
  },
}));
