import * as v from 'valibot';

import { parseEmbedPost } from './embedPost';
import { createStatusError, parseJsonBody } from './responses';
import { nullIfInvalid } from './schemas';
import type { PostRecord } from '../domain/postRecord';
import { SaveError, type SaveErrorKind } from '../domain/saveError';
import type { HttpResponse } from '../services/httpClient';

const TombstoneSchema = v.object({
  __typename: v.literal('TweetTombstone'),
  tombstone: nullIfInvalid(v.object({ text: v.object({ text: v.string() }) })),
});

/** `lang=en` is required because tombstones are classified by their English text. */
export function buildEmbedUrl(postId: string): string {
  // The endpoint expects the precision loss of the conversion to a double.
  const token = ((Number(postId) / 1e15) * Math.PI).toString(36).replace(/[0.]/g, '');
  return `https://cdn.syndication.twimg.com/tweet-result?id=${postId}&lang=en&token=${token}`;
}

/** Returns the post, or throws a `SaveError` that gives the reason why there is none. */
export function parseEmbedResponse({ status, body }: HttpResponse): PostRecord {
  if (status !== 200) {
    throw createStatusError('embed', status);
  }
  const json = parseJsonBody(body);
  const tombstoneResult = v.safeParse(TombstoneSchema, json);
  if (tombstoneResult.success) {
    const notice = tombstoneResult.output.tombstone?.text.text ?? '';
    throw new SaveError(classifyTombstone(notice), `The response is a tombstone: "${notice}"`);
  }
  return parseEmbedPost(json);
}

function classifyTombstone(notice: string): SaveErrorKind {
  if (/limits who can view/i.test(notice)) {
    return 'Private';
  }
  return /deleted|no longer exists/i.test(notice) ? 'Deleted' : 'Unavailable';
}
