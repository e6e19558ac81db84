export interface PostLink {
  /** Null when the link names no account. X ignores it, so it may also be wrong. */
  handle: string | null;
  postId: string;
}

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const FULL_WIDTH_CHARACTERS = /[！-～]/g;
const FULL_WIDTH_OFFSET = 'Ａ'.charCodeAt(0) - 'A'.charCodeAt(0);

/** A whole word or URL, so that a post link inside another site's URL is not a candidate. */
const CANDIDATES = /(?:https?:\/\/[^\s/]*)?[\w.:/?#!=&%@~+…-]+/gi;

/** Text that touches the link, then an optional scheme, the host, an optional port and the path. */
const URL_PARTS = /^(?:[^/]*https?:\/+|[^/]*[:?!…]|[.=+~-]*)(\w[\w.-]*)(?::\d+)?\/(?:#!\/)?(.*)/i;

const X_HOST = /^(?:www\.|mobile\.|m\.)?(?:x|twitter)\.com$/i;
/** Link-preview services that mirror X's paths. They are never contacted. */
const MIRROR_HOST = /^(?:\w+\.)?(?:fxtwitter|vxtwitter|fixupx|fixvx|twittpr)\.com$/i;

/** Each pattern captures the handle (possibly empty), the id and the rest of the path. */
const POST_PATHS = [
  /^(?:i\/web\/|i\/|@?(\w+)\/)?status(?:es)?\/(\d+)(.*)/i,
  /^(?!i\/)(\w+)\/article\/(\d+)(.*)/i,
  /^i\/bookmarks()\?(?:.*&)?post_id=(\d+)(.*)/i,
];

/** 2^63 - 1. */
const MAX_POST_ID = '9223372036854775807';

/**
 * Returns the first post link in `text`, or null. React Native's `URL` reports wrong hosts, so the
 * link is matched with anchored patterns.
 */
export function parsePostUrl(text: string): PostLink | null {
  for (const candidate of normalizeCharacters(text).match(CANDIDATES) ?? []) {
    const [, host = '', path = ''] = URL_PARTS.exec(candidate) ?? [];
    const link = X_HOST.test(host) || MIRROR_HOST.test(host) ? parsePostPath(path) : null;
    if (link) {
      return link;
    }
  }
  return null;
}

/** NFKC is unsuitable here: it would append a following "²" or "①" to the id. */
function normalizeCharacters(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_CHARACTERS, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
}

function parsePostPath(path: string): PostLink | null {
  const match = POST_PATHS.map(pattern => pattern.exec(path)).find(Boolean);
  const [, handle, digits = '', suffix = ''] = match ?? [];
  const postId = digits.replace(/^0+/, '');

  // X displays long links as "x.com/a/status/1683…". The remaining digits identify another post.
  const isShortened = suffix.startsWith('…') && postId.length < MAX_POST_ID.length;
  if (!isInIdRange(postId) || isShortened || /^[a-z]/i.test(suffix)) {
    return null;
  }
  return { handle: handle || null, postId };
}

function isInIdRange(postId: string): boolean {
  return (
    postId !== '' &&
    postId.length <= MAX_POST_ID.length &&
    postId.padStart(MAX_POST_ID.length, '0') <= MAX_POST_ID
  );
}
