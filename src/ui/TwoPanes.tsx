import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { usePalette } from '../theme/ThemeProvider';
import { themedStyles } from '../theme/themedStyles';
import { size, stroke } from '../theme/tokens';
import { BlankState, type BlankStateProps } from './BlankState';
import { Glyph } from './Glyph';
import { DetailPaneProvider } from './pageChrome';

interface TwoPanesProps {
  list: ReactNode;
  detail: ReactNode;
  /** Fills the detail pane while nothing is chosen. */
  empty?: BlankStateProps;
}

function Watermark() {
  const styles = useStyles();
  const { line } = usePalette();
  return (
    <View style={styles.watermark}>
      <Glyph name="waves" color={line} size={size.medallion} />
    </View>
  );
}

/** A list beside its detail on wide screens, and the list alone on narrow ones. */
export function TwoPanes({ list, detail, empty }: TwoPanesProps) {
  const styles = useStyles();
  const { twoPanes } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.panes}>
      <View style={twoPanes ? styles.side : styles.fill}>
        <SafeAreaInsetsContext value={twoPanes ? { ...insets, right: 0 } : insets}>
          {list}
        </SafeAreaInsetsContext>
      </View>
      {twoPanes && (
        <View style={styles.fill}>
          <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
            <DetailPaneProvider>
              {detail || (empty ? <BlankState {...empty} /> : <Watermark />)}
            </DetailPaneProvider>
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ line, page }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: page },
  side: { width: size.sidePane, borderRightWidth: stroke.thin, borderColor: line },
  watermark: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
}));
