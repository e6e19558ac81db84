import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { useContext } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import type { TabRoutes } from './routes';
import { PressableArea } from '../components/PressableArea';
import { ThemedIcon } from '../components/ThemedIcon';
import { CENTERED_COLUMN, CORNER, SPACE, TEXT_VARIANTS } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  All: Layers,
  Favourites: Star,
  Accounts: Users,
  Groups: Folder,
  Settings,
};

/** VoiceOver gives the tab role no trait, so it would not be announced as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useThemedStyles(themedStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACE[12]) }]}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const selectTab = () => {
            // On the active tab, this event scrolls its list to the top.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          };
          return (
            <PressableArea
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isActive}
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={[styles.pill, isActive && styles.activePill]}>
                <ThemedIcon
                  icon={TAB_ICONS[route.name as keyof TabRoutes]}
                  color={isActive ? 'onPrimary' : 'onSurfaceVariant'}
                />
              </View>
              {/* Five labels share the width, so they ignore the text size, as system tab bars do. */}
              <Text
                allowFontScaling={false}
                numberOfLines={1}
                style={[styles.label, isActive && styles.activeLabel]}
              >
                {route.name}
              </Text>
            </PressableArea>
          );
        })}
      </View>
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      paddingHorizontal: SPACE[12],
      pointerEvents: 'box-none',
    },
    // Hides the rows that scroll past below the bar.
    backdrop: {
      ...StyleSheet.absoluteFill,
      top: CORNER.tabBar,
      backgroundColor: colors.background,
    },
    bar: {
      ...CENTERED_COLUMN,
      flexDirection: 'row',
      paddingHorizontal: SPACE[4],
      borderRadius: CORNER.tabBar,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceRaised,
      boxShadow: `0 8px 24px ${colors.shadowStrong}`,
    },
    tab: { flex: 1, alignItems: 'center', gap: SPACE[4], paddingVertical: SPACE[8] },
    pill: {
      width: 44,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: CORNER.full,
    },
    activePill: { backgroundColor: colors.primary },
    label: { ...TEXT_VARIANTS.tab, color: colors.onSurfaceVariant },
    activeLabel: { color: colors.onPrimaryContainer },
  }),
);
