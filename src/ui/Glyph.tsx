import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { type Ink, useInk } from '../theme/ink';
import { size as sizes } from '../theme/tokens';

export type GlyphName = keyof typeof MaterialIcons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  tone?: Ink;
  size?: number;
  /** A palette color that is not a tone, such as brass. */
  color?: string;
}

/** Decoration: the control or the words beside it carry the name. */
export function Glyph({ name, tone = 'plain', size = sizes.icon, color }: GlyphProps) {
  const ink = useInk(tone);
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? ink} />;
}
