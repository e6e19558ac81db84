import { useServices } from '../../context/ServicesContext';
import {
  type CleanupFilter,
  type CleanupMatch,
  listCleanupMatches,
  summarizeCleanupMatches,
} from '../../database/cleanup';
import { getStorageTotals, sumMediaBytes } from '../../database/storageUsage';
import { useLibraryQuery } from '../library/useLibraryQuery';
import { usePagedQuery } from '../library/usePagedQuery';

export function useStorageTotals() {
  return useLibraryQuery(['storageTotals'], getStorageTotals);
}

/** Null when the system cannot tell, which only hides the figure. */
export function useFreeBytes() {
  const { fileStore } = useServices();
  return useLibraryQuery(['freeBytes'], () => fileStore.getFreeBytes().catch(() => null));
}

export function useCleanupSummary(filter: CleanupFilter) {
  return useLibraryQuery(['cleanupSummary', filter], database =>
    summarizeCleanupMatches(database, filter),
  );
}

export function useCleanupMatches(filter: CleanupFilter) {
  return usePagedQuery<CleanupMatch>(['cleanupMatches', filter], (database, { offset }) =>
    listCleanupMatches(database, filter, offset),
  );
}

export function useMediaBytes(postIds: string[]) {
  return useLibraryQuery(['mediaBytes', postIds], database => sumMediaBytes(database, postIds));
}
