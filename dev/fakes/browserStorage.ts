import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { delay } from './delay';
import { createSqlJsConnection } from './sqlJsConnection';
import type { SqlConnection, SqlValue } from '../../src/services/database';

const SNAPSHOT_KEY = 'stillpost.library';
/** A snapshot copies the whole database, so a burst of writes is followed by only one. */
const SNAPSHOT_DEBOUNCE_MS = 200;

/** One IndexedDB value, so that the rows and the files always belong to the same instant. */
export interface StorageSnapshot {
  databaseBytes: Uint8Array;
  files: Map<string, Blob>;
}

/** The preview's database and media files: in memory, with snapshots in IndexedDB. */
export interface BrowserStorage {
  /** Schedules a snapshot after every write. */
  connection: SqlConnection;
  files: Map<string, Blob>;
  scheduleSnapshot(): void;
  writeSnapshot(): Promise<void>;
}

export function readSnapshot(): Promise<StorageSnapshot | undefined> {
  return get(SNAPSHOT_KEY);
}

/**
 * Starts from `snapshot`. Without one it starts empty and stores nothing until `writeSnapshot()`, so
 * that a reload during seeding cannot leave half a library.
 */
export async function openBrowserStorage(snapshot?: StorageSnapshot): Promise<BrowserStorage> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new sqlJs.Database(snapshot?.databaseBytes);
  const files = snapshot?.files ?? new Map<string, Blob>();
  const sqlJsConnection = createSqlJsConnection(async () => database);
  let isInTransaction = false;
  let hasSnapshot = snapshot !== undefined;
  let snapshotTimer: number | undefined;

  async function writeSnapshot() {
    // export() closes and reopens the database, which ends a transaction and resets the pragmas.
    while (isInTransaction) {
      await delay(SNAPSHOT_DEBOUNCE_MS);
    }
    hasSnapshot = true;
    window.clearTimeout(snapshotTimer);
    const foreignKeys = database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
    const databaseBytes = database.export();
    database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    await set(SNAPSHOT_KEY, { databaseBytes, files: new Map(files) } satisfies StorageSnapshot);
  }

  function scheduleSnapshot() {
    if (hasSnapshot) {
      window.clearTimeout(snapshotTimer);
      snapshotTimer = window.setTimeout(writeSnapshot, SNAPSHOT_DEBOUNCE_MS);
    }
  }

  async function execute<Row>(sql: string, parameters?: SqlValue[]) {
    const rows = await sqlJsConnection.execute<Row>(sql, parameters);
    if (/^\s*(INSERT|UPDATE|DELETE)\b/.test(sql)) {
      scheduleSnapshot();
    } else if (/^(BEGIN|COMMIT|ROLLBACK)\b/.test(sql)) {
      isInTransaction = sql.startsWith('BEGIN');
    }
    if (sql === 'COMMIT') {
      // sql.js runs on the UI thread. Yielding lets the page paint between batches, as a phone does.
      await yieldToEventLoop();
    }
    return rows;
  }

  return {
    connection: { open: sqlJsConnection.open, execute },
    files,
    scheduleSnapshot,
    writeSnapshot,
  };
}

/** Unlike `setTimeout`, a message is not delayed by 4 ms, or by 1 s in a background tab. */
function yieldToEventLoop(): Promise<unknown> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}
