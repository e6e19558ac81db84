import { StyleSheet, View } from 'react-native';

import { useFreeBytes } from './storageQueries';
import { Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { type StorageTotals, sumStorageTotals } from '../../database/storageUsage';
import { useAppearance } from '../../theme/appearance';
import { CORNER } from '../../theme/tokens';
import { formatBytes } from '../../utils/format';

export function StorageTotalsCard({ totals }: { totals: StorageTotals }) {
  const { colors } = useAppearance();
  const freeBytes = useFreeBytes();
  const totalBytes = sumStorageTotals(totals);
  const parts = [
    { label: 'Videos', bytes: totals.videoBytes, backgroundColor: colors.primary },
    { label: 'Images', bytes: totals.imageBytes, backgroundColor: colors.chartSecondary },
  ];
  return (
    <Surface testID="storage-totals">
      <Row isSpaced wraps style={styles.figures}>
        <ThemedText variant="headline">{formatBytes(totalBytes)}</ThemedText>
        {typeof freeBytes === 'number' && (
          <ThemedText
            variant="caption"
            color="onSurfaceVariant"
          >{`${formatBytes(freeBytes)} free`}</ThemedText>
        )}
      </Row>
      <View style={[styles.bar, totalBytes === 0 && { backgroundColor: colors.outline }]}>
        {parts
          .filter(part => part.bytes > 0)
          .map(({ label, bytes, backgroundColor }) => (
            <View
              key={label}
              style={[styles.barPart, { flexGrow: bytes / totalBytes, backgroundColor }]}
            />
          ))}
      </View>
      <Row wraps>
        {parts.map(({ label, bytes, backgroundColor }) => (
          <Row key={label} accessible style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <ThemedText variant="caption" color="onSurfaceVariant">
              {label}
            </ThemedText>
            <ThemedText variant="captionStrong">{formatBytes(bytes)}</ThemedText>
          </Row>
        ))}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline' },
  bar: { height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: CORNER.full },
  barPart: { minWidth: 6 },
  legendEntry: { flexGrow: 1 },
  swatch: { width: 10, height: 10, borderRadius: CORNER.full },
});
