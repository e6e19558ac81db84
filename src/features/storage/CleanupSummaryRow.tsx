import { useMutation } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';

import { useCleanupSummary } from './storageQueries';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { TitleBlock } from '../../components/TitleBlock';
import { useServices } from '../../context/ServicesContext';
import { type CleanupFilter, listSelectableMatchIds } from '../../database/cleanup';
import { SPACE } from '../../theme/tokens';
import { formatBytes, formatCount } from '../../utils/format';

interface CleanupSummaryRowProps {
  filter: CleanupFilter;
  hasSelection: boolean;
  onSelect: (postIds: string[]) => void;
}

/** The count and size of the matches, with "Select all". */
export function CleanupSummaryRow({ filter, hasSelection, onSelect }: CleanupSummaryRowProps) {
  const { database } = useServices();
  const summary = useCleanupSummary(filter);
  const selectAll = useMutation({
    mutationFn: () => listSelectableMatchIds(database, filter),
    throwOnError: true,
  });
  if (summary === undefined) {
    return null;
  }

  const { postCount, favouriteCount, bytes } = summary;
  if (postCount === 0) {
    return (
      <Surface>
        <MenuRow
          icon={SearchX}
          title="No posts match"
          subtitle="Try fewer days or turn off a filter."
        />
      </Surface>
    );
  }
  return (
    <Row style={styles.row}>
      <TitleBlock
        title={`${formatCount(postCount, 'post')} · ${formatBytes(bytes)}`}
        subtitle={
          favouriteCount > 0
            ? `Select all skips ${formatCount(favouriteCount, 'favourite')}`
            : undefined
        }
      />
      <Button
        label={hasSelection ? 'Clear' : 'Select all'}
        variant="text"
        isCompact
        isBusy={selectAll.isPending}
        onPress={() =>
          hasSelection
            ? onSelect([])
            : selectAll.mutate(undefined, { onSuccess: ids => onSelect(ids) })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE[16] },
});
