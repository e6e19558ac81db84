import { collectGarbage } from './garbageCollection';
import { markMediaRemoved } from '../database/mediaItems';
import { deletePostRows } from '../database/postWrites';
import { BATCH_SIZE } from '../database/sql';
import type { SqlExecutor } from '../services/database';
import type { StorageServices } from '../services/services';
import { splitIntoChunks } from '../utils/splitIntoChunks';

type OnProgress = (processedPostCount: number) => void;

async function deleteInBatches(
  services: StorageServices,
  postIds: string[],
  deleteBatch: (transaction: SqlExecutor, postIds: string[]) => Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  let processedPostCount = 0;
  for (const batch of splitIntoChunks(postIds, BATCH_SIZE)) {
    await services.database.runTransaction(transaction => deleteBatch(transaction, batch));
    await collectGarbage(services);
    processedPostCount += batch.length;
    onProgress?.(processedPostCount);
  }
}

/** Deletes posts with their files and memberships, and the authors and icons left without a post. */
export function deletePosts(services: StorageServices, postIds: string[], onProgress?: OnProgress) {
  return deleteInBatches(services, postIds, deletePostRows, onProgress);
}

/** Deletes the posts' images, videos and thumbnails. Text, author, icon and memo stay. */
export function deleteMedia(services: StorageServices, postIds: string[], onProgress?: OnProgress) {
  return deleteInBatches(services, postIds, markMediaRemoved, onProgress);
}
