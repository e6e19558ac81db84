import { attachMedia, POST_PREVIEW_COLUMNS, type PostSummaryRow } from './postRows';
import { PAGE_SIZE, selectRow } from './sql';
import { BYTES_PER_MB } from '../domain/limits';
import type { PostSummary } from '../domain/post';
import type { SqlExecutor } from '../services/database';
import { MS_PER_DAY } from '../utils/time';

/** The conditions combine with AND. */
export interface CleanupFilter {
  /** A post that was never opened counts from the time it was saved. */
  notViewedDays?: number;
  /** Matches posts with a stored video file. */
  hasVideo?: boolean;
  /** Matches posts whose media is larger than this in total. */
  minSizeMb?: number;
}

export interface CleanupMatch extends PostSummary {
  lastViewedAt: number | null;
}

export interface CleanupSummary {
  postCount: number;
  favouriteCount: number;
  bytes: number;
}

const LARGEST_FIRST = 'ORDER BY size DESC, match_sequence DESC';

function buildMatchQuery({ notViewedDays, hasVideo, minSizeMb }: CleanupFilter) {
  const postConditions = ['1'];
  const mediaConditions = ['1'];
  const parameters: number[] = [];
  // Android binds SELECT parameters as text, so a comparison with an expression needs the cast.
  if (notViewedDays !== undefined) {
    postConditions.push('COALESCE(last_viewed_at, saved_at) <= CAST(? AS INTEGER)');
    parameters.push(Date.now() - notViewedDays * MS_PER_DAY);
  }
  if (hasVideo) {
    mediaConditions.push("MAX(kind = 'video' AND state = 'saved')");
  }
  if (minSizeMb !== undefined) {
    mediaConditions.push('size > CAST(? AS INTEGER)');
    parameters.push(minSizeMb * BYTES_PER_MB);
  }
  // Without INDEXED BY, recent SQLite versions may take the index of `id` and read every table row.
  const sql = `SELECT sequence AS match_sequence, posts.id AS match_id,
      is_favourite AS is_favourite_match, TOTAL(bytes + thumbnail_bytes) AS size
    FROM posts INDEXED BY posts_for_cleanup LEFT JOIN media ON post_id = posts.id
    WHERE ${postConditions.join(' AND ')}
    GROUP BY posts.id HAVING ${mediaConditions.join(' AND ')}`;
  return { sql, parameters };
}

export function summarizeCleanupMatches(
  executor: SqlExecutor,
  filter: CleanupFilter,
): Promise<CleanupSummary> {
  const { sql, parameters } = buildMatchQuery(filter);
  return selectRow(
    executor,
    `SELECT COUNT(*) AS postCount, TOTAL(is_favourite_match) AS favouriteCount, TOTAL(size) AS bytes
     FROM (${sql})`,
    parameters,
  );
}

/** Returns one page, largest first. */
export async function listCleanupMatches(
  executor: SqlExecutor,
  filter: CleanupFilter,
  offset: number,
): Promise<CleanupMatch[]> {
  const { sql, parameters } = buildMatchQuery(filter);
  const rows = await executor.execute<PostSummaryRow & { last_viewed_at: number | null }>(
    `SELECT ${POST_PREVIEW_COLUMNS}, last_viewed_at
     FROM (${sql} ${LARGEST_FIRST} LIMIT ${PAGE_SIZE} OFFSET CAST(? AS INTEGER))
     JOIN posts ON sequence = match_sequence ${LARGEST_FIRST}`,
    [...parameters, offset],
  );
  const posts = await attachMedia(executor, rows);
  return posts.map((post, index) => ({
    ...post,
    lastViewedAt: rows[index]?.last_viewed_at ?? null,
  }));
}

/** Returns the ids for "Select all": every match except favourites. */
export async function listSelectableMatchIds(
  executor: SqlExecutor,
  filter: CleanupFilter,
): Promise<string[]> {
  const { sql, parameters } = buildMatchQuery(filter);
  const rows = await executor.execute<{ match_id: string }>(
    `SELECT match_id FROM (${sql}) WHERE is_favourite_match = 0`,
    parameters,
  );
  return rows.map(row => row.match_id);
}
