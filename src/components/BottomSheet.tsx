import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from './Stack';
import { ThemedText } from './ThemedText';
import { useAndroidBack } from './useAndroidBack';
import { useHasLasted } from './useHasLasted';
import { useSheetMotion } from './useSheetMotion';
import { CENTERED_COLUMN, CORNER, SPACE } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

/** A sheet can replace another, and the second tap of a double tap would press its button. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** In landscape or with very large text, a pinned footer would leave no room for the content. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 500;

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Stays visible below the scrolling content, where the window is tall enough. */
  footer?: ReactNode;
  /** When set, a drag, the scrim and Android Back call it and the sheet stays open. */
  onDismissRequest?: () => void;
  children: ReactNode;
}

/** The `onDismissRequest` of a sheet that must stay open, such as during a write. */
export function ignoreDismissRequest() {}

/** The content of a route that is presented as a `transparentModal` inside `SheetRoute`. */
export function BottomSheet({
  title,
  subtitle,
  leading,
  footer,
  onDismissRequest,
  children,
}: BottomSheetProps) {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { dragGesture, dismissSheet, handleSheetLayout, sheetStyle, scrimStyle } = useSheetMotion(
    onDismissRequest ?? (() => navigation.goBack()),
    onDismissRequest !== undefined,
  );
  useAndroidBack(dismissSheet, useIsFocused());
  const acceptsPresses = useHasLasted(DOUBLE_TAP_INTERVAL_MS);
  const { height, fontScale } = useWindowDimensions();
  const isFooterPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const footerView = footer && (
    <View style={[styles.footer, !acceptsPresses && styles.inert]}>{footer}</View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the offset takes it out of the padding.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACE[8] }]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable role="button" aria-label="Dismiss" onPress={dismissSheet} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        onLayout={handleSheetLayout}
        style={[styles.sheet, { paddingBottom: insets.bottom + SPACE[12] }, sheetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row gap={12}>
              {leading}
              <Column isFlexible gap={4}>
                <ThemedText role="heading" variant="title" numberOfLines={3}>
                  {title}
                </ThemedText>
                {subtitle !== undefined && (
                  <ThemedText variant="caption" color="onSurfaceVariant">
                    {subtitle}
                  </ThemedText>
                )}
              </Column>
            </Row>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
          {!isFooterPinned && footerView}
        </ScrollView>
        {isFooterPinned && footerView && <View style={styles.content}>{footerView}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const HORIZONTAL_PADDING = 20;

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
    sheet: {
      ...CENTERED_COLUMN,
      flexShrink: 1,
      gap: SPACE[16],
      borderTopLeftRadius: CORNER.sheet,
      borderTopRightRadius: CORNER.sheet,
      backgroundColor: colors.surfaceRaised,
    },
    header: { gap: SPACE[16], paddingTop: SPACE[12], paddingHorizontal: HORIZONTAL_PADDING },
    handle: {
      width: 44,
      height: 5,
      alignSelf: 'center',
      borderRadius: CORNER.full,
      backgroundColor: colors.outlineStrong,
      opacity: 0.5,
    },
    inert: { pointerEvents: 'none' },
    scrollView: { flexGrow: 0 },
    content: { gap: SPACE[12], paddingHorizontal: HORIZONTAL_PADDING },
    footer: { gap: SPACE[8] },
  }),
);
