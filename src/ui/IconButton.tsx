import type { StyleProp, ViewStyle } from 'react-native';
import { t } from '../i18n/t';
import { usePalette } from '../theme/ThemeProvider';
import { themedStyles } from '../theme/themedStyles';
import { corner, space, stroke } from '../theme/tokens';
import { CountBubble } from './CountBubble';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => unknown;
  count?: number;
  kind?: 'plain' | 'outlined' | 'filled';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  count = 0,
  kind = 'plain',
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const { controlLine } = usePalette();
  return (
    <Tappable
      aria-label={count > 0 ? t('ui.withCount', { label, count }) : label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, kind !== 'plain' && styles[disabled ? 'disabled' : kind], style]}
    >
      <Glyph
        name={icon}
        tone={kind === 'filled' ? 'onAccent' : 'accent'}
        color={disabled ? controlLine : undefined}
      />
      <CountBubble count={count} style={styles.count} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ accent, card, controlLine, tones }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  outlined: { backgroundColor: card, borderWidth: stroke.thin, borderColor: controlLine },
  filled: { backgroundColor: accent },
  disabled: { backgroundColor: tones.neutral.fill },
  count: { position: 'absolute', top: -space.hair, right: -space.xs },
}));
