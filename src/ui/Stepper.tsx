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
  /** Words the number, such as "Any" for 0. */
  format?: (value: number) => string;
}

export function Stepper({ label, value, onChange, min = 0, max = Infinity, format = String }: StepperProps) {
  const moveTo = (next: number) => {
    onChange(next);
    AccessibilityInfo.announceForAccessibility(t('ui.field.named', { label, value: format(next) }));
  };
  return (
    <Row role="group" aria-label={label} gap="xs">
      <IconButton
        kind="outlined"
        icon="remove"
        label={t('ui.fewer', { label })}
        disabled={value <= min}
        onPress={() => moveTo(value - 1)}
      />
      <Words kind="section" centered style={styles.figure}>
        {format(value)}
      </Words>
      <IconButton
        kind="outlined"
        icon="add"
        label={t('ui.more', { label })}
        disabled={value >= max}
        onPress={() => moveTo(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: size.iconLarge, fontVariant: ['tabular-nums'] } });
