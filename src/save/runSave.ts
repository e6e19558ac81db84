import { toSaveError } from '../domain/saveError';
import { type ReserveFileName, withPendingFiles } from '../mediaFiles/withPendingFiles';
import type { StorageServices } from '../services/services';

/** Runs a save or a retry: files that `work` does not commit are deleted, and any error is typed. */
export async function runSave<Result>(
  services: StorageServices,
  work: (reserveFileName: ReserveFileName) => Promise<Result>,
): Promise<Result> {
  try {
    return await withPendingFiles(services, work);
  } catch (error) {
    throw toSaveError(error);
  }
}
