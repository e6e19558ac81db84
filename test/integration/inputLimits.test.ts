import { createGroup } from '../../src/database/groups';
import { setMemo, setPastedText } from '../../src/database/postEdits';
import { listPosts } from '../../src/database/postLists';
import {
  MAX_FULL_TEXT_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_SEARCH_QUERY_LENGTH,
} from '../../src/domain/limits';
import { parseSearchTerms } from '../../src/domain/searchText';
import { createTestServices } from '../support/createTestServices';
import { saveRecord } from '../support/saveRecord';

// The limits on link text, the post record and images are tested beside the code that applies them.

let database;
let post;

beforeEach(async () => {
  const services = await createTestServices();
  database = services.database;
  post = await saveRecord(services);
});

describe.each([
  ['a pasted full text', MAX_FULL_TEXT_LENGTH, text => setPastedText(database, post.id, text)],
  ['a memo', MAX_MEMO_LENGTH, text => setMemo(database, post.id, text)],
  ['a group name', MAX_GROUP_NAME_LENGTH, text => createGroup(database, text)],
])('%s', (_name, maxLength, storeText) => {
  it(`is stored with ${maxLength} code points`, async () => {
    await expect(storeText('🍞'.repeat(maxLength))).resolves.not.toThrow();
  });

  it.each([maxLength + 1, 10_000_000])('is refused with %i, naming the limit', async length => {
    await expect(storeText('a'.repeat(length))).rejects.toThrow(`at most ${maxLength} code points`);
  });
});

describe('a search query of the maximum length', () => {
  it('stays within the limits of SQLite when every character expands to several terms', async () => {
    // NFKC turns this ligature into four words.
    const searchTerms = parseSearchTerms('\uFDFA'.repeat(MAX_SEARCH_QUERY_LENGTH));

    expect(await listPosts(database, { searchTerms }, null)).toEqual([]);
  });
});
