import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { PressableArea } from './PressableArea';
import { ThemedIcon } from './ThemedIcon';
import type { ColorName } from '../theme/palettes';
import { CONTROL_SIZE, CORNER } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

const ICON_COLORS = {
  surface: 'onSurface',
  primary: 'onPrimary',
  plain: 'onSurfaceVariant',
  media: 'onMedia',
} satisfies Record<string, ColorName>;

interface CircleButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  iconColor?: ColorName;
  isIconFilled?: boolean;
  isDisabled?: boolean;
}

export function CircleButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  iconColor = ICON_COLORS[variant],
  isIconFilled,
  isDisabled,
}: CircleButtonProps) {
  const styles = useThemedStyles(themedStyles);
  const iconSize = variant === 'primary' ? 26 : 20;
  return (
    <PressableArea
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.circle, styles[variant]]}
    >
      <ThemedIcon icon={icon} size={iconSize} color={iconColor} isFilled={isIconFilled} />
    </PressableArea>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    circle: {
      width: CONTROL_SIZE.touchTarget,
      height: CONTROL_SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.full,
    },
    surface: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
    primary: {
      width: CONTROL_SIZE.field,
      height: CONTROL_SIZE.field,
      backgroundColor: colors.primary,
    },
    plain: {},
    media: { backgroundColor: colors.mediaScrim },
  }),
);
