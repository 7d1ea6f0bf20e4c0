import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { serverNow } from '../services/serverClock';

/** The server's time, renewed on a timer and on coming back to the app, since timers sleep with it. */
export function useNow(everyMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date(serverNow()));
  useEffect(() => {
    const renew = () => setNow(new Date(serverNow()));
    const timer = setInterval(renew, everyMs);
    const waking = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [everyMs]);
  return now;
}
