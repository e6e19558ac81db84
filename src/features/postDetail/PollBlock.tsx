import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { PollChoice } from '../../domain/postRecord';
import { CORNER, SPACE } from '../../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';
import { formatCount } from '../../utils/format';

export function PollBlock({ choices }: { choices: PollChoice[] }) {
  const styles = useThemedStyles(themedStyles);
  const voteCounts = choices.map(choice => choice.voteCount);
  const totalVoteCount = voteCounts.reduce((total, count) => total + count, 0);
  return (
    <Column gap={8} role="group" aria-label="Poll">
      {choices.map(({ label, voteCount }, index) => {
        const percent = totalVoteCount > 0 ? Math.round((voteCount / totalVoteCount) * 100) : 0;
        const isLeading = voteCount > 0 && voteCount === Math.max(...voteCounts);
        const variant = isLeading ? 'bodyStrong' : 'body';
        return (
          <View key={index} accessible style={styles.choice}>
            <View style={[styles.bar, isLeading && styles.leadingBar, { width: `${percent}%` }]} />
            <Row style={styles.labels}>
              <ThemedText variant={variant} style={styles.label}>
                {label}
              </ThemedText>
              <ThemedText variant={variant}>{`${percent}%`}</ThemedText>
            </Row>
          </View>
        );
      })}
      <ThemedText variant="caption" color="onSurfaceVariant">
        {`${formatCount(totalVoteCount, 'vote')} when saved`}
      </ThemedText>
    </Column>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    choice: {
      overflow: 'hidden',
      borderRadius: CORNER.thumbnail,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    bar: { position: 'absolute', height: '100%', backgroundColor: colors.surfaceVariant },
    leadingBar: { backgroundColor: colors.primaryContainer },
    labels: { paddingHorizontal: SPACE[12], paddingVertical: SPACE[8] },
    label: { flex: 1 },
  }),
);
