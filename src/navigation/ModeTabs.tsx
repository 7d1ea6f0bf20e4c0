import { getOppositeRole } from '@eight-bells/contract/core/roles';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabParams } from '../lib/screenParams';
import { useMode } from '../store/mode';
import { ModeKeeper } from './ModeKeeper';
import { TabBar } from './TabBar';
import { tabsOf } from './tabPlan';
import { TabRoot } from './TabRoot';

const Tabs = createBottomTabNavigator<TabParams>();

const drawTabBar = (bar: BottomTabBarProps) => (
  <>
    <ModeKeeper {...bar} />
    <TabBar {...bar} />
  </>
);

/** Holds the tabs of both modes, so that a link reaches any of them. The bar shows one mode's. */
export function ModeTabs() {
  const mode = useMode();
  const tabs = [...tabsOf(mode), ...tabsOf(getOppositeRole(mode))];
  if (tabs.length === 0) return null;

  return (
    <Tabs.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          layout={({ children }) => <TabRoot tab={tab}>{children}</TabRoot>}
        />
      ))}
    </Tabs.Navigator>
  );
}
