import { type ReactNode, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { t } from '../i18n/t';
import { checkConnectionAgain, useConnection } from '../services/connection';
import { refreshPaths } from '../services/reads';
import { usePalette } from '../theme/ThemeProvider';
import { space, stroke, textGrowth } from '../theme/tokens';
import { Glyph } from '../ui/Glyph';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';

const TROUBLES = {
  offline: { tone: 'neutral', icon: 'wifi-off', canRetry: false },
  unreachable: { tone: 'caution', icon: 'cloud-off', canRetry: true },
  timedOut: { tone: 'caution', icon: 'hourglass-empty', canRetry: true },
  slow: { tone: 'neutral', icon: null, canRetry: false },
} as const;

type Trouble = keyof typeof TROUBLES;

const useTrouble = (): Trouble | null =>
  useConnection(({ reach, timedOutAt, slowCalls }) => {
    if (reach !== 'online') return reach;
    if (timedOutAt !== null) return 'timedOut';
    return slowCalls > 0 ? 'slow' : null;
  });

/** Only reads are tried again. A write, which may be a payment, is repeated from its own button. */
function retry(): void {
  checkConnectionAgain();
  void refreshPaths(['/']);
}

function Strip({ trouble }: { trouble: Trouble }) {
  const { tone, icon, canRetry } = TROUBLES[trouble];
  const { fill, line, ink } = usePalette().tones[tone];
  const { top, left, right } = useSafeAreaInsets();
  const text = t(`shell.banner.${trouble}`);
  useAnnouncement(text);

  return (
    <View style={{ backgroundColor: fill, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View role="status" style={[styles.strip, { borderColor: line }]}>
        {icon ? <Glyph name={icon} tone={tone} /> : <ActivityIndicator aria-label={text} color={ink} />}
        <Words kind="label" tone={tone} maxFontSizeMultiplier={textGrowth.fixed} style={styles.text}>
          {text}
        </Words>
        {canRetry && (
          <Tappable onPress={retry} style={styles.retry}>
            <Words kind="label" tone={tone} maxFontSizeMultiplier={textGrowth.fixed} style={styles.retryText}>
              {t('ui.retry')}
            </Words>
          </Tappable>
        )}
      </View>
    </View>
  );
}

/** Stands above the screens and pushes them down. While it shows, it is what clears the status bar. */
export function ConnectionBanner({ children }: { children: ReactNode }) {
  const trouble = useTrouble();
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (trouble ? { ...insets, top: 0 } : insets), [trouble, insets]);
  return (
    <>
      {trouble && <Strip trouble={trouble} />}
      <SafeAreaInsetsContext value={insetsBelow}>
        <View style={styles.below}>{children}</View>
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: stroke.thin,
  },
  text: { paddingVertical: space.sm },
  retry: { alignItems: 'center', justifyContent: 'center' },
  retryText: { textDecorationLine: 'underline' },
  below: { flex: 1 },
});
