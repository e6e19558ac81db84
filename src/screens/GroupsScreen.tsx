import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../components/Button';
import { CircleButton } from '../components/CircleButton';
import { EmptyListView } from '../components/EmptyListView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import type { Quota } from '../domain/quota';
import { GroupCard } from '../features/groups/GroupCard';
import { useGroupSummaries } from '../features/groups/groupQueries';
import { PagedList } from '../features/library/PagedList';
import { useQuota } from '../features/upgrade/entitlementQueries';
import { formatQuota } from '../features/upgrade/formatQuota';
import { formatCount } from '../utils/format';

function formatGroupCount(quota: Quota): string {
  return quota.limit === null
    ? formatCount(quota.usedCount, 'group')
    : `${formatQuota(quota)} groups`;
}

export function GroupsScreen() {
  const navigation = useNavigation();
  const groups = useGroupSummaries();
  const quota = useQuota('groups');
  const openCreateGroup = () => navigation.navigate('CreateGroup');

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          variant="tab"
          title="Groups"
          subtitle={quota && formatGroupCount(quota)}
          actions={
            <CircleButton
              icon={Plus}
              label="New group"
              variant="primary"
              onPress={openCreateGroup}
            />
          }
        />
      }
    >
      <PagedList
        pages={groups}
        renderItem={group => <GroupCard group={group} />}
        estimatedItemHeight={196}
        emptyView={
          <EmptyListView
            icon={Folder}
            title="No groups yet."
            message="Keep posts together by trip, topic or anything you like."
          >
            <Button label="Create a group" icon={Plus} onPress={openCreateGroup} />
          </EmptyListView>
        }
      />
    </ScreenLayout>
  );
}
