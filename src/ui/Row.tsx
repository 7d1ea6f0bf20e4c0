import type { ViewStyle } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  align?: ViewStyle['alignItems'];
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...stack }: RowProps) {
  const row: ViewStyle = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: spread ? 'space-between' : 'flex-start',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Stack gap={gap} style={[row, style]} {...stack} />;
}
