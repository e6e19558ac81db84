import { StyleSheet, View, type ViewProps } from 'react-native';

import type { SPACE } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 0;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 0, isFlexible, style, ...viewProps }: StackProps) {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...viewProps} />;
}

interface RowProps extends StackProps {
  wraps?: boolean;
  isSpaced?: boolean;
}

/** Children are centred vertically. */
export function Row({ gap = 8, wraps, isSpaced, style, ...columnProps }: RowProps) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wraps && styles.wrapping, isSpaced && styles.spaced, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spaced: { justifyContent: 'space-between' },
});
