import { findPost } from './postReads';
import { updateRow } from './sql';
import { MAX_FULL_TEXT_LENGTH, MAX_MEMO_LENGTH } from '../domain/limits';
import { buildPostSearchText } from '../domain/postSearchText';
import type { Database, SqlExecutor } from '../services/database';
import { exceedsCodePoints } from '../utils/codePoints';

/** Must follow every change to a searchable column, in the same transaction. */
export async function refreshSearchText(transaction: SqlExecutor, postId: string): Promise<void> {
  const post = await findPost(transaction, postId);
  if (post !== null) {
    await updateRow(transaction, 'posts', postId, { search_text: buildPostSearchText(post) });
  }
}

async function setSearchableColumn(
  database: Database,
  postId: string,
  { column, value, maxLength }: { column: string; value: string; maxLength: number },
): Promise<void> {
  if (exceedsCodePoints(value, maxLength)) {
    throw new RangeError(`${column} must have at most ${maxLength} code points`);
  }
  await database.runTransaction(async transaction => {
    await updateRow(transaction, 'posts', postId, { [column]: value });
    await refreshSearchText(transaction, postId);
  });
}

export function setMemo(database: Database, postId: string, memo: string): Promise<void> {
  return setSearchableColumn(database, postId, {
    column: 'memo',
    value: memo,
    maxLength: MAX_MEMO_LENGTH,
  });
}

/** The fetched text is kept, so that a later paste can be compared with it. */
export function setPastedText(database: Database, postId: string, text: string): Promise<void> {
  return setSearchableColumn(database, postId, {
    column: 'pasted_text',
    value: text.trim(),
    maxLength: MAX_FULL_TEXT_LENGTH,
  });
}

export function setFavourite(executor: SqlExecutor, postId: string, isFavourite: boolean) {
  return updateRow(executor, 'posts', postId, { is_favourite: Number(isFavourite) });
}

export function markPostViewed(executor: SqlExecutor, postId: string) {
  return updateRow(executor, 'posts', postId, { last_viewed_at: Date.now() });
}
