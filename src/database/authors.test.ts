import { getPost } from './postReads';
import { countRows } from './sql';
import { createTestServices } from '../../test/support/createTestServices';
import { buildAuthor, buildRecord } from '../../test/support/records';
import { saveRecord } from '../../test/support/saveRecord';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Saves one post per author, and returns each post's author as stored after the last save. */
async function saveAuthors(...authors) {
  const postIds = [];
  for (const [sourceAuthorId, handle] of authors) {
    const author = buildAuthor({ sourceAuthorId, handle });
    postIds.push((await saveRecord(services, buildRecord({ author }))).id);
  }
  return Promise.all(
    postIds.map(async postId => (await getPost(services.database, postId)).author),
  );
}

describe('the authors of saved posts', () => {
  it.each([
    ['the same id and another handle', ['1', 'mika'], ['1', 'mika_bakes']],
    ['an id first and then only the handle', ['1', 'mika'], [null, 'MIKA']],
    ['only the handle first and then an id', [null, 'MIKA'], ['1', 'mika']],
    ['only the handle both times', [null, 'mika'], [null, 'mika']],
  ])('are one account with %s', async (_description, firstAuthor, secondAuthor) => {
    const [first, second] = await saveAuthors(firstAuthor, secondAuthor);

    expect(first.id).toBe(second.id);
    expect(await countRows(services.database, 'authors')).toBe(1);
  });

  it('are one account when a later id links a new handle to the old one', async () => {
    await saveAuthors(['1', 'old_name'], [null, 'new_name'], ['1', 'new_name']);

    expect(await countRows(services.database, 'authors')).toBe(1);
  });

  it('are two accounts when a handle has passed to another id', async () => {
    const [first, second] = await saveAuthors(['1', 'mika'], ['2', 'mika']);

    expect(first.id).not.toBe(second.id);
  });

  it('keep the handle that each post was saved with', async () => {
    const authors = await saveAuthors(['1', 'old_name'], ['1', 'new_name']);

    expect(authors.map(author => author.handle)).toEqual(['old_name', 'new_name']);
  });
});
