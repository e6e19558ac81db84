import { readFileSync } from 'node:fs';

import { createDatabase } from './createDatabase';
import { getEntitlement } from './entitlement';
import { listPosts } from './postLists';
import { getPost } from './postReads';
import { getSettings } from './settings';
import { countRows } from './sql';
import { getStorageTotals } from './storageUsage';
import { createAndroidSqlConnection } from '../../test/support/androidSqlConnection';
import { createTestServices } from '../../test/support/createTestServices';

const VERSION_1_SQL = readFileSync(
  require.resolve('../../test/fixtures/formatVersion1.sql'),
  'utf8',
);

async function openVersion1Database() {
  const connection = createAndroidSqlConnection();
  await connection.open();
  for (const statement of VERSION_1_SQL.split(/;$/m).filter(sql => sql.trim() !== '')) {
    await connection.execute(statement);
  }
  return (await createTestServices({ databaseBytes: connection.close() })).database;
}

async function readSchema(database) {
  const rows = await database.execute('SELECT name, sql FROM sqlite_master ORDER BY name');
  return rows.map(({ name, sql }) => sql?.replace(/\s+/g, ' ') ?? name);
}

describe('migrating', () => {
  it('applies no part of a migration that fails', async () => {
    const connection = createAndroidSqlConnection();
    const execute = (sql, parameters) =>
      sql.includes('TABLE settings')
        ? Promise.reject(new Error('disk I/O error'))
        : connection.execute(sql, parameters);

    await expect(createDatabase({ ...connection, execute }).open()).rejects.toThrow('disk I/O');

    expect(await countRows(connection, 'sqlite_master')).toBe(0);
  });

  it('accepts that another process migrates just before the transaction begins', async () => {
    const connection = createAndroidSqlConnection();
    const execute = async (sql, parameters) => {
      if (sql.startsWith('BEGIN')) {
        await createDatabase(connection).open();
      }
      return connection.execute(sql, parameters);
    };

    await expect(createDatabase({ ...connection, execute }).open()).resolves.toBeUndefined();
  });

  it('writes nothing to a current database, so that it opens on a full disk', async () => {
    const { connection } = await createTestServices();
    await connection.execute('PRAGMA query_only = ON');

    await expect(createDatabase(connection).open()).resolves.toBeUndefined();
  });
});

describe('a format-version-1 database', () => {
  let database;

  beforeAll(async () => {
    database = await openVersion1Database();
  });

  it('ends with the same schema as a new database', async () => {
    const newServices = await createTestServices();

    expect(await readSchema(database)).toEqual(await readSchema(newServices.database));
  });

  it("keeps a post's content and the user's edits", async () => {
    expect(await getPost(database, 'post-1')).toMatchObject({
      sourcePostId: '1800000000000000001',
      author: { handle: 'mika_bakes', name: 'Mika Arai', iconFileName: 'icon-1.jpg' },
      text: 'Rye needs time 🍞 and salt',
      fetchedText: 'Rye needs time 🍞',
      postedAt: '2024-06-10T03:04:05.000Z',
      savedAt: 1798000000000,
      isPartial: false,
      isFavourite: true,
      memo: 'recipe idea',
      quote: { authorHandle: 'tomreed', text: 'Which flour?' },
      pollChoices: [{ label: 'Rye', voteCount: 12 }],
    });
  });

  it('keeps the posts in order, with the state of each', async () => {
    expect(await listPosts(database, {}, null)).toMatchObject([
      { id: 'post-3', media: [{ state: 'removed' }] },
      { id: 'post-2', text: '今日の猫…', isPartial: true, isTextOnly: true },
      {
        id: 'post-1',
        media: [
          { fileName: 'image-1.jpg', altText: 'A loaf' },
          { fileName: 'video-1.mp4', thumbnailFileName: 'thumbnail-1.jpg', isGif: true },
          { skipReason: 'overAutoLimit', variants: [{ url: 'https://video.twimg.com/b.mp4' }] },
        ],
      },
    ]);
  });

  it.each([
    [{ groupId: 'group-1' }, 'post-1'],
    [{ authorId: 'author-2' }, 'post-2'],
    [{ searchTerms: ['RECIPE'] }, 'post-1'],
  ])('lists by %j', async (filter, id) => {
    expect(await listPosts(database, filter, null)).toMatchObject([{ id }]);
  });

  it('keeps the storage totals', async () => {
    expect(await getStorageTotals(database)).toEqual({ imageBytes: 2_100, videoBytes: 30_900 });
  });

  it('keeps the settings and the entitlement', async () => {
    expect(await getSettings(database)).toEqual({ autoVideoLimitMb: null, adConsent: 'denied' });
    expect(await getEntitlement(database)).toMatchObject({ isPro: false, adBonusSlots: 20 });
  });
});
