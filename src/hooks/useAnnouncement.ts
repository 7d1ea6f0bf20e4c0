import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver and TalkBack speak `text` whenever it changes. A live region would reach Android alone. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
