import type { PostSummary } from '../../domain/post';
import { removeUrlSchemes } from '../../utils/links';

/** Ends a partial text with an ellipsis, which X's own cut lacks. */
export function getDisplayText({ text, isPartial }: Pick<PostSummary, 'text' | 'isPartial'>) {
  return isPartial && !text.endsWith('…') ? `${text}…` : text;
}

/** The text of a row: no blank lines, and never empty. */
export function getPreviewText(post: PostSummary): string {
  const text = post.text === '' ? (post.quote?.text ?? '') : getDisplayText(post);
  return removeUrlSchemes(text).replace(/\n\s*\n/g, '\n') || 'No text';
}
