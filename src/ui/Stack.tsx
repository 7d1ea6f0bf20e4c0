import { View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...view }: StackProps) {
  return <View style={[gap !== 'none' && { gap: space[gap] }, grow && { flex: 1 }, style]} {...view} />;
}
