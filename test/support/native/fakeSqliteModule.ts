import initSqlJs from 'sql.js';

import { bindLikeAndroid } from '../bindLikeAndroid';

/** The native side of react-native-sqlite-storage, on an in-memory database. */
export async function createFakeSqliteModule(platform) {
  const { Database } = await initSqlJs();
  const database = new Database();

  function convertParameters(sql, parameters) {
    if (platform === 'ios') {
      return parameters.map(value => (typeof value === 'string' ? value.split('\0')[0] : value));
    }
    return bindLikeAndroid(sql, parameters);
  }

  function executeStatement({ sql, params }) {
    try {
      const [table] = database.exec(sql, convertParameters(sql, params));
      const rows = (table?.values ?? []).map(values =>
        Object.fromEntries(table.columns.map((column, index) => [column, values[index]])),
      );
      // Android omits `rows` from an empty result.
      return { type: 'success', result: platform === 'android' && !table ? {} : { rows } };
    } catch (error) {
      const code = platform === 'ios' ? { code: 5 } : {};
      return { type: 'error', result: { ...code, message: error.message } };
    }
  }

  return {
    open: jest.fn((_options, onSuccess) => setImmediate(onSuccess, 'Database opened')),
    backgroundExecuteSqlBatch: jest.fn(({ executes }, onSuccess) =>
      setImmediate(onSuccess, executes.map(executeStatement)),
    ),
  };
}

/** An implementation for either method of the fake module that calls its error callback. */
export function failWith(message) {
  return (_options, _onSuccess, onError) => setImmediate(onError, message);
}
