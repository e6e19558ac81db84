import { StyleSheet, View } from 'react-native';

import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

export function Divider() {
  return <View style={useThemedStyles(themedStyles).divider} />;
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({ divider: { height: 1, backgroundColor: colors.outline } }),
);
