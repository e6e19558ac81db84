export const BYTES_PER_MB = 1_000_000;

export const MAX_VIDEO_BYTES = 500 * BYTES_PER_MB;
export const MAX_IMAGE_BYTES = 100 * BYTES_PER_MB;
export const MAX_POST_RESPONSE_BYTES = 2 * BYTES_PER_MB;

/** Free space that a video download must leave on the device. */
export const RESERVED_FREE_BYTES = 200 * BYTES_PER_MB;

/** Total time allowed for fetching a post record, including the fallback request. */
export const FETCH_TIMEOUT_MS = 20_000;

/** Time that a download may go without receiving a byte. */
export const DOWNLOAD_IDLE_TIMEOUT_MS = 20_000;

// Text lengths count Unicode code points.
export const MAX_LINK_TEXT_LENGTH = 10_000;
export const MAX_FULL_TEXT_LENGTH = 100_000;
export const MAX_SEARCH_QUERY_LENGTH = 200;
export const MAX_MEMO_LENGTH = 2_000;
export const MAX_GROUP_NAME_LENGTH = 40;
