import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CORNER } from '../../theme/tokens';

const GAP = 3;

interface MediaGridProps {
  tiles: ReactNode[];
  /** Sets the height or the aspect ratio. */
  style: StyleProp<ViewStyle>;
}

/** Returns the tile indexes of each column, so that the tiles read left to right, then down. */
function getColumns(tileCount: number): number[][] {
  if (tileCount === 3) {
    return [[0], [1, 2]];
  }
  const indexes = Array.from({ length: tileCount }, (_, index) => index);
  return [0, 1]
    .map(column => indexes.filter(index => index % 2 === column))
    .filter(column => column.length > 0);
}

/** Lays out tiles with only the outer corners rounded. The first of three is the large one. */
export function MediaGrid({ tiles, style }: MediaGridProps) {
  return (
    <View style={[styles.grid, style]}>
      {getColumns(tiles.length).map((indexes, columnIndex) => (
        <View
          key={columnIndex}
          style={[styles.column, tiles.length === 3 && columnIndex === 0 && styles.wideColumn]}
        >
          {indexes.map(index => (
            <View key={index} style={styles.cell}>
              {tiles[index]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: GAP, overflow: 'hidden', borderRadius: CORNER.media },
  column: { flex: 1, gap: GAP },
  wideColumn: { flex: 2 },
  cell: { flex: 1 },
});
