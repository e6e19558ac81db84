import type { PostRecord } from '../domain/postRecord';

export interface PostSource {
  /** Rejects with a `SaveError`. `handle` comes from the link, so it may be absent or wrong. */
  fetch(handle: string | null, sourcePostId: string, signal?: AbortSignal): Promise<PostRecord>;
}
