import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';

import { getDatabaseLocation } from './storageLocation';
import type { SqlConnection, SqlValue } from '../services/database';

// The published types give these callbacks a leading transaction argument that the library omits.
declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    executeSql(
      sql: string,
      parameters: SqlValue[],
      onSuccess: (resultSet: ResultSet) => void,
      onError: (error: SQLError) => void,
    ): void;
  }
}

/** Time that a statement waits for a lock held by the other iOS process. */
const BUSY_TIMEOUT_MS = 5_000;

export function createSqliteConnection(): SqlConnection {
  let database: SQLiteDatabase | null = null;

  return {
    async open() {
      database = await openDatabase();
      // Android keeps the connection, and its open transaction, across a JavaScript reload.
      // Normally there is no transaction and the statement fails, so either outcome is accepted.
      await Promise.allSettled([executeSql(database, 'ROLLBACK')]);
      await executeSql(database, `PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
    },

    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      if (!database) {
        throw new Error(`execute() was called before open(), sql: ${sql}`);
      }
      return executeSql<Row>(database, sql, parameters.map(removeNullCharacters));
    },
  };
}

// The library's promise mode resolves even when opening fails, so these use its callbacks.
function openDatabase(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    SQLite.openDatabase(getDatabaseLocation(), resolve, error => reject(new Error(error.message)));
  });
}

function executeSql<Row>(database: SQLiteDatabase, sql: string, parameters: SqlValue[] = []) {
  return new Promise<Row[]>((resolve, reject) => {
    database.executeSql(
      sql,
      parameters,
      (resultSet: ResultSet) => resolve(resultSet.rows.raw()),
      (error: SQLError) => reject(new Error(error.message)),
    );
  });
}

/** iOS truncates a string parameter at its first U+0000. */
function removeNullCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}
