import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '../../context/ServicesContext';
import { countFavourites, listPosts, type PostFilter } from '../../database/postLists';
import { findPost } from '../../database/postReads';
import { getDeletionSize } from '../../database/storageUsage';
import type { PostSummary } from '../../domain/post';
import { useLibraryQuery } from '../library/useLibraryQuery';
import { usePagedQuery } from '../library/usePagedQuery';

/** Undefined while loading, and null when the post does not exist. */
export function usePost(postId: string) {
  return useLibraryQuery(['post', postId], database => findPost(database, postId));
}

export function usePosts(filter: PostFilter) {
  return usePagedQuery<PostSummary>(['posts', filter], (database, { lastItem }) =>
    listPosts(database, filter, lastItem?.sequence ?? null),
  );
}

/** Read once per mount, so that a closing confirmation keeps its figures. */
export function useDeletionSize(postIds: string[]) {
  const { database } = useServices();
  return useQuery({
    // Thousands of ids in the key would be hashed on every progress update.
    queryKey: ['deletionSize', useId()],
    queryFn: () => getDeletionSize(database, postIds),
    throwOnError: true,
  }).data;
}

export function useFavouriteCount() {
  return useLibraryQuery(['favouriteCount'], countFavourites);
}
