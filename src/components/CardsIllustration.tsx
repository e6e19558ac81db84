import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { ThemedIcon } from './ThemedIcon';
import { useAppearance } from '../theme/appearance';
import { CORNER } from '../theme/tokens';

/** A stack of post cards with `icon` in a circle at its corner. */
export function CardsIllustration({ icon }: { icon: LucideIcon }) {
  const { colors } = useAppearance();
  const backCard = { x: 28, y: 14, width: 144, height: 100, rx: 18, fill: colors.primaryContainer };
  const textLine = { height: 8, rx: 4, fill: colors.surfaceVariant };
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={200} height={136}>
        <Rect {...backCard} transform="rotate(-10 100 170)" />
        <Rect {...backCard} transform="rotate(10 100 170)" />
        <Rect {...backCard} y={20} fill={colors.surface} stroke={colors.outline} />
        <Circle cx={54} cy={46} r={12} fill={colors.primaryContainer} />
        <Rect {...textLine} x={74} y={42} width={52} />
        <Rect {...textLine} x={42} y={70} width={116} />
        <Rect {...textLine} x={42} y={86} width={80} />
      </Svg>
      <View style={[styles.emblem, { backgroundColor: colors.primary }]}>
        <ThemedIcon icon={icon} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  emblem: { position: 'absolute', right: 10, bottom: 0, padding: 12, borderRadius: CORNER.full },
});
