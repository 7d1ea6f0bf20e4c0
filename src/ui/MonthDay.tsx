import { formatDay } from '@eight-bells/contract/core/time';
import { createContext, use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { t } from '../i18n/t';
import type { Tone } from '../theme/palettes';
import { themedStyles } from '../theme/themedStyles';
import { usePalette } from '../theme/ThemeProvider';
import { corner, size, space, stroke, textGrowth } from '../theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface DayMark {
  tone: Tone;
  icon: GlyphName;
  /** Spoken after the date. */
  label: string;
}

/** Every day here is "YYYY-MM-DD". */
export interface DayRules {
  onPick: (day: string) => void;
  selected?: string;
  /** Outlined, and the month that the grid opens on when nothing is selected. */
  today?: string;
  min?: string;
  max?: string;
  isDisabled?: (day: string) => boolean;
  marks?: Record<string, DayMark | undefined>;
}

export const DayRulesContext = createContext<DayRules | undefined>(undefined);

export function MonthDay({ date }: { date?: DateData }) {
  const styles = useStyles();
  const { tones } = usePalette();
  const rules = use(DayRulesContext);
  if (!date || !rules) return null;

  const day = date.dateString;
  const { min = day, max = day } = rules;
  const disabled = day < min || day > max || Boolean(rules.isDisabled?.(day));
  const selected = day === rules.selected;
  const mark = rules.marks?.[day];
  const tone = selected ? 'onAccent' : (mark?.tone ?? 'plain');
  return (
    <Tappable
      aria-label={[formatDay(day), mark?.label ?? (disabled && t('ui.day.unavailable'))]
        .filter(Boolean)
        .join(', ')}
      selected={selected || undefined}
      disabled={disabled}
      onPress={() => rules.onPick(day)}
      style={[
        styles.day,
        rules.marks && styles.roomy,
        mark && { backgroundColor: tones[mark.tone].fill },
        day === rules.today && styles.today,
        selected && styles.selected,
      ]}
    >
      <Words
        kind={disabled ? 'body' : 'strong'}
        tone={tone}
        maxFontSizeMultiplier={textGrowth.fixed}
        style={disabled && !mark && !selected && styles.struck}
      >
        {date.day}
      </Words>
      {mark && (
        <View style={styles.mark}>
          <Glyph name={mark.icon} tone={tone} size={space.lg} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ accent, card, controlLine }) => ({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    borderWidth: stroke.thin,
    borderColor: card,
  },
  roomy: { minHeight: size.touch + space.md },
  mark: { position: 'absolute', bottom: space.hair },
  today: { borderWidth: stroke.bold, borderColor: accent },
  selected: { backgroundColor: accent },
  struck: { color: controlLine, textDecorationLine: 'line-through' },
}));
