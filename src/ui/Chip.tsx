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
}

export function Chip({ label, icon, selected, ...tappable }: ChipProps) {
  const styles = useStyles();
  const glyph = icon ?? (selected && 'check');
  return (
    <Tappable
      aria-label={label}
      selected={selected}
      style={[styles.chip, selected && styles.selected]}
      {...tappable}
    >
      {glyph && <Glyph name={glyph} tone="accent" size={size.iconSmall} />}
      <Words kind="label" tone={selected ? 'accent' : 'plain'}>
        {label}
      </Words>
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
  selected: { borderColor: accent, backgroundColor: tones.info.fill },
}));
