import { renameGroup } from '../../database/groups';
import { GroupNameSheet } from '../../features/groups/GroupNameSheet';
import { useGroup } from '../../features/groups/groupQueries';
import type { ScreenProps } from '../../navigation/routes';

export function RenameGroupSheet({ route }: ScreenProps<'RenameGroup'>) {
  const group = useGroup(route.params.groupId);
  if (!group) {
    return null;
  }
  return (
    <GroupNameSheet
      title="Rename group"
      submitLabel="Save name"
      initialName={group.name}
      saveName={(database, name) => renameGroup(database, group.id, name)}
    />
  );
}
