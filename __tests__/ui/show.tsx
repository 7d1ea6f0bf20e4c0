import { createNavigationContainerRef, NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render, screen, userEvent } from '@testing-library/react-native';
import { ConfirmHost } from '../../src/ui/ConfirmHost';
import { NoticeHost } from '../../src/ui/NoticeHost';
import { Page } from '../../src/ui/Page';

const { Navigator, Screen } = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

// On iOS an unmounted sheet blocks the next one until its dismissal timer fires.
afterEach(() => {
  cleanup();
  jest.runOnlyPendingTimers();
});

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** Covers the shown page with another, as a deep link would. */
export async function pushScreen() {
  act(() => navigationRef.dispatch(StackActions.push('Home')));
  await wait(500);
}

/** Shows `content` on a page pushed above one titled Home. */
export async function show(content) {
  jest.useFakeTimers();
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { retry: false } } })}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Shown' }] }}
      >
        <Navigator screenOptions={{ headerShown: false }}>
          <Screen name="Home">{() => <Page title="Home" />}</Screen>
          <Screen name="Shown">{() => <Page title="Shown">{content}</Page>}</Screen>
        </Navigator>
      </NavigationContainer>
      <NoticeHost />
      <ConfirmHost />
    </QueryClientProvider>,
  );
  await wait(500);
}
