import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { PostAuthor } from '../../domain/post';
import { useFileUri } from '../library/useFileUri';

interface AuthorLineProps {
  author: Omit<PostAuthor, 'id'>;
  /** Follows the handle, such as a date. */
  detail?: string;
  searchTerms?: string[];
  avatarSize?: number;
  /** Shown at the end of the line. */
  children?: ReactNode;
}

export function AuthorLine({ author, detail, searchTerms, avatarSize, children }: AuthorLineProps) {
  return (
    <Row gap={12}>
      <Avatar uri={useFileUri(author.iconFileName)} name={author.name} size={avatarSize} />
      <Column isFlexible style={styles.names}>
        <HighlightedText
          variant="bodyStrong"
          numberOfLines={1}
          text={author.name}
          searchTerms={searchTerms}
          style={styles.truncated}
        />
        <Row gap={0} style={styles.truncated}>
          <HighlightedText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            text={`@${author.handle}`}
            searchTerms={searchTerms}
            style={styles.handle}
          />
          {detail !== undefined && (
            <ThemedText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              style={styles.detail}
            >
              {`\u00A0· ${detail}`}
            </ThemedText>
          )}
        </Row>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps a right-to-left name beside its icon.
  names: { alignItems: 'flex-start' },
  truncated: { maxWidth: '100%' },
  handle: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: '70%' },
});
