import { View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { stroke } from '../theme/tokens';

export function Divider() {
  const { line } = usePalette();
  return <View style={{ height: stroke.thin, backgroundColor: line }} />;
}
