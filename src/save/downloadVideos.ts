import { type DownloadContext, downloadFile } from './downloadFile';
import type { ChooseVideoVariant, VideoProgress } from './saveOptions';
import { getVideoByteLimit, selectVideoVariant, type VideoSelection } from './videoSelection';
import { runUntilCancelled } from '../domain/cancellation';
import type { DownloadedFile } from '../domain/downloadedFile';
import type { VideoSkipReason } from '../domain/post';
import type { VideoVariant } from '../domain/postRecord';
import { hasErrorKind, SaveError, toSaveError } from '../domain/saveError';

const MIN_PROGRESS_INTERVAL_MS = 125;

export type VideoResult = { file: DownloadedFile } | { skipReason: VideoSkipReason };

export interface VideoSource {
  variants: VideoVariant[];
  isGif: boolean;
  durationMs: number | null;
  /** Called only when the video needs a prompt. */
  getThumbnailFileName: () => Promise<string | null>;
}

interface VideoOptions {
  autoVideoLimitMb: number | null;
  isRetry: boolean;
  chooseVideoVariant: ChooseVideoVariant;
  onProgress: (progress: VideoProgress) => void;
}

/** Selects for each video in turn. An earlier selection reduces the free space for later ones. */
async function selectVariants(
  context: DownloadContext,
  videos: VideoSource[],
  { autoVideoLimitMb, isRetry, chooseVideoVariant }: VideoOptions,
): Promise<VideoSelection[]> {
  const selections: VideoSelection[] = [];
  let selectedBytes = 0;
  for (const [videoIndex, video] of videos.entries()) {
    const { variants, isGif, durationMs } = video;
    const selection = await selectVideoVariant({
      variants,
      isGif,
      freeBytes: (await context.fileStore.getFreeBytes()) - selectedBytes,
      autoVideoLimitMb,
      isRetry,
      promptForVariant: async prompt => {
        const thumbnailFileName = await video.getThumbnailFileName();
        const details = { videoIndex, videoCount: videos.length, durationMs, thumbnailFileName };
        return runUntilCancelled(
          () => chooseVideoVariant({ ...prompt, ...details }),
          context.signal,
        );
      },
    });
    selectedBytes += 'variant' in selection ? (selection.variant.estimatedBytes ?? 0) : 0;
    selections.push(selection);
  }
  return selections;
}

async function downloadVariant(
  context: DownloadContext,
  { variant, autoLimitBytes }: { variant: VideoVariant; autoLimitBytes: number | null },
  onProgress: (progress: Omit<VideoProgress, 'videoIndex' | 'videoCount'>) => void,
): Promise<VideoResult> {
  const limit = getVideoByteLimit(await context.fileStore.getFreeBytes(), autoLimitBytes);
  onProgress({ variant, receivedBytes: 0, expectedBytes: variant.estimatedBytes });
  let lastProgressTime = Date.now();
  try {
    const file = await downloadFile(context, {
      url: variant.url,
      extension: 'mp4',
      maxBytes: limit.maxBytes,
      onProgress: ({ receivedBytes, announcedBytes }) => {
        if (Date.now() - lastProgressTime >= MIN_PROGRESS_INTERVAL_MS) {
          lastProgressTime = Date.now();
          const expectedBytes = announcedBytes ?? variant.estimatedBytes;
          onProgress({ variant, receivedBytes, expectedBytes });
        }
      },
    });
    return { file };
  } catch (error) {
    if (hasErrorKind(error, 'FileTooLarge')) {
      return { skipReason: limit.skipReason };
    }
    const { kind, message } = toSaveError(error);
    throw new SaveError(kind, message, { isVideoFailure: kind !== 'Cancelled' });
  }
}

/** Returns one result per video. Downloads run in sequence, so each sees the real free space. */
export async function downloadVideos(
  context: DownloadContext,
  videos: VideoSource[],
  options: VideoOptions,
): Promise<VideoResult[]> {
  const selections = await selectVariants(context, videos, options);
  const results: VideoResult[] = [];
  for (const [videoIndex, selection] of selections.entries()) {
    const result =
      'variant' in selection
        ? await downloadVariant(context, selection, progress =>
            options.onProgress({ ...progress, videoIndex, videoCount: videos.length }),
          )
        : selection;
    results.push(result);
  }
  return results;
}
