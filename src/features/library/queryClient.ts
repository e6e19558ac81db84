import { QueryClient } from '@tanstack/react-query';

/** The first element of the key of every query that reads the database. */
export const LIBRARY_KEY = 'library';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses queries while the device is offline.
        networkMode: 'always',
        retry: false,
        // Data changes only through writes, which invalidate it. A screen that opens reads it anew.
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateLibrary(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: [LIBRARY_KEY] });
}
