import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PostCard } from './PostCard';
import { usePosts } from './postQueries';
import { getPreviewText } from './postText';
import { ThemedText } from '../../components/ThemedText';
import type { PostFilter } from '../../database/postLists';
import { listVisibleMedia, type PostSummary } from '../../domain/post';
import { PagedList } from '../library/PagedList';
import { MediaGrid } from '../media/MediaGrid';
import { MediaTile } from '../media/MediaTile';

interface PostRowProps {
  post: PostSummary;
  onRemove?: (postId: string) => void;
}

const PostRow = memo(function PostRowContent({ post, onRemove }: PostRowProps) {
  const media = listVisibleMedia(post);
  const hasText = post.text !== '';
  return (
    <PostCard post={post} onRemove={onRemove}>
      {(hasText || media.length === 0) && (
        <ThemedText numberOfLines={3} color={hasText ? 'onSurface' : 'onSurfaceVariant'}>
          {getPreviewText(post)}
        </ThemedText>
      )}
      {media.length > 0 && (
        <MediaGrid
          tiles={media.map((item, index) => (
            <MediaTile key={index} item={item} />
          ))}
          style={styles.media}
        />
      )}
    </PostCard>
  );
});

interface PostListProps extends Pick<PostRowProps, 'onRemove'> {
  filter: PostFilter;
  emptyView: ReactNode;
}

export function PostList({ filter, emptyView, onRemove }: PostListProps) {
  return (
    <PagedList
      pages={usePosts(filter)}
      renderItem={post => <PostRow post={post} onRemove={onRemove} />}
      estimatedItemHeight={260}
      emptyView={emptyView}
    />
  );
}

const styles = StyleSheet.create({
  media: { height: 168 },
});
