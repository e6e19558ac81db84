import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Row } from './Stack';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useAppearance } from '../theme/appearance';
import { type Tone, TONES } from '../theme/palettes';
import { CORNER, SPACE } from '../theme/tokens';

export interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, icon, tone = 'neutral', style }: BadgeProps) {
  const { colors } = useAppearance();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <ThemedIcon icon={icon} size={14} color={foreground} />}
      <ThemedText variant="badge" color={foreground} style={styles.label}>
        {label}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE[4],
    borderRadius: CORNER.full,
  },
  label: { flexShrink: 1 },
});
