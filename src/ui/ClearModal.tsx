import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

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
        {/* The page behind may have used up an inset that a modal must still keep clear of. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </View>
    </Modal>
  );
}
