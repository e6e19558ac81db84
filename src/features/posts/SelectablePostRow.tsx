import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPreviewText } from './postText';
import { SelectionMark } from '../../components/SelectionMark';
import { Column, Row } from '../../components/Stack';
import { PressableSurface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { getCoverFileName, type PostSummary } from '../../domain/post';
import { SPACE } from '../../theme/tokens';
import { Thumbnail } from '../media/Thumbnail';

interface SelectablePostRowProps {
  post: PostSummary;
  caption: string;
  isSelected: boolean;
  onToggle: (postId: string) => void;
  /** Shown at the end of the author's line. */
  children?: ReactNode;
}

export function SelectablePostRow({
  post,
  caption,
  isSelected,
  onToggle,
  children,
}: SelectablePostRowProps) {
  return (
    <PressableSurface
      role="checkbox"
      aria-checked={isSelected}
      testID="selectable-post-row"
      onPress={() => onToggle(post.id)}
      style={styles.row}
    >
      <SelectionMark isSelected={isSelected} />
      <Thumbnail fileName={getCoverFileName(post.media)} size={56} fallbackIcon={TextAlignStart} />
      <Column isFlexible>
        <Row>
          <ThemedText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {post.author.name}
          </ThemedText>
          {children}
        </Row>
        <ThemedText variant="caption" numberOfLines={1}>
          {getPreviewText(post).replace(/\n/g, ' ')}
        </ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {caption}
        </ThemedText>
      </Column>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE[12] },
  name: { flex: 1 },
});
