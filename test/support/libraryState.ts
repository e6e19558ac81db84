import type { TestServices } from './createTestServices';
import { getStorageTotals, sumStorageTotals } from '../../src/database/storageUsage';
import type { SqlExecutor } from '../../src/services/database';

const LIBRARY_TABLES = ['posts', 'media', 'authors', 'icons', 'group_memberships', 'pending_files'];

const REFERENCED_FILES_SQL = `SELECT * FROM (
    SELECT file_name, bytes FROM media
    UNION ALL SELECT thumbnail_file_name, thumbnail_bytes FROM media
    UNION ALL SELECT file_name, bytes FROM icons
  ) WHERE file_name IS NOT NULL`;

const UNUSED_ROWS_SQL = `SELECT id AS name FROM authors WHERE id NOT IN (SELECT author_id FROM posts)
  UNION ALL SELECT file_name FROM icons
    WHERE NOT EXISTS (SELECT 1 FROM posts WHERE icon_file_name = icons.file_name)`;

export async function getStorageTotal(executor: SqlExecutor): Promise<number> {
  return sumStorageTotals(await getStorageTotals(executor));
}

/** Returns every row and file of the library, for comparing two instants. */
export async function readLibraryState({ database, fileStore }: TestServices) {
  const rows: unknown[] = [];
  for (const table of LIBRARY_TABLES) {
    rows.push(...(await database.execute(`SELECT * FROM ${table}`)));
  }
  return { rows, fileNames: fileStore.listFileNames() };
}

/** What `readLibraryState` returns before the first save. */
export const EMPTY_LIBRARY = { rows: [], fileNames: [] };

/** Returns the names of the files that a row refers to and that are absent or have another size. */
export async function findMissingFiles({ database, fileStore }: TestServices): Promise<string[]> {
  const rows = await database.execute<{ file_name: string; bytes: number }>(REFERENCED_FILES_SQL);
  return rows
    .filter(row => fileStore.files.get(row.file_name)?.bytes !== row.bytes)
    .map(row => row.file_name);
}

/** Describes each way in which the rows and files of an idle library disagree. */
export async function findInconsistencies(services: TestServices): Promise<string[]> {
  const { database, fileStore } = services;
  const selectNames = async (sql: string) =>
    (await database.execute<object>(sql)).map(row => String(Object.values(row)[0]));

  const referencedNames = new Set(await selectNames(REFERENCED_FILES_SQL));
  const surplusBytes = (await getStorageTotal(database)) - fileStore.getTotalBytes();
  const namesByProblem = {
    'missing file': await findMissingFiles(services),
    'orphan file': fileStore.listFileNames().filter(fileName => !referencedNames.has(fileName)),
    'pending file': await selectNames('SELECT file_name FROM pending_files'),
    'unused author or icon': await selectNames(UNUSED_ROWS_SQL),
    'foreign key violation': await selectNames('PRAGMA foreign_key_check'),
    'surplus bytes in the storage total': surplusBytes === 0 ? [] : [surplusBytes],
  };
  return Object.entries(namesByProblem).flatMap(([problem, names]) =>
    names.map(name => `${problem}: ${name}`),
  );
}
