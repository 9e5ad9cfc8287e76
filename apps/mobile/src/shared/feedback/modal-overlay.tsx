import type { PropsWithChildren } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers every screen and sheet. `onRequestClose` handles Android's back button. */
export function ModalOverlay({
  label,
  onRequestClose,
  children,
}: PropsWithChildren<{ label: string; onRequestClose: () => void }>) {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>{children}</GestureHandlerRootView>
  );
  // iOS cannot present a `Modal` from the root while a sheet route is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
