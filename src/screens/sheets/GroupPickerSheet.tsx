import { OptionSheet } from '../../components/OptionSheet';
import { useGroups } from '../../features/groups/groupQueries';
import type { ScreenProps } from '../../navigation/routes';

export function GroupPickerSheet({ navigation, route }: ScreenProps<'GroupPicker'>) {
  const groupOptions = (useGroups() ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <OptionSheet
      title="Search in"
      options={[{ value: undefined, label: 'All posts' }, ...groupOptions]}
      value={route.params.groupId}
      onSelect={groupId => navigation.popTo('Search', { groupId })}
    />
  );
}
