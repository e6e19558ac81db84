import { commitPendingFiles, insertExpiredFiles } from './pendingFiles';
import { createPlaceholders, insertRow, updateRow } from './sql';
import type { DownloadedFile } from '../domain/downloadedFile';
import { getStoredFileNames, type MediaItem } from '../domain/post';
import type { SqlExecutor } from '../services/database';

interface MediaRow {
  id: string;
  post_id: string;
  kind: MediaItem['kind'];
  state: MediaItem['state'];
  file_name: string | null;
  bytes: number;
  thumbnail_file_name: string | null;
  thumbnail_bytes: number;
  width: number;
  height: number;
  is_gif: number;
  duration_ms: number | null;
  skip_reason: MediaItem['skipReason'];
  chosen_variant_url: string | null;
  variants_json: string;
  alt_text: string | null;
}

function toMediaItem(row: MediaRow): MediaItem {
  return {
    id: row.id,
    kind: row.kind,
    state: row.state,
    fileName: row.file_name,
    bytes: row.bytes,
    thumbnailFileName: row.thumbnail_file_name,
    thumbnailBytes: row.thumbnail_bytes,
    width: row.width,
    height: row.height,
    isGif: row.is_gif === 1,
    durationMs: row.duration_ms,
    skipReason: row.skip_reason,
    chosenVariantUrl: row.chosen_variant_url,
    variants: JSON.parse(row.variants_json),
    altText: row.alt_text,
  };
}

/** Returns each post's items in display order. A post without media has no entry. */
export async function getMediaByPostId(
  executor: SqlExecutor,
  postIds: string[],
): Promise<Map<string, MediaItem[]>> {
  const rows = await executor.execute<MediaRow>(
    `SELECT * FROM media WHERE post_id IN (${createPlaceholders(postIds)})
     ORDER BY post_id, position`,
    postIds,
  );
  const mediaByPostId = new Map<string, MediaItem[]>();
  for (const row of rows) {
    mediaByPostId.set(row.post_id, [...(mediaByPostId.get(row.post_id) ?? []), toMediaItem(row)]);
  }
  return mediaByPostId;
}

export async function insertMediaItems(
  transaction: SqlExecutor,
  postId: string,
  media: MediaItem[],
): Promise<void> {
  await commitPendingFiles(transaction, getStoredFileNames(media));
  for (const [position, item] of media.entries()) {
    await insertRow(transaction, 'media', {
      id: item.id,
      post_id: postId,
      position,
      kind: item.kind,
      state: item.state,
      file_name: item.fileName,
      bytes: item.bytes,
      thumbnail_file_name: item.thumbnailFileName,
      thumbnail_bytes: item.thumbnailBytes,
      width: item.width,
      height: item.height,
      is_gif: Number(item.isGif),
      duration_ms: item.durationMs,
      skip_reason: item.skipReason,
      chosen_variant_url: item.chosenVariantUrl,
      variants_json: JSON.stringify(item.variants),
      alt_text: item.altText,
    });
  }
}

export async function markVideoSaved(
  transaction: SqlExecutor,
  mediaId: string,
  file: DownloadedFile,
): Promise<void> {
  await commitPendingFiles(transaction, [file.fileName]);
  await updateRow(transaction, 'media', mediaId, {
    state: 'saved',
    file_name: file.fileName,
    bytes: file.bytes,
    chosen_variant_url: file.url,
    skip_reason: null,
  });
}

/** Marks the media of at most `BATCH_SIZE` posts as removed and journals the files for deletion. */
export async function markMediaRemoved(transaction: SqlExecutor, postIds: string[]): Promise<void> {
  const condition = `post_id IN (${createPlaceholders(postIds)})`;
  await insertExpiredFiles(
    transaction,
    `SELECT file_name FROM media WHERE ${condition}
     UNION ALL SELECT thumbnail_file_name FROM media WHERE ${condition}`,
    [...postIds, ...postIds],
  );
  await transaction.execute(
    `UPDATE media SET state = 'removed', file_name = NULL, bytes = 0,
       thumbnail_file_name = NULL, thumbnail_bytes = 0, skip_reason = NULL
     WHERE ${condition}`,
    postIds,
  );
}
