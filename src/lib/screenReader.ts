import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Has VoiceOver or TalkBack speak `text`. Without `queue`, iOS cuts off the previous announcement. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

export function moveScreenReaderFocus(target: HostInstance | null | undefined): void {
  if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}
