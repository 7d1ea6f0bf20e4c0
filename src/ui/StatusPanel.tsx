import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { t } from '../i18n/t';
import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';
import { corner, space, stroke } from '../theme/tokens';
import { type Action, ActionButton } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import { IconButton } from './IconButton';
import { Words } from './Words';

const ICONS: Record<Tone, GlyphName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  success: 'check-circle-outline',
  caution: 'warning-amber',
  danger: 'error-outline',
};

interface StatusPanelProps {
  tone: Tone;
  title?: string;
  body?: string;
  icon?: GlyphName;
  action?: Action;
  onDismiss?: () => void;
  /** A panel with a role is announced when it appears or its text changes. */
  role?: 'alert' | 'status';
  /** Caps the growth of `body`, for a panel in a footer that does not scroll. */
  maxFontSizeMultiplier?: number;
  children?: ReactNode;
}

export function StatusPanel({
  tone,
  title,
  body,
  icon,
  action,
  onDismiss,
  role,
  maxFontSizeMultiplier,
  children,
}: StatusPanelProps) {
  const { fill, line } = usePalette().tones[tone];
  useAnnouncement(role && [title, body].filter(Boolean).join('. '));
  return (
    <View role={role} style={[styles.panel, { backgroundColor: fill, borderColor: line }]}>
      <Glyph name={icon ?? ICONS[tone]} tone={tone} />
      <View style={styles.content}>
        {title ? (
          <Words kind="strong" tone={tone}>
            {title}
          </Words>
        ) : null}
        {body ? <Words maxFontSizeMultiplier={maxFontSizeMultiplier}>{body}</Words> : null}
        {children}
        {action && <ActionButton {...action} kind="secondary" compact style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton icon="close" label={t('ui.dismiss')} onPress={onDismiss} style={styles.dismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: stroke.thin,
  },
  content: { flex: 1, gap: space.xs },
  action: { marginTop: space.sm },
  dismiss: { margin: -space.md },
});
