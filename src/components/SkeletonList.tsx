import { StyleSheet, View } from 'react-native';

import { useContentPadding } from './ScreenLayout';
import { Column, Row } from './Stack';
import { Surface } from './Surface';
import { useHasLasted } from './useHasLasted';
import { CONTROL_SIZE, CORNER } from '../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../theme/useThemedStyles';

/** Most local reads finish sooner, and a skeleton would only flash. */
export const SKELETON_DELAY_MS = 150;

const CARD_KEYS = [1, 2, 3, 4];

export function SkeletonList() {
  const styles = useThemedStyles(themedStyles);
  const padding = useContentPadding();
  const isVisible = useHasLasted(SKELETON_DELAY_MS);
  if (!isVisible) {
    return null;
  }
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Loading"
      gap={12}
      style={[styles.list, padding]}
    >
      {CARD_KEYS.map(key => (
        <Surface key={key}>
          <Row gap={12}>
            <View style={styles.avatar} />
            <Column isFlexible gap={8}>
              <View style={[styles.line, styles.mediumLine]} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
          <View style={styles.line} />
          <View style={styles.line} />
          <View style={[styles.line, styles.mediumLine]} />
        </Surface>
      ))}
    </Column>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    list: { flex: 1, overflow: 'hidden' },
    avatar: {
      width: CONTROL_SIZE.avatar,
      height: CONTROL_SIZE.avatar,
      borderRadius: CORNER.full,
      backgroundColor: colors.surfaceVariant,
    },
    line: { height: 12, borderRadius: CORNER.full, backgroundColor: colors.surfaceVariant },
    mediumLine: { width: '55%' },
    shortLine: { width: '30%' },
  }),
);
