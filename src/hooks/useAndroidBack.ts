import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** While `isEnabled` and the screen is focused, Android's Back button calls `handler` instead of navigating. */
export function useAndroidBack(isEnabled: boolean, handler: () => void): void {
  const isFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(handler);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
