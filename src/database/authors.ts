import { createPlaceholders, insertRow, updateRow } from './sql';
import type { AuthorRecord } from '../domain/postRecord';
import type { SqlExecutor } from '../services/database';
import { createId } from '../utils/createId';

async function findAuthorId(transaction: SqlExecutor, condition: string, value: string) {
  const [row] = await transaction.execute<{ id: string }>(
    `SELECT id FROM authors WHERE ${condition} ORDER BY rowid DESC LIMIT 1`,
    [value],
  );
  return row?.id;
}

async function insertAuthor(transaction: SqlExecutor, author: AuthorRecord): Promise<string> {
  const id = createId();
  await insertRow(transaction, 'authors', {
    id,
    source_author_id: author.sourceAuthorId,
    handle: author.handle,
  });
  return id;
}

/** Moves to `authorId` the posts that oEmbed stored under `handle` without a source id. */
async function mergeUnidentifiedAuthor(transaction: SqlExecutor, handle: string, authorId: string) {
  const unidentifiedId = await findAuthorId(
    transaction,
    'source_author_id IS NULL AND handle = ?',
    handle,
  );
  if (unidentifiedId !== undefined) {
    await transaction.execute('UPDATE posts SET author_id = ? WHERE author_id = ?', [
      authorId,
      unidentifiedId,
    ]);
    await deleteUnusedAuthors(transaction, [unidentifiedId]);
  }
}

/** Returns the id of the stored author, matched by source id or, for an oEmbed record, by handle. */
export async function upsertAuthor(
  transaction: SqlExecutor,
  author: AuthorRecord,
): Promise<string> {
  if (author.sourceAuthorId === null) {
    const authorId = await findAuthorId(transaction, 'handle = ?', author.handle);
    return authorId ?? insertAuthor(transaction, author);
  }
  const authorId =
    (await findAuthorId(transaction, 'source_author_id = ?', author.sourceAuthorId)) ??
    (await insertAuthor(transaction, author));
  await updateRow(transaction, 'authors', authorId, { handle: author.handle });
  await mergeUnidentifiedAuthor(transaction, author.handle, authorId);
  return authorId;
}

/** Deletes those of `authorIds` that have no post. */
export async function deleteUnusedAuthors(
  transaction: SqlExecutor,
  authorIds: string[],
): Promise<void> {
  await transaction.execute(
    `DELETE FROM authors WHERE id IN (${createPlaceholders(authorIds)})
     AND NOT EXISTS (SELECT 1 FROM posts WHERE posts.author_id = authors.id)`,
    authorIds,
  );
}
