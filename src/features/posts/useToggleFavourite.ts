import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import { setFavourite } from '../../database/postEdits';
import type { PostFilter } from '../../database/postLists';
import type { PostSummary } from '../../domain/post';
import { LIBRARY_KEY } from '../library/queryClient';
import { useLibraryMutation } from '../library/useLibraryMutation';

/** True for an up-to-date post list whose rows stay the same when a favourite changes. */
function canUpdateInPlace({ queryKey, state }: Query): boolean {
  const [, name, filter] = queryKey;
  const isPostList = name === 'posts' || name === 'search';
  const isUpToDate = !state.isInvalidated && state.fetchStatus === 'idle';
  return isPostList && isUpToDate && !(filter as PostFilter).isFavourite;
}

/** A refetch reads every loaded page again, which is slow after a long scroll. */
function updateQueries(queryClient: QueryClient, toggledPost: PostSummary): void {
  const updatePost = (post: PostSummary) =>
    post.id === toggledPost.id ? { ...post, isFavourite: !toggledPost.isFavourite } : post;

  queryClient.setQueriesData<InfiniteData<PostSummary[]>>(
    { predicate: canUpdateInPlace },
    data => data && { ...data, pages: data.pages.map(page => page.map(updatePost)) },
  );
  queryClient.invalidateQueries({
    queryKey: [LIBRARY_KEY],
    predicate: query => !canUpdateInPlace(query),
  });
}

export function useToggleFavourite() {
  return useLibraryMutation(
    ({ database }, post: PostSummary) => setFavourite(database, post.id, !post.isFavourite),
    { updateQueries },
  ).mutate;
}
