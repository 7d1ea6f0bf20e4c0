import { StyleSheet, View } from 'react-native';
import { size } from '../theme/tokens';
import { Glyph } from './Glyph';
import { TappableRow } from './TappableRow';

export interface CheckRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function CheckRow({ value, onChange, ...row }: CheckRowProps) {
  return (
    <TappableRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={
        <View style={styles.checkbox}>
          <Glyph
            name={value ? 'check-box' : 'check-box-outline-blank'}
            tone={value ? 'accent' : 'soft'}
            size={size.disc}
          />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ checkbox: { alignSelf: 'flex-start' } });
