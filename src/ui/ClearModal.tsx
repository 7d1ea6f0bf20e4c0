import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

export interface ClearModalProps {
  label: string;
  /** Called for Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** A see-through native modal that reaches every edge and turns with the device. */
export function ClearModal({ label, onClose, covered, children }: ClearModalProps & { covered?: boolean }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      // On a phone the modal in front is this one's descendant, and the system hides what it covers.
      aria-hidden={Platform.select({ web: covered })}
      onRequestClose={onClose}
    >
      <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Modal>
  );
}
