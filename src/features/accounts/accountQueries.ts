import { type Account, countAccounts, findAccount, listAccounts } from '../../database/accounts';
import { useLibraryQuery } from '../library/useLibraryQuery';
import { usePagedQuery } from '../library/usePagedQuery';

export function useAccounts() {
  return usePagedQuery<Account>(['accounts'], (database, { offset }) =>
    listAccounts(database, offset),
  );
}

export function useAccountCount() {
  return useLibraryQuery(['accountCount'], countAccounts);
}

/** Undefined while loading, and null when the author has no post left. */
export function useAccount(authorId: string) {
  return useLibraryQuery(['account', authorId], database => findAccount(database, authorId));
}
