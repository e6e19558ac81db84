import type { PostRecord } from '../../src/domain/postRecord';

const SNOWFLAKE_EPOCH_MS = 1_288_834_974_657;
const SNOWFLAKE_TIMESTAMP_FACTOR = 2n ** 22n;

type RecordFields = Pick<PostRecord, 'author' | 'text' | 'postedAt'> & Partial<PostRecord>;

/** Derives the id from `postedAt`, as X does, so each sample needs its own time. */
export function createRecord(fields: RecordFields): PostRecord {
  const postedAt = new Date(fields.postedAt);
  const elapsedMs = BigInt(postedAt.getTime() - SNOWFLAKE_EPOCH_MS);
  const sourcePostId = String(elapsedMs * SNOWFLAKE_TIMESTAMP_FACTOR);
  return {
    sourcePostId,
    sourceUrl: `https://x.com/${fields.author.handle}/status/${sourcePostId}`,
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
