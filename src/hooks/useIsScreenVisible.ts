import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useIsScreenFocused } from './useIsScreenFocused';

const subscribeToAppFocus = (listener: () => void) => focusManager.subscribe(listener);

/** True while the app is in the foreground and no other screen covers this one. */
export function useIsScreenVisible(): boolean {
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  return useIsScreenFocused() && isAppFocused;
}
