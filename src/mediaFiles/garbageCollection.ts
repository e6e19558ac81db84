import pLimit from 'p-limit';

import {
  deletePendingFileRows,
  expireOverdueFiles,
  listExpiredFiles,
} from '../database/pendingFiles';
import { BATCH_SIZE } from '../database/sql';
import type { StorageServices } from '../services/services';
import { splitIntoChunks } from '../utils/splitIntoChunks';

const MAX_PARALLEL_UNLINKS = 8;

/** Unlinks journalled files, then deletes their rows. A file that cannot be unlinked keeps its row. */
export async function deletePendingFiles(
  { database, fileStore }: StorageServices,
  fileNames: string[],
): Promise<void> {
  const limit = pLimit(MAX_PARALLEL_UNLINKS);
  for (const batch of splitIntoChunks(fileNames, BATCH_SIZE)) {
    const results = await Promise.allSettled(
      batch.map(fileName => limit(() => fileStore.deleteFile(fileName))),
    );
    const deletedFileNames = batch.filter((_, index) => results[index]?.status === 'fulfilled');
    await deletePendingFileRows(database, deletedFileNames);
  }
}

/**
 * Deletes the files that the journal marks as expired. It never lists the media directory: after the
 * loss of the database, every file there would look unused. Never rejects, since the rows of a failed
 * run stay in the journal for the next one.
 */
export async function collectGarbage(services: StorageServices): Promise<void> {
  try {
    await expireOverdueFiles(services.database);
    await deletePendingFiles(services, await listExpiredFiles(services.database));
  } catch (error) {
    console.warn('Garbage collection failed', error);
  }
}
