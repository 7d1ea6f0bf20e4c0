import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { StackParams } from '../lib/screenParams';
import { SCREENS } from './screenPlan';
import { TABS } from './tabPlan';

const pathsOf = (places: { name: string; path?: string }[]) =>
  Object.fromEntries(places.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path] as const])));

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['eightbells://'],
  // The default discards the link after 150 ms, which a cold start on a slow phone can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
};
