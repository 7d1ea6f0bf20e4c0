import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { TappableRow } from './TappableRow';
import { Words } from './Words';

interface ListRowProps {
  label: string;
  onPress: () => unknown;
  detail?: string;
  /** The setting's present value, at the right. */
  value?: string;
  icon?: GlyphName;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  danger?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  value,
  icon,
  trailing = <Glyph name="chevron-right" tone="soft" />,
  danger,
  ...row
}: ListRowProps) {
  return (
    <TappableRow
      aria-label={[row.label, row.detail, value].filter(Boolean).join(', ')}
      accessibilityHint={undefined}
      tone={danger ? 'danger' : 'plain'}
      leading={icon && <Glyph name={icon} tone={danger ? 'danger' : 'accent'} />}
      trailing={
        <>
          {value ? (
            <Words kind="detail" tone="soft" style={styles.value}>
              {value}
            </Words>
          ) : null}
          {trailing}
        </>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '40%', textAlign: 'right' } });
