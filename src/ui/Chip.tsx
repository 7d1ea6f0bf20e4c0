import { t } from '../i18n/t';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, space, stroke } from '../theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  icon?: GlyphName;
  selected?: boolean;
  /** A choice in force, which a press lifts. */
  removable?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, icon, selected, removable, ...tappable }: ChipProps) {
  const styles = useStyles();
  const inForce = selected || removable;
  const glyph = icon ?? (selected && !removable && 'check');
  return (
    <Tappable
      aria-label={removable ? t('ui.remove', { label }) : label}
      selected={selected}
      style={[styles.chip, inForce && styles.inForce]}
      {...tappable}
    >
      {glyph && <Glyph name={glyph} tone="accent" size={size.iconSmall} />}
      <Words kind="label" tone={inForce ? 'accent' : 'plain'}>
        {label}
      </Words>
      {removable && <Glyph name="close" tone="accent" size={size.iconSmall} />}
    </Tappable>
  );
}

const useStyles = themedStyles(({ accent, card, tones }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    borderWidth: stroke.thin,
    borderColor: tones.neutral.line,
    backgroundColor: card,
  },
  inForce: { borderColor: accent, backgroundColor: tones.info.fill },
}));
