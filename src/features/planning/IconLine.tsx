import type { Ink } from '../../theme/ink';
import { Glyph, type GlyphName } from '../../ui/Glyph';
import { Row } from '../../ui/Row';
import { Words } from '../../ui/Words';

export function IconLine({ icon, text, tone }: { icon: GlyphName; text: string; tone?: Ink }) {
  return (
    <Row gap="md" align="flex-start">
      <Glyph name={icon} tone={tone ?? 'accent'} />
      <Words tone={tone}>{text}</Words>
    </Row>
  );
}
