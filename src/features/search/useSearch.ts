import { useEffect, useState } from 'react';

import type { PostFilter } from '../../database/postLists';
import { searchPosts, type SearchResult } from '../../database/search';
import { MAX_SEARCH_QUERY_LENGTH } from '../../domain/limits';
import { parseSearchTerms } from '../../domain/searchText';
import { exceedsCodePoints } from '../../utils/codePoints';
import { usePagedQuery } from '../library/usePagedQuery';

/** Skips the searches of a fast typist's intermediate keystrokes, which would queue on the database. */
const DEBOUNCE_DELAY_MS = 80;

export function isQueryTooLong(query: string): boolean {
  return exceedsCodePoints(query, MAX_SEARCH_QUERY_LENGTH);
}

/** Returns the terms of `query` once typing pauses. A query that is too long keeps the last terms. */
export function useSearchTerms(query: string): string[] {
  const [terms, setTerms] = useState<string[]>([]);
  useEffect(() => {
    if (!isQueryTooLong(query)) {
      const timer = setTimeout(() => setTerms(parseSearchTerms(query)), DEBOUNCE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [query]);
  return terms;
}

/** Each filter has its own query, so a slow result can never replace that of a later filter. */
export function useSearchResults(filter: PostFilter) {
  return usePagedQuery<SearchResult>(['search', filter], (database, { lastItem }) =>
    searchPosts(database, filter, lastItem?.sequence ?? null),
  );
}
