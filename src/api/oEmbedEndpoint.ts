import * as v from 'valibot';

import { parseOEmbedHtml } from './oEmbedHtml';
import { parsePostUrl } from './parsePostUrl';
import { buildPostUrl, getPostedAtFromId } from './postId';
import { createStatusError, parseJsonBody, parseResponseValue } from './responses';
import { HandleSchema } from './schemas';
import type { PostRecord } from '../domain/postRecord';
import { SaveError } from '../domain/saveError';
import type { HttpResponse } from '../services/httpClient';

const PROFILE_URL = /^https?:\/\/[^/]+\/(\w+)\/?(?:[?#]|$)/;
const ELLIPSIS_AND_OPTIONAL_LINK = /^…\s*(?:https?:\/\/\S+)?$/;

const OEmbedSchema = v.object({
  url: v.fallback(v.string(), ''),
  author_name: v.fallback(v.string(), ''),
  author_url: v.string(),
  html: v.string(),
});

/** X's own refusal is JSON; a proxy's HTML page with the same words says nothing about the post. */
const NotAuthorizedSchema = v.pipe(v.string(), v.regex(/not authorized/i), v.parseJson());

export function buildOEmbedUrl(handle: string | null, postId: string): string {
  const postUrl = encodeURIComponent(buildPostUrl(handle, postId));
  return `https://publish.x.com/oembed?url=${postUrl}&omit_script=true&dnt=true`;
}

/** Returns a text-only record, or throws a `SaveError` that gives the reason why there is none. */
export function parseOEmbedResponse(
  { status, body }: HttpResponse,
  requestedPostId: string,
): PostRecord {
  if (status === 403 && v.is(NotAuthorizedSchema, body)) {
    throw new SaveError('Unavailable', `Post ${requestedPostId} requires authorization`);
  }
  if (status !== 200) {
    throw createStatusError('oEmbed', status);
  }
  const oEmbed = parseResponseValue(OEmbedSchema, parseJsonBody(body));
  const handle = parseResponseValue(HandleSchema, PROFILE_URL.exec(oEmbed.author_url)?.[1]);
  const postId = parsePostUrl(oEmbed.url)?.postId ?? requestedPostId;
  const { text, postedOn } = parseOEmbedHtml(oEmbed.html);
  const postedAt = getPostedAtFromId(postId) ?? postedOn;
  if (postedAt === null) {
    throw new SaveError('UnexpectedResponse', `The oEmbed html of post ${postId} has no date`);
  }
  return {
    sourcePostId: postId,
    sourceUrl: buildPostUrl(handle, postId),
    author: {
      sourceAuthorId: null,
      handle,
      name: oEmbed.author_name.trim() || handle,
      iconUrls: [],
    },
    text,
    isTruncated: endsWithEllipsis(text),
    isTextOnly: true,
    postedAt,
    media: [],
    quote: null,
    pollChoices: [],
  };
}

/** oEmbed has no truncation flag; it ends a long post with "…" and sometimes a link. */
function endsWithEllipsis(text: string): boolean {
  return ELLIPSIS_AND_OPTIONAL_LINK.test(text.slice(text.lastIndexOf('…')));
}
