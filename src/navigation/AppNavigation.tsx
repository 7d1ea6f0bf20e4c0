import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { t } from '../i18n/t';
import type { StackParams } from '../lib/screenParams';
import { useIsSignedIn } from '../store/session';
import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';
import { linking } from './linking';
import { ModeTabs } from './ModeTabs';
import { ReminderLinks } from './ReminderLinks';
import { ScreenGate } from './ScreenGate';
import { SCREENS } from './screenPlan';
import { useSignInDetour } from './useSignInDetour';
import { WhileSignedIn } from './WhileSignedIn';

const Stack = createNativeStackNavigator<StackParams>();

const HOME = { routes: [{ name: 'Tabs' }] };
const documentTitle = { formatter: () => t('shell.appName') };

const themeOf = ({ isDark, accent, page, card, ink, line }: Palette): Theme => ({
  dark: isDark,
  fonts: DefaultTheme.fonts,
  colors: { primary: accent, notification: accent, background: page, card, text: ink, border: line },
});

/** With `startAtHome`, the link that launched the app is not opened. */
export function AppNavigation({ startAtHome }: { startAtHome: boolean }) {
  const palette = usePalette();
  const theme = useMemo(() => themeOf(palette), [palette]);
  const navigation = useNavigationContainerRef<StackParams>();
  const steer = useSignInDetour(navigation);
  const isSignedIn = useIsSignedIn();

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={startAtHome ? HOME : undefined}
      documentTitle={documentTitle}
      onReady={steer}
      onStateChange={steer}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={ModeTabs} />
        {SCREENS.map((screen) => (
          <Stack.Screen
            key={screen.name}
            name={screen.name}
            component={screen.component}
            layout={({ route, children }) => (
              <ScreenGate screen={screen} params={route.params}>
                {children}
              </ScreenGate>
            )}
          />
        ))}
      </Stack.Navigator>
      <ReminderLinks />
      {isSignedIn && <WhileSignedIn />}
    </NavigationContainer>
  );
}
