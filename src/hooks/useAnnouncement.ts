import { useEffect } from 'react';
import { announceText } from '../lib/screenReader';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Announces `text` whenever it changes. Covered screens and inactive tabs stay mounted, and announce nothing. */
export function useAnnouncement(text: string | undefined): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (text && isFocused) announceText(text);
  }, [text, isFocused]);
}
