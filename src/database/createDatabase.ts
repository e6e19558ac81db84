import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrations';
import { selectRow } from './sql';
import type { Database, SqlConnection } from '../services/database';

async function enableForeignKeys(connection: SqlConnection): Promise<void> {
  await connection.execute('PRAGMA foreign_keys = ON');
  const row = await selectRow<{ foreign_keys: number }>(connection, 'PRAGMA foreign_keys');
  if (row.foreign_keys !== 1) {
    throw new Error(`PRAGMA foreign_keys must be 1, received ${row.foreign_keys}`);
  }
}

async function rollBackTransaction(connection: SqlConnection): Promise<void> {
  try {
    await connection.execute('ROLLBACK');
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk, and then rejects ROLLBACK.
    console.warn('ROLLBACK failed', error);
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const accessMutex = new Mutex();
  const openMutex = new Mutex();
  let isOpen = false;

  const database: Database = {
    open: () =>
      openMutex.runExclusive(async () => {
        if (isOpen) {
          return;
        }
        await connection.open();
        await enableForeignKeys(connection);
        await migrateDatabase(database);
        isOpen = true;
      }),

    execute: (sql, parameters) =>
      accessMutex.runExclusive(() => connection.execute(sql, parameters)),

    runTransaction: work =>
      accessMutex.runExclusive(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          await rollBackTransaction(connection);
          throw error;
        }
      }),
  };
  return database;
}
