import { listGroupIdsOfPost, listGroups } from './groupLists';
import {
  addPostsToGroup,
  createGroup,
  deleteGroup,
  removePostFromGroup,
  renameGroup,
} from './groups';
import { findPost } from './postReads';
import { createTestServices } from '../../test/support/createTestServices';
import { saveRecord } from '../../test/support/saveRecord';

let database;
let post;

beforeEach(async () => {
  const services = await createTestServices();
  database = services.database;
  post = await saveRecord(services);
});

const createGroups = names => Promise.all(names.map(name => createGroup(database, name)));
const listNames = async () => (await listGroups(database)).map(group => group.name);

describe('a group name', () => {
  it.each([
    ['case', 'Recipes', 'RECIPES'],
    ['width', 'レシピ', 'ﾚｼﾋﾟ'],
    ['spacing', 'Rye bread', ' Rye  bread '],
  ])('is a duplicate when it differs only in %s', async (_difference, name, similarName) => {
    await createGroup(database, name);

    await expect(createGroup(database, similarName)).rejects.toMatchObject({
      kind: 'DuplicateName',
    });
  });

  it('cannot be changed to that of another group', async () => {
    const [groupId] = await createGroups(['Bread', 'Soup']);

    await expect(renameGroup(database, groupId, 'soup')).rejects.toMatchObject({
      kind: 'DuplicateName',
    });
  });

  it('can be changed in case alone', async () => {
    const groupId = await createGroup(database, 'bread');

    await renameGroup(database, groupId, 'Bread');

    expect(await listNames()).toEqual(['Bread']);
  });

  it('is free again after a rename', async () => {
    await renameGroup(database, await createGroup(database, 'Soup'), 'Stew');

    await createGroup(database, 'Soup');

    expect(await listNames()).toEqual(['Stew', 'Soup']);
  });
});

describe('the free limit of 3 groups', () => {
  it('admits one of two simultaneous creations for the last slot', async () => {
    await createGroups(['A', 'B']);

    const results = await Promise.allSettled(['C', 'D'].map(name => createGroup(database, name)));

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { kind: 'QuotaFull' } }]);
    expect(await listNames()).toEqual(['A', 'B', 'C']);
  });

  it('does not prevent a rename', async () => {
    const [groupId] = await createGroups(['A', 'B', 'C']);

    await renameGroup(database, groupId, 'D');

    expect(await listNames()).toEqual(['D', 'B', 'C']);
  });

  it('regains the slot of a deleted group', async () => {
    const [groupId] = await createGroups(['A', 'B', 'C']);
    await deleteGroup(database, groupId);

    await createGroup(database, 'D');

    expect(await listNames()).toEqual(['B', 'C', 'D']);
  });
});

describe('a post', () => {
  it('stays in its other groups when it is removed from one', async () => {
    const breadId = await createGroup(database, 'Bread', [post.id]);
    const soupId = await createGroup(database, 'Soup', [post.id]);

    await removePostFromGroup(database, soupId, post.id);

    expect(await listGroupIdsOfPost(database, post.id)).toEqual([breadId]);
  });

  it('is in a group once when it is added twice', async () => {
    const groupId = await createGroup(database, 'Bread', [post.id]);

    await addPostsToGroup(database, groupId, [post.id]);

    expect(await listGroupIdsOfPost(database, post.id)).toEqual([groupId]);
  });

  it('is added from a selection with over 999 ids of deleted posts', async () => {
    const groupId = await createGroup(database, 'Bread');
    const deletedIds = Array.from({ length: 1_000 }, (_, index) => `deleted-${index}`);

    await addPostsToGroup(database, groupId, [...deletedIds, post.id]);

    expect(await listGroupIdsOfPost(database, post.id)).toEqual([groupId]);
  });

  it('loses only its membership when its group is deleted', async () => {
    await deleteGroup(database, await createGroup(database, 'Bread', [post.id]));

    expect(await findPost(database, post.id)).toEqual(post);
    expect(await listGroupIdsOfPost(database, post.id)).toEqual([]);
  });
});
