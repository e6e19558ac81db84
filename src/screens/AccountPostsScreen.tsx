import Users from 'lucide-react-native/icons/users';

import { EmptyListView } from '../components/EmptyListView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { useAccount } from '../features/accounts/accountQueries';
import { PostList } from '../features/posts/PostList';
import type { ScreenProps } from '../navigation/routes';
import { formatCount } from '../utils/format';

export function AccountPostsScreen({ route }: ScreenProps<'AccountPosts'>) {
  const { authorId } = route.params;
  const account = useAccount(authorId);
  const subtitle = account && `@${account.handle} · ${formatCount(account.postCount, 'post')}`;
  return (
    <ScreenLayout header={<ScreenHeader title={account?.name ?? 'Account'} subtitle={subtitle} />}>
      <PostList
        filter={{ authorId }}
        emptyView={
          <EmptyListView
            icon={Users}
            title="No posts left."
            message="This account is no longer in your library."
          />
        }
      />
    </ScreenLayout>
  );
}
