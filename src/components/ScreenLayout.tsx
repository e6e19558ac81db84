import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CENTERED_COLUMN, SPACE } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

interface ScreenLayoutProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ScreenLayout({ header, footer, children }: ScreenLayoutProps) {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.header}>{header}</View>
      <View style={styles.body}>{children}</View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The padding of a screen's scrolling content, which clears the tab bar or the home indicator. */
export function useContentPadding(): ViewStyle {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return {
    paddingTop: SPACE[4],
    paddingLeft: SPACE[16],
    paddingRight: SPACE[16],
    paddingBottom: (tabBarHeight ?? insets.bottom) + SPACE[16],
  };
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      ...CENTERED_COLUMN,
      gap: SPACE[12],
      paddingHorizontal: SPACE[16],
      paddingVertical: SPACE[8],
    },
    body: { ...CENTERED_COLUMN, flex: 1 },
    footer: {
      borderTopWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceRaised,
    },
    footerContent: {
      ...CENTERED_COLUMN,
      gap: SPACE[8],
      paddingHorizontal: SPACE[16],
      paddingVertical: SPACE[12],
    },
  }),
);
