import { useQuery } from '@tanstack/react-query';

import { getEntitlement, getGroupQuota, getPostQuota } from '../../database/entitlement';
import { isQuotaFull, type QuotaName } from '../../domain/quota';
import type { Billing } from '../../services/billing';
import { useLibraryQuery } from '../library/useLibraryQuery';

export function useEntitlement() {
  return useLibraryQuery(['entitlement'], getEntitlement);
}

export function useQuota(quotaName: QuotaName) {
  return useLibraryQuery(
    ['quota', quotaName],
    quotaName === 'posts' ? getPostQuota : getGroupQuota,
  );
}

/** Undefined while loading. */
export function useIsQuotaFull(quotaName: QuotaName): boolean | undefined {
  const quota = useQuota(quotaName);
  return quota && isQuotaFull(quota);
}

export function useProPrice(billing: Billing) {
  return useQuery({ queryKey: ['proPrice'], queryFn: () => billing.getPrice() });
}
