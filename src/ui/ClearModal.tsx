import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export interface ClearModalProps {
  label: string;
  /** Called for Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent, edge-to-edge native modal that supports every orientation. */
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
        {/* The connection banner and the panes override the insets, so a modal measures its own. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </View>
    </Modal>
  );
}
