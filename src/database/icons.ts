import { commitPendingFiles, insertExpiredFiles } from './pendingFiles';
import { createPlaceholders, insertRow } from './sql';
import type { DownloadedFile } from '../domain/downloadedFile';
import type { SqlExecutor } from '../services/database';

/** Returns the file name to refer to. If the URL is already stored, `icon`'s file stays pending. */
export async function upsertIcon(transaction: SqlExecutor, icon: DownloadedFile): Promise<string> {
  const [storedIcon] = await transaction.execute<{ file_name: string }>(
    'SELECT file_name FROM icons WHERE url = ?',
    [icon.url],
  );
  if (storedIcon !== undefined) {
    return storedIcon.file_name;
  }
  await commitPendingFiles(transaction, [icon.fileName]);
  await insertRow(transaction, 'icons', {
    file_name: icon.fileName,
    url: icon.url,
    bytes: icon.bytes,
  });
  return icon.fileName;
}

/** Deletes those of `fileNames` that no post refers to, and journals their files for deletion. */
export async function deleteUnusedIcons(
  transaction: SqlExecutor,
  fileNames: string[],
): Promise<void> {
  const unusedIcons = `FROM icons WHERE file_name IN (${createPlaceholders(fileNames)})
    AND NOT EXISTS (SELECT 1 FROM posts WHERE posts.icon_file_name = icons.file_name)`;
  await insertExpiredFiles(transaction, `SELECT file_name ${unusedIcons}`, fileNames);
  await transaction.execute(`DELETE ${unusedIcons}`, fileNames);
}
