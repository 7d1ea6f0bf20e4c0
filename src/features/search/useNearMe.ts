import { useCallback, useEffect, useRef, useState } from 'react';
import { describeFailure } from '../../services/failure';
import { showNotice } from '../../ui/notice';
import { locateDevice, type LocationFailure } from './locateDevice';
import { setOrigin, useSearchStore } from './searchStore';

/** Runs one location request at a time. After `cancelLocating`, its result is discarded whenever it arrives. */
export function useNearMe() {
  const [isLocating, setLocating] = useState(false);
  const [failure, setFailure] = useState<{ reason: LocationFailure }>();
  const activeRequest = useRef<AbortController>(null);

  const cancelLocating = useCallback(() => {
    activeRequest.current?.abort();
    setLocating(false);
    setFailure(undefined);
  }, []);

  // Any other search supersedes a pending request, and so does unmounting.
  const origin = useSearchStore((state) => state.origin);
  useEffect(() => cancelLocating, [origin, cancelLocating]);

  async function startLocating(): Promise<void> {
    cancelLocating();
    activeRequest.current = new AbortController();
    const { signal } = activeRequest.current;
    setLocating(true);

    const result = await locateDevice(signal).catch((error: unknown) => {
      if (!signal.aborted) showNotice({ tone: 'caution', text: describeFailure(error) });
    });
    if (signal.aborted) return;
    setLocating(false);
    if (typeof result === 'string') setFailure({ reason: result });
    else if (result) setOrigin(result);
  }

  return { isLocating, failure, startLocating, cancelLocating };
}

export type NearMe = ReturnType<typeof useNearMe>;
