import type { MediaItem, PostSummary } from '../domain/post';

export interface PostSummaryRow {
  id: string;
  sequence: number;
  author_id: string;
  author_handle: string;
  author_name: string;
  icon_file_name: string | null;
  text: string;
  posted_at: string;
  is_partial: number;
  is_text_only: number;
  is_favourite: number;
  has_memo: number;
  quote_json: string;
  poll_choices_json: string;
}

/** The SQL expression for the text that the app shows. */
export const POST_TEXT = 'COALESCE(pasted_text, fetched_text)';

/** Every column of `PostSummaryRow` except `text`, which a query selects whole or as a preview. */
export const POST_SUMMARY_COLUMNS = `id, sequence, author_id, author_handle, author_name,
  icon_file_name, posted_at, is_text_only, is_favourite, quote_json, poll_choices_json,
  is_truncated AND pasted_text IS NULL AS is_partial, memo <> '' AS has_memo`;

export function toPostSummary(row: PostSummaryRow, media: MediaItem[] = []): PostSummary {
  return {
    id: row.id,
    sequence: row.sequence,
    author: {
      id: row.author_id,
      handle: row.author_handle,
      name: row.author_name,
      iconFileName: row.icon_file_name,
    },
    text: row.text,
    postedAt: row.posted_at,
    isPartial: row.is_partial === 1,
    isTextOnly: row.is_text_only === 1,
    isFavourite: row.is_favourite === 1,
    hasMemo: row.has_memo === 1,
    quote: JSON.parse(row.quote_json),
    pollChoices: JSON.parse(row.poll_choices_json),
    media,
  };
}
