import { type FakeDevice, waitWhilePaused } from './fakeDevice';
import type { SqlConnection, SqlValue } from '../../src/services/database';

const NEWER_FORMAT_VERSION = 999;

/** Adds the faults and the pause point of `device` to `connection`, with SQLite's own messages. */
export function createFaultyConnection(
  device: FakeDevice,
  connection: SqlConnection,
): SqlConnection {
  return {
    open: () => connection.open(),

    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { databaseFault, diskSpace } = device.state;
      if (databaseFault === 'corrupt') {
        throw new Error('database disk image is malformed');
      }
      if (databaseFault === 'newer' && sql === 'PRAGMA user_version') {
        return connection.execute<Row>(`SELECT ${NEWER_FORMAT_VERSION} AS user_version`);
      }
      if (diskSpace === 'full' && /^\s*(INSERT|UPDATE)\b/.test(sql)) {
        throw new Error('database or disk is full');
      }
      if (/^\s*SELECT\b.*\bFROM posts\b/s.test(sql)) {
        await waitWhilePaused(device, 'postQuery');
      }
      return connection.execute<Row>(sql, parameters);
    },
  };
}
