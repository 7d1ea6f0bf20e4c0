import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { CallFailure } from '../services/callFailure';
import type { Device } from '../services/device';
import { reportError } from '../services/runtime';
import { startApp } from './startApp';

const START_LIMIT_MS = 10_000;

void SplashScreen.preventAutoHideAsync();

/** Starts the app behind the splash screen, which gives way to a retry if that fails or takes too long. */
export function useStartUp(device: Device, apiUrl: string) {
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    const run = new AbortController();
    const limit = setTimeout(() => setStatus('failed'), START_LIMIT_MS);

    function finish(outcome: 'ready' | 'failed'): void {
      clearTimeout(limit);
      if (!run.signal.aborted) setStatus(outcome);
    }

    startApp(device, apiUrl, run.signal).then(
      () => finish('ready'),
      (error: unknown) => {
        finish('failed');
        if (!(error instanceof CallFailure)) reportError(error);
      },
    );
    return () => {
      clearTimeout(limit);
      run.abort();
    };
  }, [device, apiUrl, attempt]);

  useEffect(() => {
    if (status !== 'starting') SplashScreen.hide();
  }, [status]);

  function retry(): void {
    setStatus('starting');
    setAttempt(attempt + 1);
  }

  return { status, retry };
}
