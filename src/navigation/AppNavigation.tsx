import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { t } from '../i18n/t';
import type { StackParams } from '../lib/screenParams';
import { useIsSignedIn } from '../store/session';
import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';
import { cancelConfirmation } from '../ui/confirm';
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
  const redirectForSignIn = useSignInDetour(navigation);
  const isSignedIn = useIsSignedIn();
  const isMotionReduced = useReducedMotion();
  const lastRouteKey = useRef<string>(undefined);

  function handleStateChange(): void {
    const routeKey = navigation.getCurrentRoute()?.key;
    // A link can open a screen while the previous one awaits a confirmation.
    if (routeKey !== lastRouteKey.current) cancelConfirmation();
    lastRouteKey.current = routeKey;
    redirectForSignIn();
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={startAtHome ? HOME : undefined}
      documentTitle={documentTitle}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          // From iOS 26 a swipe anywhere goes back by default, which competes with panning a map.
          fullScreenGestureEnabled: false,
        }}
      >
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
