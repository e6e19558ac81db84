import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { deleteGroup } from '../../database/groups';
import { useGroup } from '../../features/groups/groupQueries';
import { useLibraryMutation } from '../../features/library/useLibraryMutation';
import { getWriteErrorNotice } from '../../features/library/writeErrorNotice';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/format';

export function DeleteGroupSheet({ navigation, route }: ScreenProps<'DeleteGroup'>) {
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const deletion = useLibraryMutation(({ database }) => deleteGroup(database, groupId), {
    hasInlineError: true,
  });
  if (!group) {
    return null;
  }
  return (
    <ConfirmSheet
      title={`Delete “${group.name}”?`}
      message={
        group.postCount === 0
          ? 'The group is empty, so no posts are affected.'
          : `Only the group is deleted. Its ${formatCount(group.postCount, 'post')} will stay in your library.`
      }
      confirmLabel="Delete group"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: () => navigation.popToTop() })}
    >
      {deletion.isError && <Callout {...getWriteErrorNotice(deletion.error)} />}
    </ConfirmSheet>
  );
}
