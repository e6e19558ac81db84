import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import {
  useAddPostsToGroup,
  useGroupIdsOfPost,
  useGroups,
  useRemovePostFromGroup,
} from './groupQueries';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';

/** Toggles a post's membership of each group. */
export function GroupChips({ postId }: { postId: string }) {
  const navigation = useNavigation();
  const groups = useGroups();
  const memberGroupIds = useGroupIdsOfPost(postId);
  const addPosts = useAddPostsToGroup();
  const removePost = useRemovePostFromGroup();
  if (groups === undefined || memberGroupIds === undefined) {
    return null;
  }
  return (
    <Row wraps role="group" aria-label="Groups">
      {groups.map(({ id: groupId, name }) => {
        const isMember = memberGroupIds.includes(groupId);
        return (
          <Chip
            key={groupId}
            label={name}
            isSelected={isMember}
            onPress={() =>
              isMember
                ? removePost.mutate({ groupId, postId })
                : addPosts.mutate({ groupId, postIds: [postId] })
            }
          />
        );
      })}
      <Chip
        kind="action"
        label={groups.length === 0 ? 'New group' : 'New'}
        icon={Plus}
        onPress={() => navigation.navigate('CreateGroup', { postId })}
      />
    </Row>
  );
}
