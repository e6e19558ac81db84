import type { Quota } from '../../domain/quota';
import { formatNumber } from '../../utils/format';

/** "12 / 30", or "140" without a limit. */
export function formatQuota({ usedCount, limit }: Quota): string {
  return limit === null ? formatNumber(usedCount) : `${formatNumber(usedCount)} / ${limit}`;
}
