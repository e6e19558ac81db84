import * as v from 'valibot';

import { CardValuesSchema, getPollChoices } from './embedCard';
import { parseMediaDetails, parseUnifiedCardMedia } from './embedMedia';
import { EmbedTextSchema, getEmbedText } from './embedText';
import { buildPostUrl, getPostedAtFromId } from './postId';
import { parseResponseValue } from './responses';
import { HandleSchema, IdSchema, nullIfInvalid } from './schemas';
import type { AuthorRecord, MediaRecord, PostRecord, Quote } from '../domain/postRecord';
import { SaveError } from '../domain/saveError';

const ICON_SIZE_SUFFIX = /_normal(\.\w+)?$/;

const UserSchema = v.object({
  id_str: nullIfInvalid(IdSchema),
  screen_name: HandleSchema,
  name: v.fallback(v.string(), ''),
  profile_image_url_https: v.fallback(v.string(), ''),
});

const QuotedPostSchema = v.object({
  ...EmbedTextSchema.entries,
  id_str: IdSchema,
  user: UserSchema,
});

const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(timestamp => new Date(timestamp)),
  v.date(),
  v.transform(date => date.toISOString()),
);

/** Only the id, the text and the author's handle are required; the rest falls back. */
const PostSchema = v.object({
  ...QuotedPostSchema.entries,
  __typename: v.optional(v.literal('Tweet')),
  created_at: nullIfInvalid(TimestampSchema),
  note_tweet: v.optional(v.unknown()),
  quoted_tweet: nullIfInvalid(QuotedPostSchema),
  card: CardValuesSchema,
  mediaDetails: v.nullish(v.unknown(), []),
  photos: v.fallback(v.array(v.unknown()), []),
  video: v.optional(v.unknown()),
});

type EmbedPost = v.InferOutput<typeof PostSchema>;

/** Converts the embed endpoint's JSON for a post. Throws `UnexpectedResponse` for any other JSON. */
export function parseEmbedPost(json: unknown): PostRecord {
  const post = parseResponseValue(PostSchema, json);
  const postedAt = post.created_at ?? getPostedAtFromId(post.id_str);
  if (postedAt === null) {
    throw new SaveError('UnexpectedResponse', 'The response has an invalid created_at');
  }
  const media = getAttachedMedia(post);
  return {
    sourcePostId: post.id_str,
    sourceUrl: buildPostUrl(post.user.screen_name, post.id_str),
    author: toAuthor(post.user),
    text: getEmbedText(post),
    isTruncated: Boolean(post.note_tweet || post.article),
    isTextOnly: media === null,
    postedAt,
    media: media ?? [],
    quote: post.quoted_tweet && toQuote(post.quoted_tweet),
    pollChoices: getPollChoices(post.card),
  };
}

/** Returns null when the post has media that the response does not describe in a known form. */
function getAttachedMedia(post: EmbedPost): MediaRecord[] | null {
  const media = parseMediaDetails(post.mediaDetails);
  if (media === null || media.length > 0) {
    return media;
  }
  const cardMedia = post.card.unified_card ? parseUnifiedCardMedia(post.card.unified_card) : [];
  const referencesMedia = Boolean(post.entities?.media.length || post.photos.length || post.video);
  return cardMedia?.length === 0 && referencesMedia ? null : cardMedia;
}

function toAuthor(user: EmbedPost['user']): AuthorRecord {
  const iconUrl = user.profile_image_url_https;
  const largeIconUrl = iconUrl.replace(ICON_SIZE_SUFFIX, '_400x400$1');
  return {
    sourceAuthorId: user.id_str,
    handle: user.screen_name,
    name: user.name.trim() || user.screen_name,
    iconUrls: [...new Set([largeIconUrl, iconUrl])].filter(Boolean),
  };
}

function toQuote(quotedPost: v.InferOutput<typeof QuotedPostSchema>): Quote {
  const { name, handle } = toAuthor(quotedPost.user);
  return {
    authorName: name,
    authorHandle: handle,
    text: getEmbedText(quotedPost),
    sourceUrl: buildPostUrl(handle, quotedPost.id_str),
  };
}
