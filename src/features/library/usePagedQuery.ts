import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { LIBRARY_KEY } from './queryClient';
import { useServices } from '../../context/ServicesContext';
import { PAGE_SIZE } from '../../database/sql';
import type { Database } from '../../services/database';

/** Where a page starts: after `lastItem` for keyset paging, or at `offset`. */
interface PageStart<Item> {
  lastItem: Item | undefined;
  offset: number;
}

export interface PagedItems<Item> {
  /** Undefined until the first page arrives. */
  items: Item[] | undefined;
  /** Identifies the query that `items` came from. It changes when another key's result arrives. */
  itemsKey: string;
  /** True while `items` still belongs to the previous key. */
  isOutdated: boolean;
  loadNextPage: () => void;
}

/** The paged counterpart of `useLibraryQuery`. */
export function usePagedQuery<Item>(
  key: QueryKey,
  readPage: (database: Database, start: PageStart<Item>) => Promise<Item[]>,
): PagedItems<Item> {
  const { database } = useServices();
  const firstPageStart: PageStart<Item> = { lastItem: undefined, offset: 0 };
  const { data, isFetching, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [LIBRARY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: firstPageStart,
    getNextPageParam: (lastPage: Item[], pages) =>
      lastPage.length < PAGE_SIZE
        ? undefined
        : { lastItem: lastPage.at(-1), offset: pages.length * PAGE_SIZE },
    // A refetch reads every loaded page, so a covered list waits until its screen has focus again.
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });

  const [itemsKey, setItemsKey] = useState(hashKey(key));
  if (!isPlaceholderData && itemsKey !== hashKey(key)) {
    setItemsKey(hashKey(key));
  }

  // Fetching the next page would cancel a refetch in progress, so the request waits for it.
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);
  useEffect(() => {
    if (isNextPageRequested && !isFetching) {
      setIsNextPageRequested(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [isNextPageRequested, isFetching, hasNextPage, fetchNextPage]);

  return {
    items: useMemo(() => data?.pages.flat(), [data]),
    itemsKey,
    isOutdated: isPlaceholderData,
    loadNextPage: () => setIsNextPageRequested(true),
  };
}
