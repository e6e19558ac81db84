import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { PressableArea } from './PressableArea';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { CONTROL_SIZE, CORNER, SPACE } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `toggle` switches a value, `menu` opens a picker and `action` runs a command. */
  kind?: 'toggle' | 'menu' | 'action';
  icon?: LucideIcon;
  isSelected?: boolean;
}

export function Chip({ label, onPress, kind = 'toggle', icon, isSelected = false }: ChipProps) {
  const styles = useThemedStyles(themedStyles);
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const isToggle = kind === 'toggle';
  const leadingIcon = isToggle && isSelected ? Check : icon;
  return (
    <PressableArea
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      hitSlop={(CONTROL_SIZE.touchTarget - CONTROL_SIZE.chip) / 2}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leadingIcon && <ThemedIcon icon={leadingIcon} size={15} color={color} />}
      <ThemedText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </ThemedText>
      {kind === 'menu' && <ThemedIcon icon={ChevronDown} size={15} color={color} />}
    </PressableArea>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      minHeight: CONTROL_SIZE.chip,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACE[12],
      borderRadius: CORNER.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
    label: { flexShrink: 1 },
  }),
);
