import Bookmark from 'lucide-react-native/icons/bookmark';
import { StyleSheet, View } from 'react-native';

import { CardsIllustration } from '../components/CardsIllustration';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

/** Continues the native launch screen while the library opens. */
export function LaunchScreen() {
  const styles = useThemedStyles(themedStyles);
  return (
    <View accessible role="progressbar" aria-label="Opening Stillpost" style={styles.screen}>
      <CardsIllustration icon={Bookmark} />
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  }),
);
