import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';
import { corner, size, space, stroke } from '../theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Row';
import { Words } from './Words';

/** A status in a word or two. */
export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: GlyphName }) {
  const { fill, line } = usePalette().tones[tone];
  return (
    <View style={styles.hug}>
      <Row gap="xs" style={[styles.tag, { backgroundColor: fill, borderColor: line }]}>
        {icon && <Glyph name={icon} tone={tone} size={size.iconSmall} />}
        <Words kind="caption" tone={tone}>
          {label}
        </Words>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: corner.control,
    borderWidth: stroke.thin,
  },
});
