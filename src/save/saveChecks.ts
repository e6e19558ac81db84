import { parsePostUrl } from '../api/parsePostUrl';
import { getPostQuota } from '../database/entitlement';
import { findPostIdBySourceId } from '../database/postReads';
import { MAX_LINK_TEXT_LENGTH } from '../domain/limits';
import { isQuotaFull } from '../domain/quota';
import { SaveError } from '../domain/saveError';
import type { SqlExecutor } from '../services/database';
import type { NetworkMonitor } from '../services/device';
import { exceedsCodePoints } from '../utils/codePoints';

export function parseLinkText(linkText: string) {
  if (exceedsCodePoints(linkText, MAX_LINK_TEXT_LENGTH)) {
    throw new SaveError(
      'LinkTextTooLong',
      `linkText must have at most ${MAX_LINK_TEXT_LENGTH} code points`,
    );
  }
  const link = parsePostUrl(linkText);
  if (link === null) {
    throw new SaveError('InvalidUrl', 'linkText contains no post URL');
  }
  return link;
}

export async function assertNotDuplicate(executor: SqlExecutor, sourcePostId: string) {
  const existingPostId = await findPostIdBySourceId(executor, sourcePostId);
  if (existingPostId !== null) {
    throw new SaveError('Duplicate', `sourcePostId ${sourcePostId} is stored`, { existingPostId });
  }
}

export async function assertQuotaAvailable(executor: SqlExecutor) {
  const quota = await getPostQuota(executor);
  if (isQuotaFull(quota)) {
    throw new SaveError('QuotaFull', `${quota.usedCount} of ${quota.limit} slots are in use`);
  }
}

export async function assertOnline(networkMonitor: NetworkMonitor) {
  if (!(await networkMonitor.isOnline())) {
    throw new SaveError('Offline', 'networkMonitor reports no connection');
  }
}
