import type { ImageRecord, VideoRecord } from '../../src/domain/postRecord';
import ALT_TEXTS from '../sampleMedia/alt-text.json';

export type SampleFileName = keyof typeof ALT_TEXTS;

export interface SampleDownload {
  fileName: SampleFileName;
  /** The size that the download announces and reports, in place of the small file's own. */
  reportedBytes?: number;
  fault?: 'notFound' | 'connectionLost';
}

export const IMAGE_SIZES = {
  'landscape-1.jpg': { width: 1200, height: 900 },
  'landscape-2.jpg': { width: 1200, height: 900 },
  'landscape-3.jpg': { width: 1200, height: 900 },
  'landscape-4.jpg': { width: 1200, height: 900 },
  'food-1.jpg': { width: 1080, height: 1080 },
  'food-2.jpg': { width: 1080, height: 1080 },
  'food-3.jpg': { width: 1080, height: 1080 },
  'city-1.jpg': { width: 1200, height: 800 },
  'city-2.jpg': { width: 1200, height: 800 },
  'tall-1.jpg': { width: 900, height: 1600 },
  'panorama-1.jpg': { width: 1800, height: 600 },
};

export type SampleImageName = keyof typeof IMAGE_SIZES;

/** X's usual renditions, highest bitrate first. */
const RENDITIONS = [
  { fileName: 'video-1280x720.mp4', width: 1920, height: 1080, bitsPerSecond: 10_368_000 },
  { fileName: 'video-1280x720.mp4', width: 1280, height: 720, bitsPerSecond: 2_176_000 },
  { fileName: 'video-640x360.mp4', width: 640, height: 360, bitsPerSecond: 832_000 },
  { fileName: 'video-480x270.mp4', width: 480, height: 270, bitsPerSecond: 256_000 },
] as const;

/** The URL is on X's media host, as the pipeline requires, and describes its own fake download. */
export function createSampleUrl({ fileName, reportedBytes, fault }: SampleDownload): string {
  const query = new URLSearchParams({
    ...(reportedBytes && { bytes: String(reportedBytes) }),
    ...(fault && { fault }),
  });
  return `https://pbs.twimg.com/stillpost-sample/${fileName}?${query}`;
}

export function parseSampleUrl(url: string): SampleDownload {
  const { pathname, searchParams } = new URL(url);
  return {
    fileName: pathname.split('/').at(-1) as SampleFileName,
    reportedBytes: Number(searchParams.get('bytes')) || undefined,
    fault: (searchParams.get('fault') ?? undefined) as SampleDownload['fault'],
  };
}

export function createImage(
  fileName: SampleImageName,
  download: Omit<SampleDownload, 'fileName'> = {},
): ImageRecord {
  return {
    kind: 'image',
    ...IMAGE_SIZES[fileName],
    altText: ALT_TEXTS[fileName],
    urls: [createSampleUrl({ fileName, ...download })],
  };
}

interface VideoOptions {
  /** Sets the size of every variant. The file that plays is always six seconds long. */
  durationSeconds: number;
  thumbnail?: SampleFileName;
  fault?: SampleDownload['fault'];
}

export function createVideo({
  durationSeconds,
  thumbnail = 'video-thumbnail.jpg',
  fault,
}: VideoOptions): VideoRecord {
  return {
    kind: 'video',
    width: 1920,
    height: 1080,
    altText: ALT_TEXTS[thumbnail],
    isGif: false,
    durationMs: durationSeconds * 1000,
    thumbnailUrl: createSampleUrl({ fileName: thumbnail }),
    variants: RENDITIONS.map(({ fileName, width, height, bitsPerSecond }) => {
      const estimatedBytes = (bitsPerSecond / 8) * durationSeconds;
      const url = createSampleUrl({ fileName, reportedBytes: estimatedBytes, fault });
      return { url, width, height, estimatedBytes };
    }),
  };
}

export function createGif(): VideoRecord {
  const size = { width: 480, height: 480 };
  return {
    kind: 'video',
    ...size,
    altText: ALT_TEXTS['loop-480x480.mp4'],
    isGif: true,
    durationMs: null,
    thumbnailUrl: createSampleUrl({ fileName: 'loop-thumbnail.jpg' }),
    variants: [
      { url: createSampleUrl({ fileName: 'loop-480x480.mp4' }), ...size, estimatedBytes: null },
    ],
  };
}
