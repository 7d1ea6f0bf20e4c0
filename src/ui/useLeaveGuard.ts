import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { confirmDiscard } from './confirmDiscard';

/**
 * Asks for confirmation before the screen is removed while `isDirty`, and calls `onDiscard` if it is given.
 * Call the returned function after a save, to leave without the question.
 */
export function useLeaveGuard(isDirty: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  useEffect(() => {
    if (isDirty) saved.current = false;
  }, [isDirty]);
  usePreventRemove(isDirty, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      navigation.dispatch(data.action);
      onDiscard?.();
    });
  });
  return useCallback(() => {
    saved.current = true;
  }, []);
}
