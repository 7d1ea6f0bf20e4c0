import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The present moment, renewed on a timer and on coming back to the app, since timers sleep with it. */
export function useNow(everyMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const renew = () => setNow(new Date());
    const timer = setInterval(renew, everyMs);
    const waking = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [everyMs]);
  return now;
}
