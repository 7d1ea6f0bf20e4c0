import { AccessibilityInfo, StyleSheet } from 'react-native';
import { t } from '../i18n/t';
import { size } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Words } from './Words';

interface StepperProps {
  /** What is counted. Spoken, not shown. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({ label, value, onChange, min = 0, max = Infinity }: StepperProps) {
  const setValue = (nextValue: number) => {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(t('ui.field.named', { label, value: nextValue }));
  };
  return (
    <Row role="group" aria-label={label} gap="xs">
      <IconButton
        kind="outlined"
        icon="remove"
        label={t('ui.fewer', { label })}
        disabled={value <= min}
        onPress={() => setValue(value - 1)}
      />
      <Words kind="section" centered style={styles.figure}>
        {value}
      </Words>
      <IconButton
        kind="outlined"
        icon="add"
        label={t('ui.more', { label })}
        disabled={value >= max}
        onPress={() => setValue(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: size.iconLarge, fontVariant: ['tabular-nums'] } });
