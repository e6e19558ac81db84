import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PressableArea } from './PressableArea';
import { Spinner } from './Spinner';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useAppearance } from '../theme/appearance';
import { type ColorPair, TONES } from '../theme/palettes';
import { CONTROL_SIZE, CORNER, SPACE } from '../theme/tokens';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: TONES.primary,
  destructive: TONES.error,
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  surface: { background: 'surface', foreground: 'onSurface' },
  text: { background: null, foreground: 'onPrimaryContainer' },
} satisfies Record<string, ColorPair | { background: null; foreground: ColorPair['foreground'] }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useAppearance();
  const { background, foreground } = VARIANTS[variant];
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <ThemedIcon icon={icon} size={18} color={foreground} />}
      <ThemedText variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </ThemedText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[8],
    paddingHorizontal: SPACE[24],
    paddingVertical: SPACE[8],
    borderRadius: CORNER.full,
  },
  compact: { minHeight: CONTROL_SIZE.touchTarget, paddingHorizontal: SPACE[16] },
  label: { flexShrink: 1 },
});
