import { readFileSync } from 'node:fs';
import { compileFunction } from 'node:vm';
import type { SqlJsStatic } from 'sql.js';

import { bindLikeAndroid } from './bindLikeAndroid';
import { createSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import type { SqlConnection } from '../../src/services/database';

/**
 * Evaluates the library outside Jest's sandbox, where its asm.js fails to link and runs several times
 * slower. It reads its options from the variable `Module`.
 */
function loadLegacySqlJs(): SqlJsStatic {
  const source = readFileSync(require.resolve('sql.js-legacy'), 'utf8');
  const ignoreOutput = () => {};
  return compileFunction(`${source}\nreturn SQL;`, ['Module'])({
    // The heap cannot grow, and the default of 16 MB holds only a few dozen databases.
    TOTAL_MEMORY: 256 * 1024 * 1024,
    print: ignoreOutput,
  });
}

const legacySqlJs = loadLegacySqlJs();

export interface AndroidSqlConnection extends SqlConnection {
  /** Ends the connection as a killed process does, and returns the database file. */
  close(): Uint8Array;
}

/**
 * An in-memory SQLite 3.8.7, which is older than Android 7's and has the same limit of 999 variables,
 * so that SQL which fails on a phone fails a test.
 */
export function createAndroidSqlConnection(databaseBytes?: Uint8Array): AndroidSqlConnection {
  const database = new legacySqlJs.Database(databaseBytes?.slice());
  const connection = createSqlJsConnection(async () => database);
  return {
    open: () => connection.open(),
    execute: (sql, parameters = []) => connection.execute(sql, bindLikeAndroid(sql, parameters)),
    close() {
      const fileBytes = database.export();
      database.close();
      return fileBytes;
    },
  };
}
