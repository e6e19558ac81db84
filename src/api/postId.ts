/** Ids above this one, assigned since November 2010, contain their creation time. */
const LAST_SEQUENTIAL_ID = 29_700_859_247;
export const ID_EPOCH_MS = 1_288_834_974_657;
export const IDS_PER_MS = 2 ** 22;

/** `handle` is optional because X resolves a post by its id alone. */
export function buildPostUrl(handle: string | null, postId: string): string {
  return `https://x.com/${handle ?? 'i'}/status/${postId}`;
}

/** Returns the creation time as ISO 8601, or null when `postId` is too old to contain it. */
export function getPostedAtFromId(postId: string): string | null {
  if (Number(postId) <= LAST_SEQUENTIAL_ID) {
    return null;
  }
  const elapsedMs = Number(BigInt(postId) / BigInt(IDS_PER_MS));
  return new Date(ID_EPOCH_MS + elapsedMs).toISOString();
}
