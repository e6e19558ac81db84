import { createPlaceholders, insertRow } from './sql';
import type { SqlExecutor } from '../services/database';
import { MS_PER_DAY } from '../utils/time';

const PENDING_FILE_LIFETIME_MS = MS_PER_DAY;

/** The `expires_at` of a row whose file may be deleted. No change of the clock can revive it. */
const EXPIRED = 0;

/** A commit was refused because garbage collection has expired a file that it refers to. */
export class ExpiredFileError extends Error {
  constructor(expectedCount: number, foundCount: number) {
    super(`Expected ${expectedCount} unexpired pending files, found ${foundCount}`);
    this.name = 'ExpiredFileError';
  }
}

async function selectFileNames(executor: SqlExecutor, condition: string, parameters?: string[]) {
  const rows = await executor.execute<{ file_name: string }>(
    `SELECT file_name FROM pending_files WHERE ${condition}`,
    parameters,
  );
  return rows.map(row => row.file_name);
}

/** Journals a file that is about to be written. */
export async function insertPendingFile(executor: SqlExecutor, fileName: string): Promise<void> {
  await insertRow(executor, 'pending_files', {
    file_name: fileName,
    expires_at: Date.now() + PENDING_FILE_LIFETIME_MS,
  });
}

/** Journals for deletion the file names that `selectSql` yields as `file_name`, ignoring nulls. */
export async function insertExpiredFiles(
  transaction: SqlExecutor,
  selectSql: string,
  parameters: string[],
): Promise<void> {
  await transaction.execute(
    `INSERT INTO pending_files (file_name, expires_at)
     SELECT file_name, ${EXPIRED} FROM (${selectSql}) WHERE file_name IS NOT NULL`,
    parameters,
  );
}

/** Removes files from the journal in the transaction that stores the rows which refer to them. */
export async function commitPendingFiles(
  transaction: SqlExecutor,
  fileNames: string[],
): Promise<void> {
  const liveFileNames = await selectFileNames(
    transaction,
    `expires_at > ${EXPIRED} AND file_name IN (${createPlaceholders(fileNames)})`,
    fileNames,
  );
  if (liveFileNames.length !== fileNames.length) {
    throw new ExpiredFileError(fileNames.length, liveFileNames.length);
  }
  await deletePendingFileRows(transaction, fileNames);
}

/** Returns those of `fileNames` that are in the journal. */
export function filterPendingFiles(executor: SqlExecutor, fileNames: string[]): Promise<string[]> {
  return selectFileNames(executor, `file_name IN (${createPlaceholders(fileNames)})`, fileNames);
}

export async function expirePendingFiles(
  executor: SqlExecutor,
  fileNames: string[],
): Promise<void> {
  await executor.execute(
    `UPDATE pending_files SET expires_at = ${EXPIRED}
     WHERE file_name IN (${createPlaceholders(fileNames)})`,
    fileNames,
  );
}

export async function expireOverdueFiles(executor: SqlExecutor): Promise<void> {
  await executor.execute(
    `UPDATE pending_files SET expires_at = ${EXPIRED} WHERE expires_at > ${EXPIRED} AND expires_at <= ?`,
    [Date.now()],
  );
}

export function listExpiredFiles(executor: SqlExecutor): Promise<string[]> {
  return selectFileNames(executor, `expires_at = ${EXPIRED}`);
}

/** Accepts at most `BATCH_SIZE` names. */
export async function deletePendingFileRows(
  executor: SqlExecutor,
  fileNames: string[],
): Promise<void> {
  await executor.execute(
    `DELETE FROM pending_files WHERE file_name IN (${createPlaceholders(fileNames)})`,
    fileNames,
  );
}
