import { useNavigation } from '@react-navigation/native';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AuthorLine } from './AuthorLine';
import { FavouriteMark } from './FavouriteMark';
import { listPostBadges } from './postBadges';
import { useToggleFavourite } from './useToggleFavourite';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { PressableSurface } from '../../components/Surface';
import {
  getAccessibilityActionProps,
  type RowAction,
  SwipeActions,
} from '../../components/SwipeActions';
import type { PostSummary } from '../../domain/post';
import { formatDate } from '../../utils/format';

interface PostCardProps {
  post: PostSummary;
  searchTerms?: string[];
  /** Inside a group, "Remove" takes the place of "Delete". */
  onRemove?: (postId: string) => void;
  /** The text and media. */
  children: ReactNode;
}

/** The row of every post list: author, badges and swipe actions around `children`. */
export function PostCard({ post, searchTerms, onRemove, children }: PostCardProps) {
  const navigation = useNavigation();
  const toggleFavourite = useToggleFavourite();
  const badges = listPostBadges(post);
  const postId = post.id;

  const actions: RowAction[] = [
    {
      label: post.isFavourite ? 'Unfavourite' : 'Favourite',
      icon: post.isFavourite ? StarOff : Star,
      tone: 'warning',
      onPress: () => toggleFavourite(post),
    },
    onRemove
      ? { label: 'Remove', icon: FolderMinus, tone: 'primary', onPress: () => onRemove(postId) }
      : {
          label: 'Delete',
          icon: Trash,
          tone: 'error',
          onPress: () => navigation.navigate('DeletePost', { postId, target: 'posts' }),
        },
  ];

  return (
    <SwipeActions rowKey={postId} actions={actions}>
      {isRevealed => (
        <PressableSurface
          testID="post-row"
          onPress={isRevealed ? undefined : () => navigation.navigate('PostDetail', { postId })}
          style={styles.card}
          {...getAccessibilityActionProps(actions)}
        >
          <AuthorLine
            author={post.author}
            detail={formatDate(post.postedAt)}
            searchTerms={searchTerms}
          >
            {post.isFavourite && <FavouriteMark />}
          </AuthorLine>
          {children}
          {badges.length > 0 && (
            <Row wraps>
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </PressableSurface>
      )}
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
});
