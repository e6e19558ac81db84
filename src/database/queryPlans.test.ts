import { listAccounts } from './accounts';
import { listCleanupMatches, listSelectableMatchIds, summarizeCleanupMatches } from './cleanup';
import { listGroupSummaries } from './groupLists';
import { listPosts } from './postLists';
import { getStorageTotals } from './storageUsage';
import { createTestServices } from '../../test/support/createTestServices';

const CLEANUP_FILTER = { notViewedDays: 30, hasVideo: true, minSizeMb: 10 };

let database;

beforeAll(async () => {
  ({ database } = await createTestServices());
});

/** Returns the steps of the first statement. Without ANALYZE they do not depend on the stored rows. */
async function explainQuery(runQuery) {
  const execute = jest.fn(database.execute);
  await runQuery({ execute });
  const [sql, parameters] = execute.mock.calls[0];
  const rows = await database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return rows.map(row => row.detail);
}

it.each([
  ['all posts', executor => listPosts(executor, {}, 100)],
  ['favourites', executor => listPosts(executor, { isFavourite: true }, 100)],
  ['an author', executor => listPosts(executor, { authorId: 'a' }, 100)],
  ['a group', executor => listPosts(executor, { groupId: 'a' }, 100)],
  ['a search', executor => listPosts(executor, { searchTerms: ['A'], hasMedia: true }, 100)],
  ['group covers', executor => listGroupSummaries(executor, 0)],
])('a page of %s neither scans nor sorts the posts', async (_name, runQuery) => {
  const steps = await explainQuery(runQuery);

  expect(steps.filter(step => /SCAN TABLE posts|TEMP B-TREE/.test(step))).toEqual([]);
});

it.each([
  ['accounts', executor => listAccounts(executor, 0)],
  ['storage totals', getStorageTotals],
  ['cleanup matches', executor => listCleanupMatches(executor, CLEANUP_FILTER, 0)],
  ['the cleanup summary', executor => summarizeCleanupMatches(executor, CLEANUP_FILTER)],
  ['"Select all"', executor => listSelectableMatchIds(executor, CLEANUP_FILTER)],
])('the query for %s scans an index instead of posts or media', async (_name, runQuery) => {
  const steps = await explainQuery(runQuery);

  expect(steps.filter(step => /SCAN TABLE (posts|media)/.test(step))).toEqual([
    expect.stringContaining('USING COVERING INDEX'),
  ]);
});
