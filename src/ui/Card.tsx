import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { corner, space, stroke } from '../theme/tokens';
import { Tappable } from './Tappable';

interface CardProps {
  onPress?: () => unknown;
  /** What a pressable card is read as, in one sentence. Without it, its words are read in order. */
  label?: string;
  selected?: boolean;
  /** No padding, for a picture that reaches the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, label, selected, flush, style, children }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, selected && styles.selected, style];
  const content = (
    <>
      {children}
      {selected && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Tappable aria-label={label} selected={selected || undefined} onPress={onPress} style={look}>
      {content}
    </Tappable>
  );
}

const useStyles = themedStyles(({ accent, card, line }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: stroke.thin,
    borderColor: line,
    backgroundColor: card,
  },
  padded: { gap: space.md, padding: space.lg },
  selected: { borderColor: accent },
  // Thickens the outline without moving the content.
  ring: {
    pointerEvents: 'none',
    borderRadius: corner.card - stroke.thin,
    borderWidth: stroke.bold,
    borderColor: accent,
  },
}));
