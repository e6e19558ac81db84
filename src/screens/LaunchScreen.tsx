import { Image, StyleSheet, View } from 'react-native';

import launchIcon from '../assets/launchIcon.png';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

/** Continues the native launch screen while the library opens. */
export function LaunchScreen() {
  const styles = useThemedStyles(themedStyles);
  return (
    <View accessible role="progressbar" aria-label="Opening Stillpost" style={styles.screen}>
      <Image source={launchIcon} fadeDuration={0} style={styles.icon} />
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
    icon: { width: 112, height: 112 },
  }),
);
