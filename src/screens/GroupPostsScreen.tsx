import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';

import { Button } from '../components/Button';
import { CircleButton } from '../components/CircleButton';
import { EmptyListView } from '../components/EmptyListView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { useShowSnackbar } from '../components/Snackbar';
import {
  useAddPostsToGroup,
  useGroup,
  useRemovePostFromGroup,
} from '../features/groups/groupQueries';
import { PostList } from '../features/posts/PostList';
import type { ScreenProps } from '../navigation/routes';
import { formatCount } from '../utils/format';

export function GroupPostsScreen({ navigation, route }: ScreenProps<'GroupPosts'>) {
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const showSnackbar = useShowSnackbar();
  const { mutate: addPosts } = useAddPostsToGroup();
  const { mutate: removePost } = useRemovePostFromGroup();
  const openAddPosts = () => navigation.navigate('AddPostsToGroup', { groupId });

  const removePostWithUndo = useCallback(
    (postId: string) => {
      const action = { label: 'Undo', onPress: () => addPosts({ groupId, postIds: [postId] }) };
      removePost(
        { groupId, postId },
        { onSuccess: () => showSnackbar({ message: 'Removed from the group.', action }) },
      );
    },
    [groupId, addPosts, removePost, showSnackbar],
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={group?.name ?? 'Group'}
          subtitle={group && formatCount(group.postCount, 'post')}
          actions={
            <>
              <CircleButton icon={Plus} label="Add posts" onPress={openAddPosts} />
              <CircleButton
                icon={Ellipsis}
                label="Group actions"
                onPress={() => navigation.navigate('GroupActions', { groupId })}
              />
            </>
          }
        />
      }
    >
      <PostList
        filter={{ groupId }}
        onRemove={removePostWithUndo}
        emptyView={
          <EmptyListView
            icon={Folder}
            title="This group is empty."
            message="Add posts here, or from any saved post."
          >
            <Button label="Choose posts" icon={Plus} onPress={openAddPosts} />
          </EmptyListView>
        }
      />
    </ScreenLayout>
  );
}
