import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useInk } from '../theme/ink';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, space, stroke } from '../theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: GlyphName;
  busy?: boolean;
}

const INKS = { primary: 'onAccent', secondary: 'accent', quiet: 'accent', danger: 'danger' } as const;

interface ActionButtonProps extends Action {
  kind?: keyof typeof INKS;
  disabled?: boolean;
  /** As wide as its label, where the default fills the column. */
  compact?: boolean;
  /** Caps the growth of `label`, for a button that shares a fixed bar with other text. */
  maxFontSizeMultiplier?: number;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  kind = 'primary',
  icon,
  busy,
  disabled,
  compact,
  maxFontSizeMultiplier,
  style,
  ...rest
}: ActionButtonProps) {
  const styles = useStyles();
  const tone = disabled ? 'neutral' : INKS[kind];
  const ink = useInk(tone);
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[kind],
        disabled && kind !== 'quiet' && styles.disabled,
        compact && styles.compact,
        style,
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Glyph name={icon} tone={tone} />}
      <Words kind="strong" tone={tone} centered maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Words>
    </Tappable>
  );
}

const useStyles = themedStyles(({ accent, card, controlLine, tones }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: stroke.thin,
  },
  primary: { backgroundColor: accent, borderColor: accent },
  secondary: { backgroundColor: card, borderColor: controlLine },
  quiet: { borderColor: 'transparent' },
  danger: { backgroundColor: tones.danger.fill, borderColor: tones.danger.line },
  disabled: { backgroundColor: tones.neutral.fill, borderColor: tones.neutral.line, borderStyle: 'dashed' },
  compact: { minHeight: size.touch, maxWidth: '100%', alignSelf: 'flex-start' },
}));
