import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppearance } from '../store/settings';
import { ThemeProvider } from '../theme/ThemeProvider';
import { Backdrop } from './Backdrop';

export function Providers({ children }: { children: ReactNode }) {
  const appearance = useAppearance();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <Backdrop>{children}</Backdrop>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
