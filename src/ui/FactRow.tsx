import { StyleSheet } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Row';
import { Stack } from './Stack';
import { Words } from './Words';

interface FactRowProps {
  label: string;
  value: string;
  /** With an icon the value stands under its label. Without, it stands at the right, as on a receipt. */
  icon?: GlyphName;
  /** For a total. */
  strong?: boolean;
}

export function FactRow({ label, value, icon, strong }: FactRowProps) {
  const kind = strong ? 'strong' : 'body';
  if (!icon) {
    return (
      <Row accessible gap="lg" align="flex-start" spread>
        <Words kind={kind} tone={strong ? 'plain' : 'soft'}>
          {label}
        </Words>
        <Words kind={kind} style={styles.figure}>
          {value}
        </Words>
      </Row>
    );
  }
  return (
    <Row accessible gap="md" align="flex-start">
      <Glyph name={icon} tone="accent" />
      <Stack gap="none" grow>
        <Words kind="detail" tone="soft">
          {label}
        </Words>
        <Words kind={kind} selectable>
          {value}
        </Words>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 0, maxWidth: '62%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
