import { collectGarbage, deletePendingFiles } from './garbageCollection';
import {
  ExpiredFileError,
  expirePendingFiles,
  filterPendingFiles,
  insertPendingFile,
} from '../database/pendingFiles';
import type { StorageServices } from '../services/services';
import { createId } from '../utils/createId';

/** Journals a new, unique file name and returns it. The file may be written once this resolves. */
export type ReserveFileName = (extension: 'jpg' | 'mp4') => Promise<string>;

/** Unlinks before any database write, so that a save which filled the disk frees it again. */
async function deleteUncommittedFiles(services: StorageServices, fileNames: string[]) {
  try {
    await deletePendingFiles(services, await filterPendingFiles(services.database, fileNames));
    // The row of a file that could not be unlinked is left to garbage collection.
    await expirePendingFiles(services.database, fileNames);
  } catch (error) {
    console.warn('Uncommitted files remain until their pending_files rows expire', error);
  }
}

/** Runs `work`, then deletes every file that it reserved and did not commit. */
export async function withPendingFiles<Result>(
  services: StorageServices,
  work: (reserveFileName: ReserveFileName) => Promise<Result>,
): Promise<Result> {
  const fileNames: string[] = [];
  try {
    return await work(async extension => {
      const fileName = `${createId()}.${extension}`;
      fileNames.push(fileName);
      await insertPendingFile(services.database, fileName);
      return fileName;
    });
  } catch (error) {
    if (error instanceof ExpiredFileError) {
      // A download can write its file after garbage collection has removed the journal row.
      await deletePendingFiles(services, fileNames);
    }
    throw error;
  } finally {
    if (fileNames.length > 0) {
      await deleteUncommittedFiles(services, fileNames);
      await collectGarbage(services);
    }
  }
}
