import { buildPostUrl, ID_EPOCH_MS, IDS_PER_MS } from '../../src/api/postId';
import type { PostRecord } from '../../src/domain/postRecord';

type RecordFields = Pick<PostRecord, 'author' | 'text' | 'postedAt'> & Partial<PostRecord>;

/** Derives the id from `postedAt`, as X does, so each sample needs its own time. */
export function createRecord(fields: RecordFields): PostRecord {
  const postedAt = new Date(fields.postedAt);
  const elapsedMs = BigInt(postedAt.getTime() - ID_EPOCH_MS);
  const sourcePostId = String(elapsedMs * BigInt(IDS_PER_MS));
  return {
    sourcePostId,
    sourceUrl: buildPostUrl(fields.author.handle, sourcePostId),
    isTruncated: false,
    isTextOnly: false,
    media: [],
    quote: null,
    pollChoices: [],
    ...fields,
    postedAt: postedAt.toISOString(),
  };
}

/** Returns what the oEmbed fallback gives for the post of `record`. */
export function toTextOnlyRecord(record: PostRecord): PostRecord {
  return {
    ...record,
    author: { ...record.author, sourceAuthorId: null, iconUrls: [] },
    isTextOnly: true,
    media: [],
    quote: null,
    pollChoices: [],
  };
}
