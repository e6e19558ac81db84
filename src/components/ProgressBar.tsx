import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppearance } from '../theme/appearance';
import type { ColorName } from '../theme/palettes';
import { CORNER } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, color = 'primary', style }: ProgressBarProps) {
  const { colors } = useAppearance();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.outline }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: CORNER.full },
});
