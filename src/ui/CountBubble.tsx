import { type StyleProp, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, space, textGrowth } from '../theme/tokens';
import { Words } from './Words';

const MOST_SHOWN = 99;

/** Shows nothing for zero. The control that it sits on says the count in its own name. */
export function CountBubble({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.bubble, style]}>
      <Words kind="caption" tone="onAccent" numberOfLines={1} maxFontSizeMultiplier={textGrowth.fixed}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Words>
    </View>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  bubble: {
    minWidth: size.bubble,
    minHeight: size.bubble,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: accent,
  },
}));
