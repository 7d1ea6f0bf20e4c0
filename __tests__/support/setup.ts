import 'react-native-gesture-handler/jestSetup';

// React Native sets this at start-up and its Jest preset does not. Libraries read it to select their native code path.
globalThis.navigator = { product: 'ReactNative' };

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// Nothing has a size under Jest, and a list with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(60),
  };
});

jest.mock('@react-native-community/netinfo', () => jest.requireActual('./fakeNetwork').netInfo);
jest.mock('socket.io-client', () => ({ io: () => jest.requireActual('./fakeSocket').openFakeSocket() }));
