import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { corner, photoShape } from '../theme/tokens';
import { Glyph } from './Glyph';

export interface Shot {
  source: ImageSource | undefined;
  /** What it shows. */
  label: string;
}

interface PictureProps extends Partial<Shot> {
  /** Width over height, or "fill" to take its size from `style`. */
  shape?: number | 'fill';
  fit?: 'cover' | 'contain';
  rounded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Holds its place while it loads. With no label it is decoration. */
export function Picture({ source, label, shape = photoShape, fit = 'cover', rounded, style }: PictureProps) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      style={[
        styles.frame,
        fit === 'cover' && styles.tinted,
        rounded && styles.rounded,
        shape !== 'fill' && { aspectRatio: shape },
        style,
      ]}
    >
      {(!source || failedUri === source.uri) && (
        <Glyph name={source ? 'image-not-supported' : 'waves'} tone="info" />
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          contentFit={fit}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedUri(source.uri ?? null)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  tinted: { backgroundColor: tones.info.fill },
  rounded: { borderRadius: corner.control },
}));
