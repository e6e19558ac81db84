import { SCHEMA_VERSION_1 } from './schemaVersion1';
import { selectRow } from './sql';
import type { Database, SqlExecutor } from '../services/database';

/** The statements at index n upgrade `user_version` n to n + 1. A released migration never changes. */
const MIGRATIONS = [SCHEMA_VERSION_1];

/** The database was written by a later release of the app. */
export class NewerDatabaseError extends Error {
  constructor(userVersion: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, received ${userVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

async function getUserVersion(executor: SqlExecutor): Promise<number> {
  const row = await selectRow<{ user_version: number }>(executor, 'PRAGMA user_version');
  if (row.user_version > MIGRATIONS.length) {
    throw new NewerDatabaseError(row.user_version);
  }
  if (row.user_version < 0) {
    throw new Error(`The database is corrupt: user_version is ${row.user_version}`);
  }
  return row.user_version;
}

async function applyNextMigration(transaction: SqlExecutor): Promise<void> {
  // Read again under the write lock: the share extension may have migrated first.
  const userVersion = await getUserVersion(transaction);
  const statements = MIGRATIONS[userVersion];
  if (statements === undefined) {
    return;
  }
  for (const statement of statements) {
    await transaction.execute(statement);
  }
  await transaction.execute(`PRAGMA user_version = ${userVersion + 1}`);
}

/** Writes nothing when the schema is current, so the library opens on a full disk. */
export async function migrateDatabase(database: Database): Promise<void> {
  while ((await getUserVersion(database)) < MIGRATIONS.length) {
    await database.runTransaction(applyNextMigration);
  }
}
