import { createDatabase } from './createDatabase';
import { countRows } from './sql';
import { createAndroidSqlConnection } from '../../test/support/androidSqlConnection';

const INSERT_AUTHOR = "INSERT INTO authors (id, handle) VALUES ('1', 'a')";

let connection;
let database;

beforeEach(() => {
  connection = createAndroidSqlConnection();
  database = createDatabase(connection);
});
afterEach(() => jest.restoreAllMocks());

describe('open', () => {
  it('opens the connection once for simultaneous calls', async () => {
    const open = jest.spyOn(connection, 'open');

    await Promise.all([database.open(), database.open()]);

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('can be called again after a failure', async () => {
    jest.spyOn(connection, 'open').mockRejectedValueOnce(new Error('database is locked'));
    await expect(database.open()).rejects.toThrow('database is locked');

    await database.open();

    expect(await countRows(database, 'posts')).toBe(0);
  });

  it('enables foreign keys', async () => {
    await database.open();

    await expect(
      database.execute("INSERT INTO group_memberships VALUES ('absent', 'absent')"),
    ).rejects.toMatchObject({ message: 'FOREIGN KEY constraint failed' });
  });
});

describe('runTransaction', () => {
  beforeEach(() => database.open());

  async function insertAndFail(transaction) {
    await transaction.execute(INSERT_AUTHOR);
    throw new Error('work failed');
  }

  it('commits when work resolves', async () => {
    await database.runTransaction(transaction => transaction.execute(INSERT_AUTHOR));

    const reopenedDatabase = createDatabase(createAndroidSqlConnection(connection.close()));
    await reopenedDatabase.open();
    expect(await countRows(reopenedDatabase, 'authors')).toBe(1);
  });

  it('rolls back when work rejects', async () => {
    await expect(database.runTransaction(insertAndFail)).rejects.toThrow('work failed');

    expect(await countRows(database, 'authors')).toBe(0);
  });

  it("keeps another caller's statement out of the transaction", async () => {
    const [, write] = await Promise.allSettled([
      database.runTransaction(insertAndFail),
      database.execute(INSERT_AUTHOR),
    ]);

    expect(write.status).toBe('fulfilled');
    expect(await countRows(database, 'authors')).toBe(1);
  });

  it('reports the original error when SQLite has already rolled back', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});

    const running = database.runTransaction(async transaction => {
      await transaction.execute('ROLLBACK');
      throw new Error('database or disk is full');
    });

    await expect(running).rejects.toThrow('database or disk is full');
  });
});
