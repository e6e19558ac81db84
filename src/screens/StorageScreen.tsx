import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyListView } from '../components/EmptyListView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { ScrollContent } from '../components/ScrollContent';
import { SkeletonList } from '../components/SkeletonList';
import { Column } from '../components/Stack';
import type { CleanupFilter } from '../database/cleanup';
import { PagedList } from '../features/library/PagedList';
import { useSelection } from '../features/posts/useSelection';
import { CleanupActions } from '../features/storage/CleanupActions';
import { CleanupFilterCard } from '../features/storage/CleanupFilterCard';
import { CleanupRow } from '../features/storage/CleanupRow';
import { CleanupSummaryRow } from '../features/storage/CleanupSummaryRow';
import { useCleanupMatches, useStorageTotals } from '../features/storage/storageQueries';
import { StorageTotalsCard } from '../features/storage/StorageTotalsCard';
import { useQuota } from '../features/upgrade/entitlementQueries';
import type { ScreenProps } from '../navigation/routes';
import { SPACE } from '../theme/tokens';

export function StorageScreen({ route }: ScreenProps<'Storage'>) {
  const { minSizeMb, cleanupTime } = route.params ?? {};
  const [inlineFilter, setInlineFilter] = useState<CleanupFilter>({});
  const filter = { ...inlineFilter, minSizeMb };
  const totals = useStorageTotals();
  const postCount = useQuota('posts')?.usedCount;
  const matches = useCleanupMatches(filter);
  // A post that the current filter hides must never stay selected, even if it was selected
  // while the rows of the previous filter were still showing.
  const selectionScope = JSON.stringify([filter, matches.itemsKey, cleanupTime]);
  const { selectedIds, toggleSelection, replaceSelection } = useSelection(selectionScope);

  function renderContent() {
    if (totals === undefined || postCount === undefined) {
      return <SkeletonList />;
    }
    if (postCount === 0) {
      return (
        <EmptyListView
          icon={HardDrive}
          title="Nothing stored yet."
          message="Save a post to see how much space its photos and videos use."
        />
      );
    }
    const header = (
      <Column gap={12} style={styles.listHeader}>
        <StorageTotalsCard totals={totals} />
        <CleanupFilterCard filter={filter} onChange={setInlineFilter} />
        <CleanupSummaryRow
          filter={filter}
          hasSelection={selectedIds.size > 0}
          onSelect={replaceSelection}
        />
      </Column>
    );
    return (
      <PagedList
        pages={matches}
        header={header}
        emptyView={<ScrollContent>{header}</ScrollContent>}
        extraData={selectedIds}
        gap={SPACE[8]}
        estimatedItemHeight={90}
        renderItem={match => (
          <CleanupRow
            match={match}
            isSelected={selectedIds.has(match.id)}
            onToggle={toggleSelection}
          />
        )}
      />
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title="Storage" />}
      footer={selectedIds.size > 0 && <CleanupActions postIds={[...selectedIds]} />}
    >
      {renderContent()}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACE[8] },
});
