import type { Post } from './post';
import { normalizeSearchText } from './searchText';

type SearchablePost = Pick<Post, 'text' | 'memo' | 'quote' | 'pollChoices'> & {
  author: { name: string; handle: string };
};

/** Builds the search column. Terms contain no whitespace, so none can match across two fields. */
export function buildPostSearchText(post: SearchablePost): string {
  const fields = [
    post.author.name,
    post.author.handle,
    post.text,
    post.quote?.text ?? '',
    ...post.pollChoices.map(choice => choice.label),
    post.memo,
  ];
  return normalizeSearchText(fields.join('\n'));
}
