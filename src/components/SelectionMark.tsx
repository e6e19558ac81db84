import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { ThemedIcon } from './ThemedIcon';
import { CORNER } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

/** The indicator inside a selectable row. The row carries the role and the state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const styles = useThemedStyles(themedStyles);
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <ThemedIcon icon={Check} size={15} color="onPrimary" />}
    </View>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    mark: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.full,
      borderWidth: 2,
      borderColor: colors.outlineStrong,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
