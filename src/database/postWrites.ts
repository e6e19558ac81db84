import { deleteUnusedAuthors, upsertAuthor } from './authors';
import { deleteUnusedIcons, upsertIcon } from './icons';
import { insertMediaItems, markMediaRemoved } from './mediaItems';
import { refreshSearchText } from './postEdits';
import { createPlaceholders, insertRow, updateRow } from './sql';
import type { DownloadedFile } from '../domain/downloadedFile';
import type { MediaItem, Post } from '../domain/post';
import type { PostRecord } from '../domain/postRecord';
import type { SqlExecutor } from '../services/database';
import { createId } from '../utils/createId';

/** A record with its downloaded files, which are still pending. */
export interface PostContent {
  record: PostRecord;
  icon: DownloadedFile | null;
  media: MediaItem[];
}

/** Stores the author and icon, and returns the `posts` columns that come from the source. */
async function prepareSourceColumns(transaction: SqlExecutor, { record, icon }: PostContent) {
  return {
    source_post_id: record.sourcePostId,
    source_url: record.sourceUrl,
    author_id: await upsertAuthor(transaction, record.author),
    author_handle: record.author.handle,
    author_name: record.author.name,
    icon_file_name: icon === null ? null : await upsertIcon(transaction, icon),
    posted_at: record.postedAt,
    is_truncated: Number(record.isTruncated),
    is_text_only: Number(record.isTextOnly),
    quote_json: JSON.stringify(record.quote),
    poll_choices_json: JSON.stringify(record.pollChoices),
    fetched_text: record.text,
  };
}

/** Returns the new post's id. */
export async function insertPost(transaction: SqlExecutor, content: PostContent): Promise<string> {
  const id = createId();
  const sourceColumns = await prepareSourceColumns(transaction, content);
  await insertRow(transaction, 'posts', { id, saved_at: Date.now(), ...sourceColumns });
  await insertMediaItems(transaction, id, content.media);
  await refreshSearchText(transaction, id);
  return id;
}

/** Fills in a text-only post. Its memo, groups, favourite and pasted text are kept. */
export async function completeTextOnlyPost(
  transaction: SqlExecutor,
  post: Post,
  content: PostContent,
): Promise<void> {
  await updateRow(transaction, 'posts', post.id, await prepareSourceColumns(transaction, content));
  await insertMediaItems(transaction, post.id, content.media);
  await refreshSearchText(transaction, post.id);
  await deleteUnusedAuthors(transaction, [post.author.id]);
  if (post.author.iconFileName !== null) {
    await deleteUnusedIcons(transaction, [post.author.iconFileName]);
  }
}

/** Deletes at most `BATCH_SIZE` posts with their unused authors and icons, and journals the files. */
export async function deletePostRows(transaction: SqlExecutor, postIds: string[]): Promise<void> {
  const posts = `FROM posts WHERE id IN (${createPlaceholders(postIds)})`;
  const rows = await transaction.execute<{ author_id: string; icon_file_name: string | null }>(
    `SELECT DISTINCT author_id, icon_file_name ${posts}`,
    postIds,
  );
  await markMediaRemoved(transaction, postIds);
  await transaction.execute(`DELETE ${posts}`, postIds);
  await deleteUnusedAuthors(
    transaction,
    rows.map(row => row.author_id),
  );
  await deleteUnusedIcons(
    transaction,
    rows.map(row => row.icon_file_name).filter(fileName => fileName !== null),
  );
}
