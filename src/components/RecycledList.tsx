import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentPadding } from './ScreenLayout';
import { SPACE } from '../theme/tokens';

interface RecycledListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  estimatedItemHeight: number;
  onEndReached?: () => void;
  /** A change scrolls to the top, as for the results of a new search. */
  dataKey?: string;
  header?: ReactElement;
  gap?: number;
  /** A value other than the item that `renderItem` reads; a change re-renders the rows. */
  extraData?: unknown;
}

function getItemKey(item: { id: string }): string {
  return item.id;
}

/** Mounts only the rows near the viewport. Pressing the active tab scrolls it to the top. */
export function RecycledList<Item extends { id: string }>({
  items,
  renderItem,
  estimatedItemHeight,
  onEndReached,
  dataKey,
  header,
  gap = SPACE[12],
  extraData,
}: RecycledListProps<Item>) {
  const listRef = useRef<LegendListRef>(null);
  const scrollerRef = useRef({
    async scrollToTop() {
      await listRef.current?.scrollToOffset({ offset: 0, animated: true });
      // Rows that are measured during the animation shift its end.
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    },
  });
  useScrollToTop(scrollerRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [dataKey]);
  return (
    <LegendList
      ref={listRef}
      recycleItems
      data={items}
      extraData={extraData}
      keyExtractor={getItemKey}
      renderItem={({ item }) => (
        <View style={[styles.row, { paddingBottom: gap }]}>{renderItem(item)}</View>
      )}
      estimatedItemSize={estimatedItemHeight}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[useContentPadding(), styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The margin is inside each row, so that a swiped row can slide to the screen edge.
  content: { paddingLeft: 0, paddingRight: 0 },
  row: { paddingHorizontal: SPACE[16] },
});
