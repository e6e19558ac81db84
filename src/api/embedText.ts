import { decodeXML } from 'entities/decode';
import * as v from 'valibot';

import { nullIfInvalid, validItemsOf } from './schemas';

const SHORT_LINKS = /https?:\/\/t\.co\/[A-Za-z0-9]+/g;
const SINGLE_LINK = /^https?:\/\/\S+$/;

const OffsetSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The fields that make up the text of a post or a quoted post. */
export const EmbedTextSchema = v.object({
  text: v.string(),
  display_text_range: nullIfInvalid(
    v.pipe(
      v.tuple([OffsetSchema, OffsetSchema]),
      v.check(([start, end]) => start <= end),
    ),
  ),
  entities: nullIfInvalid(
    v.object({
      urls: validItemsOf(
        v.object({ url: v.string(), expanded_url: v.pipe(v.string(), v.nonEmpty()) }),
      ),
      media: validItemsOf(v.object({ url: v.string() })),
    }),
  ),
  article: nullIfInvalid(
    v.object({
      title: v.fallback(v.string(), ''),
      preview_text: v.fallback(v.string(), ''),
    }),
  ),
});

type EmbedText = v.InferOutput<typeof EmbedTextSchema>;

/** Returns the text as X displays it. An Article is its title, a blank line and its preview. */
export function getEmbedText(post: EmbedText): string {
  const text = expandVisibleText(post);
  const articleParagraphs = [post.article?.title, post.article?.preview_text]
    .map(paragraph => paragraph?.trim())
    .filter(Boolean);
  if (articleParagraphs.length === 0) {
    return text;
  }
  const comment = SINGLE_LINK.test(text) ? '' : text;
  return [comment, ...articleParagraphs].filter(Boolean).join('\n\n');
}

function expandVisibleText({ text, display_text_range, entities }: EmbedText): string {
  // A reused video's link is in both lists; the later entry, which removes it, takes precedence.
  const replacementByLink = new Map([
    ...(entities?.urls ?? []).map(entity => [entity.url, entity.expanded_url] as const),
    ...(entities?.media ?? []).map(entity => [entity.url, ''] as const),
  ]);

  // The range refers to the escaped text, and `expanded_url` is not escaped.
  return decodeXML(display_text_range ? sliceDisplayRange(text, display_text_range) : text)
    .replace(SHORT_LINKS, link => replacementByLink.get(link) ?? link)
    .trim();
}

/** The range counts UTF-16 code units. X hides only links after it, so an end that cuts words is ignored. */
function sliceDisplayRange(text: string, [start, end]: [number, number]): string {
  const hiddenWords = text.slice(end).match(/\S+/g) ?? [];
  return text.slice(start, hiddenWords.every(word => SINGLE_LINK.test(word)) ? end : undefined);
}
