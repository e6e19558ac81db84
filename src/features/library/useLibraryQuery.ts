import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

import { LIBRARY_KEY } from './queryClient';
import { useServices } from '../../context/ServicesContext';
import type { Database } from '../../services/database';

/**
 * Returns the result of `read`, or undefined until the first result. When `key` changes, the previous
 * result stays until the next one arrives. A failed read goes to the error boundary.
 */
export function useLibraryQuery<Result>(
  key: QueryKey,
  read: (database: Database) => Promise<Result>,
): Result | undefined {
  const { database } = useServices();
  return useQuery<Result>({
    queryKey: [LIBRARY_KEY, ...key],
    queryFn: () => read(database),
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}
