import { createGroup } from '../../database/groups';
import { GroupNameSheet } from '../../features/groups/GroupNameSheet';
import type { ScreenProps } from '../../navigation/routes';

export function CreateGroupSheet({ route }: ScreenProps<'CreateGroup'>) {
  const postIds = route.params ? [route.params.postId] : [];
  return (
    <GroupNameSheet
      title="New group"
      submitLabel="Create group"
      saveName={(database, name) => createGroup(database, name, postIds)}
    />
  );
}
