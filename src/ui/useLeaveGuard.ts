import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { confirmDiscard } from './confirmDiscard';

/** Asks before a screen with unsaved changes is left. Call what it returns once they are saved. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  useEffect(() => {
    if (isDirty) saved.current = false;
  }, [isDirty]);
  usePreventRemove(isDirty, ({ data }) => {
    if (saved.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((agreed) => agreed && navigation.dispatch(data.action));
  });
  return useCallback(() => {
    saved.current = true;
  }, []);
}
