import { type PostFilter, selectPostPage } from './postLists';
import { attachMedia, POST_PREVIEW_COLUMNS, POST_TEXT, type PostSummaryRow } from './postRows';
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
  const rows = await selectPostPage<PostSummaryRow & { full_text: string; memo: string }>(
    executor,
    `${POST_PREVIEW_COLUMNS}, ${POST_TEXT} AS full_text, memo`,
    filter,
    beforeSequence,
  );
  const posts = await attachMedia(executor, rows);

  return posts.map((post, index) => {
    const excerpts = {
      text: createExcerpt(rows[index]?.full_text ?? '', searchTerms),
      memo: createExcerpt(rows[index]?.memo ?? '', searchTerms),
      quote: createExcerpt(post.quote?.text ?? '', searchTerms),
      poll: createExcerpt(post.pollChoices.map(choice => choice.label).join(' · '), searchTerms),
    };
    return { ...post, searchTerms, excerpts };
  });
}
