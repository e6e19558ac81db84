import ChartBar from 'lucide-react-native/icons/chart-bar';
import File from 'lucide-react-native/icons/file';
import Quote from 'lucide-react-native/icons/quote';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { ThemedIcon } from '../../components/ThemedIcon';
import type { SearchResult } from '../../database/search';
import { getCoverFileName } from '../../domain/post';
import { CORNER, SPACE } from '../../theme/tokens';
import { Thumbnail } from '../media/Thumbnail';
import { HighlightedText } from '../posts/HighlightedText';
import { PostCard } from '../posts/PostCard';
import { getPreviewText } from '../posts/postText';

const SECONDARY_FIELDS = [
  { field: 'memo', icon: File },
  { field: 'quote', icon: Quote },
  { field: 'poll', icon: ChartBar },
] as const;

export const SearchResultRow = memo(function SearchResultRowContent({
  result,
}: {
  result: SearchResult;
}) {
  const { searchTerms, excerpts } = result;
  const coverFileName = getCoverFileName(result.media);
  return (
    <PostCard post={result} searchTerms={searchTerms}>
      <Row gap={12} style={styles.topAligned}>
        <HighlightedText
          text={excerpts.text ?? getPreviewText(result)}
          searchTerms={excerpts.text === null ? [] : searchTerms}
          numberOfLines={3}
          style={styles.text}
        />
        {coverFileName !== null && <Thumbnail fileName={coverFileName} size={64} />}
      </Row>
      {SECONDARY_FIELDS.map(({ field, icon }) => {
        const excerpt = excerpts[field];
        return (
          excerpt !== null && (
            <Surface key={field} variant="inset" style={styles.secondaryMatch}>
              <ThemedIcon icon={icon} size={15} />
              <HighlightedText
                variant="caption"
                color="onSurfaceVariant"
                text={excerpt}
                searchTerms={searchTerms}
                numberOfLines={2}
                style={styles.text}
              />
            </Surface>
          )
        );
      })}
    </PostCard>
  );
});

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
  secondaryMatch: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE[8],
    borderRadius: CORNER.thumbnail,
  },
});
