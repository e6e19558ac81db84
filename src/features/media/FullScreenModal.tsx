import type { ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';

interface FullScreenModalProps {
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenModal({ onClose, children }: FullScreenModalProps) {
  const styles = useThemedStyles(themedStyles);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <Modal
      aria-label="Full-screen video"
      animationType="fade"
      // An opaque modal takes the root view off screen on iOS, and the insets then miss a rotation.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.modal, padding]}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({ modal: { flex: 1, backgroundColor: colors.mediaBackground } }),
);
