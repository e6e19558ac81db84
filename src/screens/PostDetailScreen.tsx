import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';

import { CircleButton } from '../components/CircleButton';
import { EmptyListView } from '../components/EmptyListView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { ScrollContent } from '../components/ScrollContent';
import { GroupChips } from '../features/groups/GroupChips';
import { MemoEditor } from '../features/postDetail/MemoEditor';
import { PostBody } from '../features/postDetail/PostBody';
import { useMarkViewed } from '../features/postDetail/useMarkViewed';
import { usePost } from '../features/posts/postQueries';
import { useToggleFavourite } from '../features/posts/useToggleFavourite';
import type { ScreenProps } from '../navigation/routes';

export function PostDetailScreen({ navigation, route }: ScreenProps<'PostDetail'>) {
  const { postId } = route.params;
  const post = usePost(postId);
  const toggleFavourite = useToggleFavourite();
  useMarkViewed(postId);

  const actions = post && (
    <>
      <CircleButton
        icon={Star}
        label={post.isFavourite ? 'Remove from favourites' : 'Add to favourites'}
        iconColor={post.isFavourite ? 'favourite' : 'onSurface'}
        isIconFilled={post.isFavourite}
        onPress={() => toggleFavourite(post)}
      />
      <CircleButton
        icon={Ellipsis}
        label="Post actions"
        onPress={() => navigation.navigate('PostActions', { postId })}
      />
    </>
  );

  return (
    <ScreenLayout header={<ScreenHeader title="Saved post" actions={actions} />}>
      {post === null && (
        <EmptyListView
          icon={Trash}
          title="Post deleted."
          message="It is no longer in your library."
        />
      )}
      {post && (
        <ScrollContent key={post.id}>
          <PostBody post={post} />
          <MemoEditor post={post} />
          <GroupChips postId={postId} />
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
