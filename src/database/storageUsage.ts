import { BATCH_SIZE, createPlaceholders, selectRow } from './sql';
import type { SqlExecutor } from '../services/database';
import { splitIntoChunks } from '../utils/splitIntoChunks';

export interface StorageTotals {
  /** Images and author icons. */
  imageBytes: number;
  /** Videos and their thumbnails. */
  videoBytes: number;
}

export interface DeletionSize {
  /** Freed by deleting the posts' media. */
  mediaBytes: number;
  /** Freed by deleting the posts: their media, and the icons that no other post uses. */
  postBytes: number;
}

export function getStorageTotals(executor: SqlExecutor): Promise<StorageTotals> {
  return selectRow(
    executor,
    `SELECT
       TOTAL(CASE kind WHEN 'image' THEN bytes END) + (SELECT TOTAL(bytes) FROM icons) AS imageBytes,
       TOTAL(CASE kind WHEN 'video' THEN bytes + thumbnail_bytes END) AS videoBytes
     FROM media`,
  );
}

export function sumStorageTotals({ imageBytes, videoBytes }: StorageTotals): number {
  return imageBytes + videoBytes;
}

interface IconUsageRow {
  file_name: string;
  bytes: number;
  post_count: number;
  selected_post_count: number;
}

export async function sumMediaBytes(executor: SqlExecutor, postIds: string[]): Promise<number> {
  let totalBytes = 0;
  for (const batch of splitIntoChunks(postIds, BATCH_SIZE)) {
    const row = await selectRow<{ total_bytes: number }>(
      executor,
      `SELECT TOTAL(bytes + thumbnail_bytes) AS total_bytes FROM media
       WHERE post_id IN (${createPlaceholders(batch)})`,
      batch,
    );
    totalBytes += row.total_bytes;
  }
  return totalBytes;
}

function listIconUsage(executor: SqlExecutor, postIds: string[]): Promise<IconUsageRow[]> {
  return executor.execute(
    `SELECT file_name, bytes, COUNT(*) AS selected_post_count,
       (SELECT COUNT(*) FROM posts WHERE icon_file_name = icons.file_name) AS post_count
     FROM posts JOIN icons ON icons.file_name = posts.icon_file_name
     WHERE id IN (${createPlaceholders(postIds)}) GROUP BY file_name`,
    postIds,
  );
}

export async function getDeletionSize(
  executor: SqlExecutor,
  postIds: string[],
): Promise<DeletionSize> {
  const mediaBytes = await sumMediaBytes(executor, postIds);
  let iconBytes = 0;
  const selectedCountByIcon = new Map<string, number>();
  for (const batch of splitIntoChunks(postIds, BATCH_SIZE)) {
    for (const icon of await listIconUsage(executor, batch)) {
      const selectedCount =
        (selectedCountByIcon.get(icon.file_name) ?? 0) + icon.selected_post_count;
      selectedCountByIcon.set(icon.file_name, selectedCount);
      if (selectedCount === icon.post_count) {
        iconBytes += icon.bytes;
      }
    }
  }
  return { mediaBytes, postBytes: mediaBytes + iconBytes };
}
