import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';

/** The page color behind everything, with a status bar that reads against it. */
export function Backdrop({ children }: { children: ReactNode }) {
  const { page, isDark } = usePalette();

  // The window itself shows while the device turns.
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <View style={{ flex: 1, backgroundColor: page }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
