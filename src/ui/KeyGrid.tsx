import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { size, space, textGrowth } from '../theme/tokens';
import type { ChoiceGroupProps } from './ChoiceGroup';
import { useControlStyles } from './controlStyles';
import { Row } from './Row';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** One of several very short options, laid out like keys. */
export function KeyGrid({
  label,
  options,
  value,
  onChange,
  columns,
}: ChoiceGroupProps<number> & { columns: number }) {
  const styles = useStyles();
  const control = useControlStyles();
  return (
    <Stack gap="xs">
      <Words kind="label" tone="soft">
        {label}
      </Words>
      <Row role="radiogroup" aria-label={label} gap="none" wrap style={styles.grid}>
        {options.map((option) => (
          <View key={option.value} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
            <Tappable
              role="radio"
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={[control.outline, styles.key, option.value === value && styles.chosen]}
            >
              <Words
                kind="strong"
                tone={option.value === value ? 'onAccent' : 'plain'}
                maxFontSizeMultiplier={textGrowth.large}
              >
                {option.label}
              </Words>
            </Tappable>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  grid: { marginHorizontal: -space.hair },
  cell: { padding: space.hair },
  key: { minHeight: size.touch, justifyContent: 'center' },
  chosen: { borderColor: accent, backgroundColor: accent },
}));
