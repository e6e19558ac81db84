import type { LucideIcon } from 'lucide-react-native';

import { useAppearance } from '../theme/appearance';
import type { ColorName } from '../theme/palettes';

interface ThemedIconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

const NO_SHRINK = { flexShrink: 0 };

/** Decorative: the label belongs to the text or the control beside it. */
export function ThemedIcon({
  icon: Icon,
  size = 20,
  color = 'onSurfaceVariant',
  isFilled = false,
}: ThemedIconProps) {
  const { colors } = useAppearance();
  return (
    <Icon
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      style={NO_SHRINK}
    />
  );
}
