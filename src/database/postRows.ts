import { getMediaByPostId } from './mediaItems';
import type { MediaItem, PostSummary } from '../domain/post';
import type { SqlExecutor } from '../services/database';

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

/** More characters than three lines hold on a tablet. */
const PREVIEW_LENGTH = 400;

export const POST_PREVIEW_COLUMNS = `${POST_SUMMARY_COLUMNS},
  substr(${POST_TEXT}, 1, ${PREVIEW_LENGTH}) AS text`;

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

/** Converts a page of rows, reading the media of all of them with one query. */
export async function attachMedia(
  executor: SqlExecutor,
  rows: PostSummaryRow[],
): Promise<PostSummary[]> {
  const mediaByPostId = await getMediaByPostId(
    executor,
    rows.map(row => row.id),
  );
  return rows.map(row => toPostSummary(row, mediaByPostId.get(row.id)));
}
