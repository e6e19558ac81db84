import { getMediaByPostId } from './mediaItems';
import { POST_SUMMARY_COLUMNS, POST_TEXT, type PostSummaryRow, toPostSummary } from './postRows';
import type { Post } from '../domain/post';
import type { SqlExecutor } from '../services/database';

interface PostRow extends PostSummaryRow {
  source_post_id: string;
  source_url: string;
  fetched_text: string;
  has_pasted_text: number;
  memo: string;
  saved_at: number;
}

export async function findPost(executor: SqlExecutor, postId: string): Promise<Post | null> {
  const [row] = await executor.execute<PostRow>(
    `SELECT ${POST_SUMMARY_COLUMNS}, ${POST_TEXT} AS text, source_post_id, source_url,
       fetched_text, pasted_text IS NOT NULL AS has_pasted_text, memo, saved_at
     FROM posts WHERE id = ?`,
    [postId],
  );
  if (row === undefined) {
    return null;
  }
  const mediaByPostId = await getMediaByPostId(executor, [postId]);
  return {
    ...toPostSummary(row, mediaByPostId.get(postId)),
    sourcePostId: row.source_post_id,
    sourceUrl: row.source_url,
    fetchedText: row.fetched_text,
    hasPastedText: row.has_pasted_text === 1,
    memo: row.memo,
    savedAt: row.saved_at,
  };
}

/** For a post that must exist. */
export async function getPost(executor: SqlExecutor, postId: string): Promise<Post> {
  const post = await findPost(executor, postId);
  if (post === null) {
    throw new Error(`No post has the id ${postId}`);
  }
  return post;
}

export async function findPostIdBySourceId(
  executor: SqlExecutor,
  sourcePostId: string,
): Promise<string | null> {
  const [row] = await executor.execute<{ id: string }>(
    'SELECT id FROM posts WHERE source_post_id = ?',
    [sourcePostId],
  );
  return row?.id ?? null;
}
