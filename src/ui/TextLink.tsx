import { StyleSheet } from 'react-native';
import { size, space } from '../theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface TextLinkProps {
  label: string;
  onPress: () => unknown;
  icon?: GlyphName;
  centered?: boolean;
}

export function TextLink({ label, onPress, icon, centered }: TextLinkProps) {
  return (
    <Tappable
      role="link"
      aria-label={label}
      onPress={onPress}
      style={[styles.link, centered && styles.centered]}
    >
      <Words tone="accent" centered={centered} style={styles.label}>
        {label}
      </Words>
      {icon && <Glyph name={icon} tone="accent" size={size.iconSmall} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
  },
  centered: { alignSelf: 'center' },
  label: { textDecorationLine: 'underline' },
});
