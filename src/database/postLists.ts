import { attachMedia, POST_PREVIEW_COLUMNS, type PostSummaryRow } from './postRows';
import { countRows, PAGE_SIZE } from './sql';
import type { PostSummary } from '../domain/post';
import type { SqlExecutor, SqlValue } from '../services/database';

/** The conditions combine with AND. */
export interface PostFilter {
  isFavourite?: boolean;
  authorId?: string;
  groupId?: string;
  excludedGroupId?: string;
  /** Matches posts with a stored image, video or thumbnail. */
  hasMedia?: boolean;
  /** Terms from `parseSearchTerms`. */
  searchTerms?: string[];
}

/**
 * Matches the posts of the group whose id the SQL expression `groupIdSql` gives. Selecting them by
 * `sequence` lets SQLite visit them newest first and stop at the LIMIT, instead of sorting them all.
 */
export function buildGroupCondition(groupIdSql: string): string {
  return `sequence IN (SELECT members.sequence
    FROM group_memberships JOIN posts AS members ON members.id = post_id
    WHERE group_id = ${groupIdSql})`;
}

function buildWhereClause(filter: PostFilter, beforeSequence: number | null) {
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];
  const addCondition = (condition: string, ...values: SqlValue[]) => {
    conditions.push(condition);
    parameters.push(...values);
  };

  if (beforeSequence !== null) {
    addCondition('sequence < CAST(? AS INTEGER)', beforeSequence);
  }
  if (filter.isFavourite) {
    addCondition('is_favourite = 1');
  }
  if (filter.authorId !== undefined) {
    addCondition('author_id = ?', filter.authorId);
  }
  if (filter.groupId !== undefined) {
    addCondition(buildGroupCondition('?'), filter.groupId);
  }
  if (filter.excludedGroupId !== undefined) {
    addCondition(
      'NOT EXISTS (SELECT 1 FROM group_memberships WHERE group_id = ? AND post_id = posts.id)',
      filter.excludedGroupId,
    );
  }
  for (const term of filter.searchTerms ?? []) {
    addCondition('instr(search_text, ?) > 0', term);
  }
  if (filter.hasMedia) {
    addCondition(
      'EXISTS (SELECT 1 FROM media WHERE post_id = posts.id AND bytes + thumbnail_bytes > 0)',
    );
  }
  return { sql: conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '', parameters };
}

/** Selects `columns` for the page of `listPosts`. `columns` becomes SQL, so it must be a literal. */
export function selectPostPage<Row>(
  executor: SqlExecutor,
  columns: string,
  filter: PostFilter,
  beforeSequence: number | null,
): Promise<Row[]> {
  const whereClause = buildWhereClause(filter, beforeSequence);
  return executor.execute(
    `SELECT ${columns} FROM posts ${whereClause.sql} ORDER BY sequence DESC LIMIT ${PAGE_SIZE}`,
    whereClause.parameters,
  );
}

/** Returns one page, newest saved first. `beforeSequence` is the last row's `sequence`, or null. */
export async function listPosts(
  executor: SqlExecutor,
  filter: PostFilter,
  beforeSequence: number | null,
): Promise<PostSummary[]> {
  const rows = await selectPostPage<PostSummaryRow>(
    executor,
    POST_PREVIEW_COLUMNS,
    filter,
    beforeSequence,
  );
  return attachMedia(executor, rows);
}

export function countFavourites(executor: SqlExecutor): Promise<number> {
  return countRows(executor, 'posts WHERE is_favourite = 1');
}
