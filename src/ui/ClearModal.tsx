import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

export interface ClearModalProps {
  label: string;
  /** Called for Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** A see-through native modal that reaches every edge and turns with the device. */
export function ClearModal({ label, onClose, children }: ClearModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Modal>
  );
}
