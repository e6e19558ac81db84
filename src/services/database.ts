export type SqlValue = string | number | null;

/** One SQLite connection. It runs one statement per call and knows nothing of the schema. */
export interface SqlConnection {
  /** Opens or creates the database file. May be called again after any failure. */
  open(): Promise<void>;
  /** Resolves to the result rows, keyed by column name. Rejects with an `Error` that has SQLite's message. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export type SqlExecutor = Pick<SqlConnection, 'execute'>;

/** The migrated database. All access is serialised by one mutex. */
export interface Database extends SqlExecutor {
  /** Opens the connection and applies pending migrations. Does nothing once it has succeeded. */
  open(): Promise<void>;
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` holds the mutex, so it must
   * use only the `transaction` argument and must not wait on a file or the network.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
