import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { ThemedIcon } from './ThemedIcon';
import { useAppearance } from '../theme/appearance';
import { type Tone, TONES } from '../theme/palettes';
import { CORNER } from '../theme/tokens';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isIconFilled?: boolean;
}

export function IconCircle({ icon, tone = 'primary', size = 38, isIconFilled }: IconCircleProps) {
  const { colors } = useAppearance();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <ThemedIcon icon={icon} size={size / 2} color={foreground} isFilled={isIconFilled} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.full },
});
