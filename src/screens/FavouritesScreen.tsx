import Star from 'lucide-react-native/icons/star';

import { EmptyListView } from '../components/EmptyListView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { PostList } from '../features/posts/PostList';
import { useFavouriteCount } from '../features/posts/postQueries';
import { formatCount } from '../utils/format';

export function FavouritesScreen() {
  const favouriteCount = useFavouriteCount();
  const subtitle = favouriteCount === undefined ? null : formatCount(favouriteCount, 'post');
  return (
    <ScreenLayout header={<ScreenHeader variant="tab" title="Favourites" subtitle={subtitle} />}>
      <PostList
        filter={{ isFavourite: true }}
        emptyView={
          <EmptyListView
            icon={Star}
            title="No favourites yet."
            message="Mark a post as favourite to see it here."
          />
        }
      />
    </ScreenLayout>
  );
}
