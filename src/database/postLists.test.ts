import { createGroup } from './groups';
import { setFavourite } from './postEdits';
import { countFavourites, listPosts } from './postLists';
import { PAGE_SIZE } from './sql';
import { createTestServices } from '../../test/support/createTestServices';
import { buildAuthor, buildImage, buildRecord, buildVideo } from '../../test/support/records';
import { saveRecord, saveTextPosts } from '../../test/support/saveRecord';
import { buyPro } from '../entitlement/purchases';
import { deleteMedia, deletePosts } from '../mediaFiles/deletion';

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

const getIds = posts => posts.map(post => post.id);
const listIds = async (filter, beforeSequence = null) =>
  getIds(await listPosts(database, filter, beforeSequence));

describe('paging', () => {
  let newestFirst;

  beforeEach(async () => {
    await buyPro(database, services.billing);
    newestFirst = (await saveTextPosts(services, PAGE_SIZE + 2)).reverse();
  });

  const listSecondPage = (filter = {}) => listIds(filter, newestFirst[PAGE_SIZE - 1].sequence);

  it('starts with the 30 posts that were saved last', async () => {
    expect(await listIds({})).toEqual(getIds(newestFirst.slice(0, PAGE_SIZE)));
  });

  it('repeats no post when one is saved between two pages', async () => {
    await saveRecord(services);

    expect(await listSecondPage()).toEqual(getIds(newestFirst.slice(PAGE_SIZE)));
  });

  it('skips no post when the first page is deleted', async () => {
    await deletePosts(services, await listIds({}));

    expect(await listSecondPage()).toEqual(getIds(newestFirst.slice(PAGE_SIZE)));
  });

  it('orders a group by the time of saving across pages', async () => {
    const groupId = await createGroup(database, 'Bread', getIds(newestFirst));

    const ids = [...(await listIds({ groupId })), ...(await listSecondPage({ groupId }))];

    expect(ids).toEqual(getIds(newestFirst));
  });
});

describe('a row', () => {
  it('has a preview of a long text, cut between code points', async () => {
    await saveRecord(services, buildRecord({ text: '🍞'.repeat(1_000) }));

    expect(await listPosts(database, {}, null)).toMatchObject([{ text: '🍞'.repeat(400) }]);
  });
});

describe('the filter', () => {
  it('isFavourite follows the latest mark', async () => {
    const [markedPost, unmarkedPost] = await saveTextPosts(services, 2);
    await setFavourite(database, markedPost.id, true);
    await setFavourite(database, unmarkedPost.id, true);

    await setFavourite(database, unmarkedPost.id, false);

    expect(await listIds({ isFavourite: true })).toEqual([markedPost.id]);
  });

  it("authorId matches that author's posts", async () => {
    const post = await saveRecord(services);
    await saveRecord(services, buildRecord({ author: buildAuthor({ handle: 'tomreed' }) }));

    expect(await listIds({ authorId: post.author.id })).toEqual([post.id]);
  });

  it.each([
    ['groupId', 'inside', 0],
    ['excludedGroupId', 'outside', 1],
  ])('%s matches the posts %s that group', async (filterName, _description, expectedIndex) => {
    const ids = getIds(await saveTextPosts(services, 2));
    const groupId = await createGroup(database, 'Bread', [ids[0]]);
    await createGroup(database, 'Everything', ids);

    expect(await listIds({ [filterName]: groupId })).toEqual([ids[expectedIndex]]);
  });

  it('hasMedia matches the thumbnail of a video that is not saved', async () => {
    const post = await saveRecord(services, buildRecord({ media: [buildVideo('a', [900])] }));

    expect(await listIds({ hasMedia: true })).toEqual([post.id]);
  });

  it('hasMedia does not match removed media', async () => {
    const post = await saveRecord(services, buildRecord({ media: [buildImage('a')] }));

    await deleteMedia(services, [post.id]);

    expect(await listIds({ hasMedia: true })).toEqual([]);
  });

  it('combines its conditions with AND', async () => {
    const savePostWith = async overrides =>
      (await saveRecord(services, buildRecord({ media: [buildImage('a')], ...overrides }))).id;
    const matchId = await savePostWith({});
    const noMediaId = await savePostWith({ media: [] });
    const noTermId = await savePostWith({ text: 'Soup' });
    const notFavouriteId = await savePostWith({});
    const ungroupedId = await savePostWith({});
    const commonIds = [matchId, noMediaId, noTermId];
    const groupId = await createGroup(database, 'Bread', [...commonIds, notFavouriteId]);
    await Promise.all([...commonIds, ungroupedId].map(id => setFavourite(database, id, true)));

    const filter = { groupId, isFavourite: true, hasMedia: true, searchTerms: ['BREAD'] };

    expect(await listIds(filter)).toEqual([matchId]);
  });
});

it('countFavourites counts only the marked posts', async () => {
  const [post] = await saveTextPosts(services, 2);

  await setFavourite(database, post.id, true);

  expect(await countFavourites(database)).toBe(1);
});
