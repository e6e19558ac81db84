import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { BottomSheet } from '../../components/BottomSheet';
import { MenuRow } from '../../components/MenuRow';
import { useGroup } from '../../features/groups/groupQueries';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/format';

export function GroupActionsSheet({ navigation, route }: ScreenProps<'GroupActions'>) {
  const group = useGroup(route.params.groupId);
  if (!group) {
    return null;
  }
  return (
    <BottomSheet title={group.name} subtitle={formatCount(group.postCount, 'post')}>
      <MenuRow
        icon={Pencil}
        title="Rename"
        onPress={() => navigation.replace('RenameGroup', route.params)}
      />
      <MenuRow
        icon={Trash}
        title="Delete group"
        isDestructive
        onPress={() => navigation.replace('DeleteGroup', route.params)}
      />
    </BottomSheet>
  );
}
