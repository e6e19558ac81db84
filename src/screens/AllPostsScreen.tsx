import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { CircleButton } from '../components/CircleButton';
import { EmptyListView } from '../components/EmptyListView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { PostList } from '../features/posts/PostList';
import { useIsOnline } from '../features/save/useIsOnline';
import { SearchButton } from '../features/search/SearchField';
import { useQuota } from '../features/upgrade/entitlementQueries';
import { PostCounter } from '../features/upgrade/PostCounter';

export function AllPostsScreen() {
  const navigation = useNavigation();
  const quota = useQuota('posts');
  const isOnline = useIsOnline();
  const openAddPost = () => navigation.navigate('AddPost');

  return (
    <ScreenLayout
      header={
        <>
          <ScreenHeader
            variant="tab"
            title="All posts"
            subtitle={quota && <PostCounter quota={quota} />}
            actions={
              <CircleButton
                icon={Plus}
                label="Add a post"
                variant="primary"
                isDisabled={!isOnline}
                onPress={openAddPost}
              />
            }
          />
          {!isOnline && <Callout tone="warning" icon={WifiOff} title="Connect to save posts" />}
          {quota !== undefined && quota.usedCount > 0 && (
            <SearchButton onPress={() => navigation.navigate('Search')} />
          )}
        </>
      }
    >
      <PostList
        filter={{}}
        emptyView={
          <EmptyListView
            icon={Bookmark}
            title="No saved posts yet."
            message="Share a post to the app or paste a link."
          >
            <Button label="Paste a link" icon={Link} isDisabled={!isOnline} onPress={openAddPost} />
          </EmptyListView>
        }
      />
    </ScreenLayout>
  );
}
