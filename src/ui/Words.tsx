import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Ink, useInk } from '../theme/ink';
import { lettering, textGrowth } from '../theme/tokens';

interface WordsProps extends TextProps {
  kind?: keyof typeof lettering;
  tone?: Ink;
  centered?: boolean;
  ref?: Ref<Text>;
}

export function Words({ kind = 'body', tone = 'plain', centered, style, ...text }: WordsProps) {
  const color = useInk(tone);
  const isLarge = kind === 'title' || kind === 'readout';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? textGrowth.large : undefined}
      style={[kinds[kind], styles.wraps, centered && styles.centered, { color }, style]}
      {...text}
    />
  );
}

const kinds = StyleSheet.create(lettering);

const styles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
