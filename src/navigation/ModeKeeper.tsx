import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { switchMode, useIsCaptain, useMode } from '../store/mode';
import { useIsSignedIn } from '../store/session';
import { tabNamed, tabsOf } from './tabPlan';

/** Keeps the mode and the open tab in step: a switch opens the mode's first tab, and a link to a tab switches. */
export function ModeKeeper({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const mode = useMode();
  const isSignedIn = useIsSignedIn();
  const isCaptain = useIsCaptain();
  const lastMode = useRef(mode);
  const openTab = tabNamed(state.routes[state.index]?.name);

  useEffect(() => {
    const hasSwitched = lastMode.current !== mode;
    lastMode.current = mode;
    const wanted = openTab?.mode === mode ? openTab : tabsOf(mode)[0];
    // A reset also clears the history, so that Android's Back never crosses into the other mode.
    const reset = () =>
      wanted &&
      navigation.dispatch({ ...CommonActions.reset({ routes: [{ name: wanted.name }] }), target: state.key });

    if (hasSwitched) reset();
    else if (!openTab || openTab === wanted) return;
    else if (isCaptain) switchMode(openTab.mode);
    else if (isSignedIn) reset();
  }, [mode, openTab, isCaptain, isSignedIn, navigation, state.key]);

  return null;
}
