import { View } from 'react-native';
import { t } from '../i18n/t';
import { themedStyles } from '../theme/themedStyles';
import { corner, space, stroke } from '../theme/tokens';
import { CountBubble } from './CountBubble';
import { TAB_LIST_PROPS, TAB_ROLE } from './tabRoles';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between two to four views. With large text it wraps, and keeps every label whole. */
export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View {...TAB_LIST_PROPS} aria-label={label} style={styles.track}>
      {options.map(({ count = 0, ...option }) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={count > 0 ? t('ui.withCount', { label: option.label, count }) : option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Words kind="label" tone={isSelected ? 'accent' : 'neutral'} centered>
              {option.label}
            </Words>
            <CountBubble count={count} />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ accent, card, tones }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.control,
    backgroundColor: tones.neutral.fill,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: corner.control,
    borderWidth: stroke.thin,
    borderColor: 'transparent',
  },
  selected: { borderColor: accent, backgroundColor: card },
}));
