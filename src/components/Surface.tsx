import { StyleSheet, View, type ViewProps } from 'react-native';

import { PressableArea, type PressableAreaProps } from './PressableArea';
import { CORNER, SPACE } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

interface SurfaceProps extends ViewProps {
  /** `inset` is a tinted block inside a card or a sheet. */
  variant?: 'card' | 'inset';
}

export function Surface({ variant = 'card', style, ...viewProps }: SurfaceProps) {
  const styles = useThemedStyles(themedStyles);
  return <View style={[styles[variant], style]} {...viewProps} />;
}

export function PressableSurface({ style, ...pressableProps }: PressableAreaProps) {
  const styles = useThemedStyles(themedStyles);
  return <PressableArea style={[styles.card, style]} {...pressableProps} />;
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    card: {
      gap: SPACE[12],
      padding: SPACE[16],
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: `0 4px 10px ${colors.shadow}`,
    },
    inset: {
      gap: SPACE[8],
      padding: SPACE[12],
      borderRadius: CORNER.media,
      backgroundColor: colors.surfaceVariant,
    },
  }),
);
