import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/services/database';

async function openEmptyDatabase(): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database();
}

/** An in-memory SQLite connection, for Node and the browser. A second `open()` keeps the data. */
export function createSqlJsConnection(openDatabase = openEmptyDatabase): SqlConnection {
  let database: SqlJsDatabase | undefined;

  return {
    async open() {
      database ??= await openDatabase();
    },

    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      if (!database) {
        throw new Error(`execute() was called before open(), with sql: ${sql}`);
      }
      const statement = database.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
