import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Like React Navigation's `useIsFocused`, but true instead of an error outside a navigator. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      navigation?.addListener('focus', listener);
      navigation?.addListener('blur', listener);
      return () => {
        navigation?.removeListener('focus', listener);
        navigation?.removeListener('blur', listener);
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
