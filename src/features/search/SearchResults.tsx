import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';

import { SearchResultRow } from './SearchResultRow';
import { useSearchResults } from './useSearch';
import { EmptyListView } from '../../components/EmptyListView';
import { SKELETON_DELAY_MS, SkeletonList } from '../../components/SkeletonList';
import { useHasLasted } from '../../components/useHasLasted';
import type { PostFilter } from '../../database/postLists';
import { PagedList } from '../library/PagedList';

/** Memoised, so that a keystroke re-renders the field and not the list. */
export const SearchResults = memo(function SearchResultsContent(filter: PostFilter) {
  const results = useSearchResults(filter);
  // The previous results bridge a quick search, so that the list does not flash on each keystroke.
  if (useHasLasted(SKELETON_DELAY_MS, results.isOutdated)) {
    return <SkeletonList />;
  }
  return (
    <PagedList
      pages={results}
      renderItem={result => <SearchResultRow result={result} />}
      estimatedItemHeight={180}
      emptyView={
        <EmptyListView
          icon={SearchX}
          title="No matches"
          message="Try fewer or shorter words, or turn off a filter."
        />
      }
    />
  );
});
