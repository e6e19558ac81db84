import { countAccounts, findAccount, listAccounts } from './accounts';
import { PAGE_SIZE } from './sql';
import { toTextOnlyRecord } from '../../dev/samples/sampleRecord';
import { createTestServices } from '../../test/support/createTestServices';
import { buildAuthor, buildRecord } from '../../test/support/records';
import { saveRecord } from '../../test/support/saveRecord';
import { buyPro } from '../entitlement/purchases';
import { deletePosts } from '../mediaFiles/deletion';

const RENAMED_AUTHOR = buildAuthor({
  sourceAuthorId: buildAuthor().sourceAuthorId,
  handle: 'mika_cooks',
  name: 'Mika Cooks',
});

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

async function savePostsBy(handles) {
  for (const handle of handles) {
    await saveRecord(services, buildRecord({ author: buildAuthor({ handle }) }));
  }
}

describe('the list of accounts', () => {
  it('has the account with the most posts first', async () => {
    await savePostsBy(['ann', 'bob', 'bob', 'bob', 'ann', 'cyd']);

    expect(await listAccounts(database, 0)).toMatchObject([
      { handle: 'bob', postCount: 3 },
      { handle: 'ann', postCount: 2 },
      { handle: 'cyd', postCount: 1 },
    ]);
  });

  it('orders equal counts by the latest save', async () => {
    await savePostsBy(['ann', 'bob', 'bob', 'ann']);

    expect(await listAccounts(database, 0)).toMatchObject([{ handle: 'ann' }, { handle: 'bob' }]);
  });

  it('continues at an offset', async () => {
    await buyPro(database, services.billing);
    await savePostsBy(Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `user_${index}`));

    expect(await listAccounts(database, PAGE_SIZE)).toMatchObject([{ handle: 'user_0' }]);
  });

  it('is counted by author', async () => {
    await savePostsBy(['ann', 'bob', 'ann']);

    expect(await countAccounts(database)).toBe(2);
  });
});

describe('an account', () => {
  it('has the name, handle and icon of its latest post', async () => {
    await saveRecord(services);

    const { author } = await saveRecord(services, buildRecord({ author: RENAMED_AUTHOR }));

    expect(await listAccounts(database, 0)).toEqual([{ ...author, postCount: 2 }]);
  });

  it('returns to its earlier name and icon when the latest post is deleted', async () => {
    const { author } = await saveRecord(services);
    const latestPost = await saveRecord(services, buildRecord({ author: RENAMED_AUTHOR }));

    await deletePosts(services, [latestPost.id]);

    expect(await findAccount(database, author.id)).toEqual({ ...author, postCount: 1 });
  });

  it('keeps its icon when the latest post is text only', async () => {
    const { author } = await saveRecord(services);

    await saveRecord(services, toTextOnlyRecord(buildRecord()));

    expect(await findAccount(database, author.id)).toEqual({ ...author, postCount: 2 });
  });

  it('is not found once its last post is deleted', async () => {
    const post = await saveRecord(services);

    await deletePosts(services, [post.id]);

    expect(await findAccount(database, post.author.id)).toBeNull();
  });
});
