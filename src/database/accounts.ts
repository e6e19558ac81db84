import { countRows, PAGE_SIZE } from './sql';
import type { PostAuthor } from '../domain/post';
import type { SqlExecutor } from '../services/database';

/** An author with the name, handle and icon of their most recently saved post. */
export interface Account extends PostAuthor {
  postCount: number;
}

const AUTHOR_TOTALS =
  'SELECT author_id, COUNT(*) AS post_count, MAX(sequence) AS last_sequence FROM posts';
const MOST_POSTS_FIRST = 'ORDER BY post_count DESC, last_sequence DESC';

/** A text-only post has no icon, so the icon comes from the latest post that has one. */
function selectAccounts(executor: SqlExecutor, totalsSql: string, parameters: (string | number)[]) {
  return executor.execute<Account>(
    `SELECT totals.author_id AS id, author_name AS name, author_handle AS handle,
       post_count AS postCount,
       (SELECT icon_file_name FROM posts AS iconPosts
        WHERE iconPosts.author_id = totals.author_id AND iconPosts.icon_file_name IS NOT NULL
        ORDER BY iconPosts.sequence DESC LIMIT 1) AS iconFileName
     FROM (${totalsSql}) AS totals JOIN posts ON posts.sequence = totals.last_sequence
     ${MOST_POSTS_FIRST}`,
    parameters,
  );
}

export function listAccounts(executor: SqlExecutor, offset: number): Promise<Account[]> {
  return selectAccounts(
    executor,
    `${AUTHOR_TOTALS} GROUP BY author_id ${MOST_POSTS_FIRST}
     LIMIT ${PAGE_SIZE} OFFSET CAST(? AS INTEGER)`,
    [offset],
  );
}

export async function findAccount(
  executor: SqlExecutor,
  authorId: string,
): Promise<Account | null> {
  const [account] = await selectAccounts(
    executor,
    `${AUTHOR_TOTALS} WHERE author_id = ? GROUP BY author_id`,
    [authorId],
  );
  return account ?? null;
}

export function countAccounts(executor: SqlExecutor): Promise<number> {
  return countRows(executor, 'authors');
}
