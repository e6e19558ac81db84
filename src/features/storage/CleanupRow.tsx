import { ThemedText } from '../../components/ThemedText';
import type { CleanupMatch } from '../../database/cleanup';
import { getStoredBytes } from '../../domain/post';
import { formatBytes, formatCount } from '../../utils/format';
import { countDaysSince } from '../../utils/time';
import { FavouriteMark } from '../posts/FavouriteMark';
import { SelectablePostRow } from '../posts/SelectablePostRow';

function describeLastView(lastViewedAt: number | null): string {
  if (lastViewedAt === null) {
    return 'Never opened';
  }
  const dayCount = countDaysSince(lastViewedAt);
  return dayCount === 0 ? 'Viewed in the last day' : `Viewed ${formatCount(dayCount, 'day')} ago`;
}

interface CleanupRowProps {
  match: CleanupMatch;
  isSelected: boolean;
  onToggle: (postId: string) => void;
}

export function CleanupRow({ match, ...selectionProps }: CleanupRowProps) {
  const bytes = getStoredBytes(match.media);
  return (
    <SelectablePostRow
      post={match}
      caption={describeLastView(match.lastViewedAt)}
      {...selectionProps}
    >
      {match.isFavourite && <FavouriteMark size={16} />}
      {bytes > 0 && <ThemedText variant="bodyStrong">{formatBytes(bytes)}</ThemedText>}
    </SelectablePostRow>
  );
}
