import { createFakeSqliteModule, failWith } from '../../test/support/native/fakeSqliteModule';
import { installNativeModules, PLATFORMS } from '../../test/support/native/platform';

function createConnection(platform, nativeModule) {
  installNativeModules(platform, { SQLite: nativeModule });
  return require('./sqliteConnection').createSqliteConnection();
}

describe.each(PLATFORMS)('sqliteConnection on %s', platform => {
  let nativeModule;
  let connection;

  beforeEach(async () => {
    nativeModule = await createFakeSqliteModule(platform);
    connection = createConnection(platform, nativeModule);
  });

  it('opens the App Group database on iOS and the private database on Android', async () => {
    const expectedOptions = {
      android: { name: 'library.db' },
      ios: { name: 'Stillpost/library.db', dblocation: 'shared' },
    };

    await connection.open();

    expect(nativeModule.open.mock.calls[0][0]).toMatchObject(expectedOptions[platform]);
  });

  it('rejects when the database cannot be opened', async () => {
    nativeModule.open.mockImplementationOnce(failWith('Unable to open DB'));

    await expect(connection.open()).rejects.toThrow('Could not open database');
  });

  it('opens on a second attempt after a failure', async () => {
    nativeModule.open.mockImplementationOnce(failWith('Unable to open DB'));
    await expect(connection.open()).rejects.toThrow();

    await connection.open();

    expect(await connection.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  it('rejects a statement before open()', async () => {
    await expect(connection.execute('SELECT 1')).rejects.toThrow('before open()');
  });

  it('applies the migrations of createDatabase', async () => {
    const database = require('../database/createDatabase').createDatabase(connection);

    await database.open();

    expect(await database.execute('SELECT COUNT(*) AS total FROM posts')).toEqual([{ total: 0 }]);
  });

  describe('once open', () => {
    beforeEach(async () => {
      await connection.open();
      await connection.execute('CREATE TABLE notes (id INTEGER PRIMARY KEY, body TEXT)');
    });

    it('has a busy timeout', async () => {
      expect(await connection.execute('PRAGMA busy_timeout')).toEqual([{ timeout: 5000 }]);
    });

    it('resolves to rows keyed by column name', async () => {
      await connection.execute('INSERT INTO notes VALUES (?, ?), (?, ?)', [1, '保存 🦊', 2, null]);

      expect(await connection.execute('SELECT * FROM notes')).toEqual([
        { id: 1, body: '保存 🦊' },
        { id: 2, body: null },
      ]);
    });

    it('resolves to an empty array when no row matches', async () => {
      expect(await connection.execute('SELECT * FROM notes WHERE id = ?', [7])).toEqual([]);
    });

    it('keeps the text that follows U+0000', async () => {
      await connection.execute('INSERT INTO notes (body) VALUES (?)', ['one\0 two\0']);

      expect(await connection.execute('SELECT body FROM notes')).toEqual([{ body: 'one two' }]);
    });

    it("rejects with an Error that has SQLite's message", async () => {
      const result = connection.execute('SELECT * FROM missing');

      await expect(result).rejects.toBeInstanceOf(Error);
      await expect(result).rejects.toThrow('no such table: missing');
    });

    it('rejects when the native batch fails as a whole', async () => {
      nativeModule.backgroundExecuteSqlBatch.mockImplementationOnce(failWith('database closed'));

      await expect(connection.execute('SELECT * FROM notes')).rejects.toThrow('database closed');
    });

    it('runs the next statement after a native batch failure', async () => {
      nativeModule.backgroundExecuteSqlBatch.mockImplementationOnce(failWith('database closed'));
      await expect(connection.execute('SELECT * FROM notes')).rejects.toThrow();

      expect(await connection.execute('SELECT * FROM notes')).toEqual([]);
    });

    it('rolls back a transaction left open by a JavaScript reload', async () => {
      await connection.execute('BEGIN IMMEDIATE');
      await connection.execute('INSERT INTO notes (body) VALUES (?)', ['uncommitted']);
      const reloadedConnection = createConnection(platform, nativeModule);

      await reloadedConnection.open();

      expect(await reloadedConnection.execute('SELECT * FROM notes')).toEqual([]);
    });
  });
});
