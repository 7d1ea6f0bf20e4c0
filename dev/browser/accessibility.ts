import { AccessibilityInfo } from 'react-native';

/** A phone hides a covered modal from screen readers. react-native-web only removes its `role`. */
function hideCoveredModals(): void {
  document.querySelectorAll('[aria-modal]').forEach((modal) => {
    modal.setAttribute('aria-hidden', String(!modal.hasAttribute('role')));
  });
}

/** Supplies the native accessibility behavior that react-native-web lacks. */
export function installAccessibilityStandIns(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
  new MutationObserver(hideCoveredModals).observe(document.body, {
    subtree: true,
    attributeFilter: ['role'],
  });
}
