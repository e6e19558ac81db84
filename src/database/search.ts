import { listPosts, type PostFilter } from './postLists';
import { POST_TEXT } from './postRows';
import { createPlaceholders } from './sql';
import type { PostSummary } from '../domain/post';
import { createExcerpt } from '../domain/searchMatches';
import type { SqlExecutor } from '../services/database';

export interface SearchResult extends PostSummary {
  /** The terms that produced this result, for highlighting. */
  searchTerms: string[];
  /** The text around the first match in each field; null for a field without a match. */
  excerpts: Record<'text' | 'memo' | 'quote' | 'poll', string | null>;
}

/** Returns one page of `listPosts`, with the excerpts that show why each post matched. */
export async function searchPosts(
  executor: SqlExecutor,
  filter: PostFilter,
  beforeSequence: number | null,
): Promise<SearchResult[]> {
  const searchTerms = filter.searchTerms ?? [];
  const posts = await listPosts(executor, filter, beforeSequence);
  const postIds = posts.map(post => post.id);
  const textRows = await executor.execute<{ id: string; text: string; memo: string }>(
    `SELECT id, ${POST_TEXT} AS text, memo FROM posts WHERE id IN (${createPlaceholders(postIds)})`,
    postIds,
  );

  return posts.map(post => {
    const textRow = textRows.find(row => row.id === post.id);
    const excerpts = {
      text: createExcerpt(textRow?.text ?? '', searchTerms),
      memo: createExcerpt(textRow?.memo ?? '', searchTerms),
      quote: createExcerpt(post.quote?.text ?? '', searchTerms),
      poll: createExcerpt(post.pollChoices.map(choice => choice.label).join(' · '), searchTerms),
    };
    return { ...post, searchTerms, excerpts };
  });
}
