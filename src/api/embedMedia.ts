import * as v from 'valibot';

import { nullIfInvalid, validItemsOf } from './schemas';
import type { MediaRecord, VideoVariant } from '../domain/postRecord';

/** The fallback for missing dimensions, which only determine the layout. */
const DEFAULT_DIMENSIONS = { width: 1280, height: 720 };
/** Well above X's four attachments and six carousel items. It bounds the downloads of one save. */
const MAX_MEDIA_COUNT = 20;
const RESOLUTION_SEGMENT = /\/([1-9]\d{0,4})x([1-9]\d{0,4})\//;

const PositiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const Mp4VariantSchema = v.object({
  content_type: v.literal('video/mp4'),
  url: v.string(),
  bitrate: nullIfInvalid(PositiveIntegerSchema),
});

const MediaDetailSchema = v.object({
  type: v.picklist(['photo', 'video', 'animated_gif']),
  media_url_https: v.pipe(v.string(), v.nonEmpty()),
  ext_alt_text: nullIfInvalid(v.pipe(v.string(), v.trim(), v.nonEmpty())),
  original_info: v.fallback(
    v.object({ width: PositiveIntegerSchema, height: PositiveIntegerSchema }),
    DEFAULT_DIMENSIONS,
  ),
  video_info: nullIfInvalid(
    v.object({
      duration_millis: nullIfInvalid(PositiveIntegerSchema),
      variants: validItemsOf(Mp4VariantSchema),
    }),
  ),
});

const MediaDetailsSchema = v.pipe(v.array(MediaDetailSchema), v.maxLength(MAX_MEDIA_COUNT));

/** An advertisement-style post has its media in a JSON string inside the card. */
const UnifiedCardMediaSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ media_entities: v.nullish(v.record(v.string(), v.unknown()), {}) }),
  v.transform(card => Object.values(card.media_entities)),
);

type MediaDetail = v.InferOutput<typeof MediaDetailSchema>;

/** Returns null unless every item of `mediaDetails` is valid, so that none is dropped unnoticed. */
export function parseMediaDetails(mediaDetails: unknown): MediaRecord[] | null {
  return v.parse(nullIfInvalid(MediaDetailsSchema), mediaDetails)?.map(toMedia) ?? null;
}

/** Returns null unless `cardJson` and all of its media are valid. */
export function parseUnifiedCardMedia(cardJson: string): MediaRecord[] | null {
  return parseMediaDetails(v.parse(nullIfInvalid(UnifiedCardMediaSchema), cardJson));
}

function toMedia(detail: MediaDetail): MediaRecord {
  const base = { ...detail.original_info, altText: detail.ext_alt_text };
  if (detail.type === 'photo') {
    const urls = ['orig', 'large'].map(sizeName => buildImageUrl(detail.media_url_https, sizeName));
    return { ...base, kind: 'image', urls };
  }
  return {
    ...base,
    kind: 'video',
    isGif: detail.type === 'animated_gif',
    durationMs: detail.video_info?.duration_millis ?? null,
    thumbnailUrl: detail.media_url_https,
    variants: toVariants(detail),
  };
}

function buildImageUrl(url: string, sizeName: string): string {
  const [path, query = ''] = url.split('?');
  const parameters = query.split('&').filter(parameter => parameter.startsWith('format='));
  return `${path}?${[...parameters, `name=${sizeName}`].join('&')}`;
}

function toVariants({ video_info, original_info }: MediaDetail): VideoVariant[] {
  const durationMs = video_info?.duration_millis;
  return [...(video_info?.variants ?? [])]
    .sort((first, second) => (second.bitrate ?? 0) - (first.bitrate ?? 0))
    .map(({ url, bitrate }) => ({
      url,
      ...(parseResolution(url) ?? original_info),
      estimatedBytes:
        bitrate && durationMs ? Math.round((bitrate / 8) * (durationMs / 1000)) : null,
    }));
}

function parseResolution(variantUrl: string): { width: number; height: number } | null {
  const match = RESOLUTION_SEGMENT.exec(variantUrl);
  return match && { width: Number(match[1]), height: Number(match[2]) };
}
