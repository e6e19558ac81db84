import Users from 'lucide-react-native/icons/users';

import { EmptyListView } from '../components/EmptyListView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { useAccountCount, useAccounts } from '../features/accounts/accountQueries';
import { AccountRow } from '../features/accounts/AccountRow';
import { PagedList } from '../features/library/PagedList';
import { formatCount } from '../utils/format';

export function AccountsScreen() {
  const accounts = useAccounts();
  const accountCount = useAccountCount();
  const subtitle = accountCount === undefined ? null : formatCount(accountCount, 'account');
  return (
    <ScreenLayout header={<ScreenHeader variant="tab" title="Accounts" subtitle={subtitle} />}>
      <PagedList
        pages={accounts}
        renderItem={account => <AccountRow account={account} />}
        estimatedItemHeight={92}
        emptyView={
          <EmptyListView
            icon={Users}
            title="No accounts yet."
            message="Save a post and its author appears here."
          />
        }
      />
    </ScreenLayout>
  );
}
