import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../lib/screenParams';
import { SCREENS } from './screenPlan';
import { TABS } from './tabPlan';

const pathsOf = (places: { name: string; path?: string }[]) =>
  Object.fromEntries(places.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path] as const])));

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['eightbells://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
};
