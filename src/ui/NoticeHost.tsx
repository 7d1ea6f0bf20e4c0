import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, space } from '../theme/tokens';
import { useIsInFront } from './layers';
import { dismissNotice, useNotice } from './notice';
import { StatusPanel } from './StatusPanel';

const BRIEF_MS = 6_000;
const LONG_MS = 15_000;

/** Draws the banner. The shell mounts one, and each modal its own; only the one in front shows it. */
export function NoticeHost({ layer }: { layer?: string }) {
  const styles = useStyles();
  const inFront = useIsInFront(layer);
  const notice = useNotice((state) => (inFront ? state.notice : undefined));
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    const needsTime = notice.tone === 'danger' || notice.tone === 'caution' || notice.action;
    const timer = setTimeout(dismissNotice, needsTime ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { tone, text, action } = notice;
  const act = () => {
    dismissNotice();
    action?.onPress();
  };
  // It hangs below the title bar, so that Back stays in reach.
  return (
    <View style={[styles.strip, { top: insets.top + (layer ? space.sm : size.bar + space.sm) }]}>
      <View style={styles.banner}>
        <StatusPanel
          role={tone === 'danger' ? 'alert' : 'status'}
          tone={tone}
          body={text}
          action={action && { ...action, onPress: act }}
          onDismiss={dismissNotice}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ scrim }) => ({
  strip: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // The app's one shadow, which tells a banner from the panels that it floats over.
  banner: {
    width: '100%',
    maxWidth: size.sheet,
    borderRadius: corner.card,
    boxShadow: `0 ${space.sm}px ${space.xl}px -${space.sm}px ${scrim}`,
  },
}));
