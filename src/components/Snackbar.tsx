import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';
import {
  ANIMATION_DURATION_MS,
  CENTERED_COLUMN,
  CONTROL_SIZE,
  CORNER,
  SPACE,
} from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

const VISIBLE_DURATION_MS = 5000;

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

const SnackbarContext = createContext<((content: SnackbarContent | null) => void) | null>(null);

/** The returned function replaces the current snackbar; null hides it. */
export function useShowSnackbar() {
  const showSnackbar = useContext(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useShowSnackbar requires a SnackbarProvider');
  }
  return showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (content !== null) {
      const timer = setTimeout(() => setContent(null), VISIBLE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [content]);

  return (
    <SnackbarContext value={setContent}>
      {children}
      {content && <Snackbar {...content} onClose={() => setContent(null)} />}
    </SnackbarContext>
  );
}

function Snackbar({ message, action, onClose }: SnackbarContent & { onClose: () => void }) {
  const styles = useThemedStyles(themedStyles);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  useAnnouncement(message);
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - SPACE[8] }}
      style={[styles.container, { bottom }]}
    >
      <Animated.View entering={FadeInDown.duration(ANIMATION_DURATION_MS)} style={styles.snackbar}>
        <ThemedText color="surface" style={styles.message}>
          {message}
        </ThemedText>
        {action && (
          <PressableArea
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.action}
          >
            <ThemedText variant="bodyStrong" color="primaryContainer">
              {action.label}
            </ThemedText>
          </PressableArea>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACE[16],
      right: SPACE[16],
    },
    snackbar: {
      ...CENTERED_COLUMN,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE[12],
      paddingHorizontal: SPACE[16],
      borderRadius: CORNER.media,
      backgroundColor: colors.onSurface,
      boxShadow: `0 8px 24px ${colors.shadowStrong}`,
    },
    message: { flex: 1, paddingVertical: SPACE[12] },
    action: { minHeight: CONTROL_SIZE.touchTarget, justifyContent: 'center' },
  }),
);
