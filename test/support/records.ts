import { buildPostUrl } from '../../src/api/postId';
import { BYTES_PER_MB } from '../../src/domain/limits';
import type {
  AuthorRecord,
  ImageRecord,
  PostRecord,
  VideoRecord,
} from '../../src/domain/postRecord';

let lastSourcePostId = 1_000;

export function buildAuthor(overrides: Partial<AuthorRecord> = {}): AuthorRecord {
  const handle = overrides.handle ?? 'mika_bakes';
  return {
    sourceAuthorId: `id-of-${handle}`,
    handle,
    name: 'Mika Arai',
    iconUrls: ['400x400', 'normal'].map(size => `https://pbs.twimg.com/${handle}_${size}.jpg`),
    ...overrides,
  };
}

/** Each call gives a new `sourcePostId` unless `overrides` has one. */
export function buildRecord(overrides: Partial<PostRecord> = {}): PostRecord {
  const { sourcePostId = String(++lastSourcePostId), author = buildAuthor() } = overrides;
  return {
    sourcePostId,
    sourceUrl: buildPostUrl(author.handle, sourcePostId),
    author,
    text: 'Fresh bread',
    isTruncated: false,
    isTextOnly: false,
    postedAt: '2024-06-10T03:04:05.000Z',
    media: [],
    quote: null,
    pollChoices: [],
    ...overrides,
  };
}

export function buildImage(name: string): ImageRecord {
  return {
    kind: 'image',
    width: 1600,
    height: 1200,
    altText: null,
    urls: ['orig', 'large'].map(size => `https://pbs.twimg.com/media/${name}.jpg?name=${size}`),
  };
}

export function buildImages(count: number): ImageRecord[] {
  return Array.from({ length: count }, (_, index) => buildImage(`image-${index}`));
}

/** Has one variant per element of `estimatesMb`, which must be in descending order. */
export function buildVideo(name: string, estimatesMb: (number | null)[] = [10]): VideoRecord {
  return {
    kind: 'video',
    width: 1280,
    height: 720,
    altText: null,
    isGif: false,
    durationMs: 60_000,
    thumbnailUrl: `https://pbs.twimg.com/video_thumb/${name}.jpg`,
    variants: estimatesMb.map((estimateMb, index) => ({
      url: `https://video.twimg.com/${name}/${index}.mp4`,
      width: Math.round(1280 / (index + 1)),
      height: Math.round(720 / (index + 1)),
      estimatedBytes: estimateMb === null ? null : estimateMb * BYTES_PER_MB,
    })),
  };
}

export function buildGif(name: string): VideoRecord {
  return { ...buildVideo(name, [null]), isGif: true, durationMs: null };
}
