import type { MediaRecord } from '../../../src/domain/postRecord';
import { buildPostSearchText } from '../../../src/domain/postSearchText';
import type { SqlValue } from '../../../src/services/database';
import { createId } from '../../../src/utils/createId';
import { parseSampleUrl, type SampleFileName } from '../sampleMedia';
import type { GeneratedAuthor, GeneratedPost } from './generatePost';

const ICON_BYTES = 9_000;
const THUMBNAIL_BYTES = 120_000;
const SAVED_VARIANT_HEIGHT = 720;

export type Row = Record<string, SqlValue>;

/** The rows to insert, by table in foreign-key order, and the files that they refer to. */
export function createLibraryRows() {
  const tables: Record<'authors' | 'icons' | 'posts' | 'media' | 'group_memberships', Row[]> = {
    authors: [],
    icons: [],
    posts: [],
    media: [],
    group_memberships: [],
  };
  const files = new Map<string, SampleFileName>();
  const authorColumnsByAuthor = new Map<GeneratedAuthor, Row>();

  function addFile(sampleFileName: SampleFileName): string {
    const fileName = `${createId()}.${sampleFileName.split('.').at(-1)}`;
    files.set(fileName, sampleFileName);
    return fileName;
  }

  function addAuthor(author: GeneratedAuthor): Row {
    const { sourceAuthorId, handle, name, iconUrls } = author.record;
    const id = createId();
    const iconFileName = addFile(author.icon);
    tables.authors.push({ id, source_author_id: sourceAuthorId, handle });
    // The fragment gives each author its own icon row, although they share eight pictures.
    tables.icons.push({
      file_name: iconFileName,
      url: `${iconUrls[0]}#${handle}`,
      bytes: ICON_BYTES,
    });
    return {
      author_id: id,
      author_handle: handle,
      author_name: name,
      icon_file_name: iconFileName,
    };
  }

  function addMedia(postId: string, media: MediaRecord, position: number) {
    const video = media.kind === 'video' ? media : null;
    const variant = video?.variants.find(({ height }) => height === SAVED_VARIANT_HEIGHT);
    const download = parseSampleUrl((media.kind === 'image' ? media.urls[0] : variant?.url)!);
    tables.media.push({
      id: createId(),
      post_id: postId,
      position,
      kind: media.kind,
      state: 'saved',
      file_name: addFile(download.fileName),
      bytes: download.reportedBytes!,
      thumbnail_file_name: video && addFile(parseSampleUrl(video.thumbnailUrl).fileName),
      thumbnail_bytes: video ? THUMBNAIL_BYTES : 0,
      width: media.width,
      height: media.height,
      is_gif: 0,
      duration_ms: video?.durationMs ?? null,
      chosen_variant_url: variant?.url ?? null,
      variants_json: JSON.stringify(video?.variants ?? []),
      alt_text: media.altText,
    });
  }

  /** Returns the new post's id. */
  function addPost(author: GeneratedAuthor, post: GeneratedPost, timeColumns: Row): string {
    const { record, memo, isFavourite } = post;
    const authorColumns = authorColumnsByAuthor.get(author) ?? addAuthor(author);
    authorColumnsByAuthor.set(author, authorColumns);
    const id = createId();
    tables.posts.push({
      id,
      source_post_id: record.sourcePostId,
      source_url: record.sourceUrl,
      ...authorColumns,
      ...timeColumns,
      posted_at: record.postedAt,
      is_favourite: Number(isFavourite),
      is_truncated: 0,
      is_text_only: 0,
      search_text: buildPostSearchText({ ...record, memo }),
      quote_json: JSON.stringify(record.quote),
      poll_choices_json: JSON.stringify(record.pollChoices),
      memo,
      fetched_text: record.text,
    });
    record.media.forEach((media, position) => addMedia(id, media, position));
    return id;
  }

  return { tables, files, addPost };
}
