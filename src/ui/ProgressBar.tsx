import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { corner, space, stroke } from '../theme/tokens';

/** `value` runs from 0 to 1. The label is spoken, not shown. */
export function ProgressBar({ value, label }: { value: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ accent, tones }) => ({
  track: {
    height: space.sm,
    borderRadius: corner.round,
    borderWidth: stroke.thin,
    borderColor: tones.neutral.line,
    backgroundColor: tones.neutral.fill,
  },
  fill: { height: '100%', borderRadius: corner.round, backgroundColor: accent },
}));
