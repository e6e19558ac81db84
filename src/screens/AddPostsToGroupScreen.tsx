import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { Button } from '../components/Button';
import { EmptyListView } from '../components/EmptyListView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { useAddPostsToGroup, useGroup } from '../features/groups/groupQueries';
import { PagedList } from '../features/library/PagedList';
import { usePosts } from '../features/posts/postQueries';
import { SelectablePostRow } from '../features/posts/SelectablePostRow';
import { useSelection } from '../features/posts/useSelection';
import { QueryTooLongCallout, SearchField } from '../features/search/SearchField';
import { isQueryTooLong, useSearchTerms } from '../features/search/useSearch';
import type { ScreenProps } from '../navigation/routes';
import { SPACE } from '../theme/tokens';
import { formatCount, formatDate } from '../utils/format';

export function AddPostsToGroupScreen({ navigation, route }: ScreenProps<'AddPostsToGroup'>) {
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const [query, setQuery] = useState('');
  const searchTerms = useSearchTerms(query);
  const posts = usePosts({ excludedGroupId: groupId, searchTerms });
  const { selectedIds, toggleSelection } = useSelection();
  const addPosts = useAddPostsToGroup();

  return (
    <ScreenLayout
      header={
        <>
          <ScreenHeader title="Add posts" subtitle={group && `To ${group.name}`} />
          <SearchField query={query} onChangeQuery={setQuery} />
          {isQueryTooLong(query) && <QueryTooLongCallout />}
        </>
      }
      footer={
        <Button
          label={
            selectedIds.size === 0
              ? 'Select posts to add'
              : `Add ${formatCount(selectedIds.size, 'post')}`
          }
          isDisabled={selectedIds.size === 0}
          isBusy={addPosts.isPending}
          onPress={() =>
            addPosts.mutate(
              { groupId, postIds: [...selectedIds] },
              { onSuccess: () => navigation.goBack() },
            )
          }
        />
      }
    >
      <PagedList
        pages={posts}
        extraData={selectedIds}
        gap={SPACE[8]}
        estimatedItemHeight={90}
        renderItem={post => (
          <SelectablePostRow
            post={post}
            caption={formatDate(post.postedAt)}
            isSelected={selectedIds.has(post.id)}
            onToggle={toggleSelection}
          />
        )}
        emptyView={
          <EmptyListView
            icon={SearchX}
            title="No posts to add."
            message={
              searchTerms.length > 0
                ? 'No post outside this group matches your search.'
                : 'There are no saved posts outside this group.'
            }
          />
        }
      />
    </ScreenLayout>
  );
}
